import type {dailySummary as english} from '../en/dailySummary';
import type {ChineseStrings} from '../types';

export const dailySummary: ChineseStrings<typeof english> = {};
