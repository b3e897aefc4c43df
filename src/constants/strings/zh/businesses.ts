import type {businesses as english} from '../en/businesses';
import type {ChineseStrings} from '../types';

export const businesses: ChineseStrings<typeof english> = {
  title: '选择档口',
  create: '新建档口',
  confirmCreate: '创建',
  name: '档口名称',
  ownerName: '你的称呼',
  ownerNameHint: '会印在你开的小票上。',
  currency: '币种',
  currencyName: '人民币（CNY）',
  invitedAs: '邀请你做{{role}}',
  accept: '接受',
  emptyTitle: '先建好你的档口',
  emptyMessage: '自己新建一个档口，或者请老板邀请你加入。',
};
