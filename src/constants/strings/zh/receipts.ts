import type {receipts as english} from '../en/receipts';
import type {ChineseStrings} from '../types';

export const receipts: ChineseStrings<typeof english> = {};
