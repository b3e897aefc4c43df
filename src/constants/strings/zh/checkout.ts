import type {checkout as english} from '../en/checkout';
import type {ChineseStrings} from '../types';

export const checkout: ChineseStrings<typeof english> = {};
