import type {sync as english} from '../en/sync';
import type {ChineseStrings} from '../types';

export const sync: ChineseStrings<typeof english> = {};
