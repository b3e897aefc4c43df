import type {reports as english} from '../en/reports';
import type {ChineseStrings} from '../types';

export const reports: ChineseStrings<typeof english> = {};
