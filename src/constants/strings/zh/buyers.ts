import type {buyers as english} from '../en/buyers';
import type {ChineseStrings} from '../types';

export const buyers: ChineseStrings<typeof english> = {};
