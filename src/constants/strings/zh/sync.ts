import type {sync as english} from '../en/sync';
import type {ChineseStrings} from '../types';

export const sync: ChineseStrings<typeof english> = {
  title: '同步',
  syncNow: '立即同步',
  lastSynced: '上次同步',
  stateTitle: {
    synced: '全部已同步',
    sending: '正在上传…',
    offline: '现在没有网络',
    failed: '同步暂停了',
  },
  stateMessage: {
    synced: '本机开的单都已经传到服务器。',
    sending: '不耽误开单。',
    offline: '照常开单。单先存在本机，有网后自动上传。',
    failed: '单都存在本机，不会丢，稍后会自动重试。',
  },
  queueTitle: '等待上传',
  queueHint: '按下面的顺序上传。传完之前，不要卸载应用或清除数据。',
  emptyTitle: '没有等待上传的单',
  emptyMessage: '没网时开的单会列在这里。',
  sent: '已上传',
  unknownBuyer: '未知客户',
  entryType: {
    sale: '销售单',
    repayment: '还款',
    deposit: '预存',
    buyer: '新客户',
    truckload: '新车次',
    settlement_line: '车次结算项',
    print_event: '小票打印记录',
  },
};
