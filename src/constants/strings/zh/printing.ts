import type {printing as english} from '../en/printing';
import type {ChineseStrings} from '../types';

export const printing: ChineseStrings<typeof english> = {};
