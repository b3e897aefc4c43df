import type {payments as english} from '../en/payments';
import type {ChineseStrings} from '../types';

export const payments: ChineseStrings<typeof english> = {};
