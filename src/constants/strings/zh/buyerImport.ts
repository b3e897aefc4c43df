import type {buyerImport as english} from '../en/buyerImport';
import type {ChineseStrings} from '../types';

export const buyerImport: ChineseStrings<typeof english> = {};
