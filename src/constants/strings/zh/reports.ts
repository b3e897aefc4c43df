import type {reports as english} from '../en/reports';
import type {ChineseStrings} from '../types';

export const reports: ChineseStrings<typeof english> = {
  tabs: {
    sales: '全部销售',
    unpaid: '欠款单',
    paid: '已结清',
    repayments: '还款记录',
  },
  empty: '这段时间没有记录',
  showAllDates: '看全部日期',
  offlineNotice: '没有网络，只显示本机已有的记录，联网后才能导出。',
  filters: {
    title: '筛选',
    clear: '清除筛选',
    allBuyers: '全部客户',
    allClerks: '全部开单人',
    allTruckloads: '全部车次',
    formerMember: '已离开档口',
    searchTruckloads: '车牌或货主',
    truckloadStatus: {open: '在售', settled: '已结算'},
    loadingTruckloads: '正在加载已结算的车次…',
    openTruckloadsOnly: '已结算的车次没加载出来',
  },
  totals: {
    sales_other: '销售额 · {{count}} 笔',
    repayments_other: '还款 · {{count}} 笔',
    paid: '已收',
    debtCleared: '销掉欠款',
    depositUsed: '预存抵扣',
    repaid: '事后还款',
    credited: '退货/减免',
    excess: '转预存',
    breakdown: '收款明细',
  },
  selection: {
    none: '勾选要打印的单',
    count: '已选 {{recordCount}} 笔',
    total: '合计 {{amount}}',
    limit: '一次最多打印 {{maxCount}} 笔',
    clear: '取消选择',
    selectAll: '全选',
    print: '打印所选',
    limitMessage:
      '这里共有 {{recordCount}} 笔。可以先选最新的 {{maxCount}} 笔，其余的按日期或客户筛选后再打。',
    selectNewest: '选最新 {{maxCount}} 笔',
  },
  lookup: {
    title: '查单号',
    number: '单号',
    placeholder: '2231 或 P-7F3A-12',
    hint: '不限日期和单据种类，临时单号也能查。',
    find: '查找',
    notFound: '没有这个单号',
    notFoundOffline: '本机没有这张单，联网后可以查全部记录。',
  },
};
