import type {review as english} from '../en/review';
import type {ChineseStrings} from '../types';

export const review: ChineseStrings<typeof english> = {
  view: '查看',
  buyerNotice_other: '有 {{count}} 笔待老板处理，还没算进欠款和预存款。',
};
