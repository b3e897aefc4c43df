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
  current: '当前',
  checkInvites: '查看新邀请',
  noInvites: '还没有收到邀请',
  inviteCancelled: '这个邀请已被取消，请老板重新邀请。',
  storedOnly: '列表没能更新。本机打开过的档口照常能进。',
  removed: '你已被移出“{{businessName}}”。需要再加入，请找老板重新邀请。',
  removedUnsynced_other:
    '本机还留着 {{count}} 笔未同步的单。别的员工在本机登录后，会交给老板处理。',
};
