import type {team as english} from '../en/team';
import type {ChineseStrings} from '../types';

export const team: ChineseStrings<typeof english> = {};
