import type {buyers as english} from '../en/buyers';
import type {ChineseStrings} from '../types';

export const buyers: ChineseStrings<typeof english> = {
  add: '添加客户',
  form: {
    editTitle: '修改客户',
    name: '客户名称',
    phone: '电话',
    openingBalances: '期初余额',
    openingHint: '旧账本上的欠款或预存款',
    openingOffline: '联网后才能填。不填期初，照样能添加客户。',
    debtDate: '欠款日期',
    invalidAmount: '请填金额，如 1200.50',
    added: '已添加“{{name}}”',
    edited: '已保存“{{name}}”',
  },
};
