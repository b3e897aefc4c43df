import type {truckloads as english} from '../en/truckloads';
import type {ChineseStrings} from '../types';

export const truckloads: ChineseStrings<typeof english> = {};
