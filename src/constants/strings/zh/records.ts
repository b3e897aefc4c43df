import type {records as english} from '../en/records';
import type {ChineseStrings} from '../types';

export const records: ChineseStrings<typeof english> = {
  correction: {
    editTitle: '确定改 {{receiptNo}}？',
    editMessage: '原单作废留底，改好的单用新单号。',
    confirmEdit: '确认改单',
    edited: '已改单',
    reviewTitle: '确定入账？',
    reviewMessage: '按原来的开单人和时间入账。',
    confirmReview: '确认入账',
    accepted: '已入账',
  },
};
