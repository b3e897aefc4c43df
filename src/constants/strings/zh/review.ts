import type {review as english} from '../en/review';
import type {ChineseStrings} from '../types';

export const review: ChineseStrings<typeof english> = {};
