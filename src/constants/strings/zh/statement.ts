import type {statement as english} from '../en/statement';
import type {ChineseStrings} from '../types';

export const statement: ChineseStrings<typeof english> = {};
