import type {settings as english} from '../en/settings';
import type {ChineseStrings} from '../types';

export const settings: ChineseStrings<typeof english> = {};
