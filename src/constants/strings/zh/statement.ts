import type {statement as english} from '../en/statement';
import type {ChineseStrings} from '../types';

export const statement: ChineseStrings<typeof english> = {
  title: '对账单',
  period: '日期',
  debtAdded: '本期新欠',
  debtCleared: '本期已还/减免',
  closingDebt: '期末欠款',
  closingDeposit: '期末预存款',
  debtChange: '欠款增减',
  runningDebt: '结欠',
  noMovements: '这段时间没有记录',
  paidNow: '实收',
  paidOut: '退回',
  tooLong: '记录太多，一张对账单放不下',
  tooLongHint: '请把日期选短一些。',
  chooseDates: '重选日期',
  reminder: {
    action: '催款',
    title: '催款提醒',
    share: '发给客户',
    noDebt: '{{buyerName}}没有欠款，不用催。',
    text: '{{buyerName}}您好，这里是{{businessName}}。截至{{date}}，您还有货款 {{debt}} 没结，方便时麻烦结一下。多谢照顾生意！',
  },
};
