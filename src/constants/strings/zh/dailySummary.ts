import type {dailySummary as english} from '../en/dailySummary';
import type {ChineseStrings} from '../types';

export const dailySummary: ChineseStrings<typeof english> = {
  title: '经营日报',
  day: '日期',
  previousDay: '前一天',
  nextDay: '后一天',
  unsynced_other: '本机还有 {{count}} 笔未同步，没算在里面。',
  figures: {
    newCredit: '新增赊欠',
    repayments: '收回欠款',
    deposits: '收预存款',
    writeOffs: '抹零',
    creditNotes: '退货/减免',
    depositRefunds: '退预存款',
    depositUsed: '预存抵扣',
  },
  saleCount_other: '{{count}} 笔',
  collected: {
    title: '实收',
    byClerk: '按开单人',
    paidOutByTransfer: '转账退款',
  },
  cash: {
    title: '现金对账',
    collected: '收到现金',
    paidOut: '现金退款',
    expected: '应有现金',
    counted: '实点现金',
    notCounted: '还没点',
    over: '多了',
    short: '少了',
    balanced: '对上了',
    count: '点现金',
    recount: '重新点',
    hint: '不要算开市前备的零钱。点的数只保存在本机。',
  },
  chart: {
    title: '近 30 天销售额',
    empty: '这 30 天没有销售',
  },
  products: {
    title: '热销货品',
    empty: '这天没有卖出货品',
  },
  debt: {
    title: '当前欠款账龄',
    range: '{{minDays}}-{{maxDays}} 天',
    openRange: '{{dayCount}} 天以上',
    empty: '没有人欠款',
  },
};
