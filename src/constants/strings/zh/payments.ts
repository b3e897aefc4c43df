import type {payments as english} from '../en/payments';
import type {ChineseStrings} from '../types';

export const payments: ChineseStrings<typeof english> = {
  all: '全部',
  method: '付款方式',
  changeBuyer: '换客户',
  chooseBuyer: '选择客户',
  unknownBuyer: '找不到这张单的客户，请先选一位。',
  repayment: {
    title: '还款',
    debtBefore: '当前欠款',
    debtAfter: '还款后欠款',
    received: '实收',
    fromDeposit: '预存余额 {{balance}}',
    overDeposit: '预存款最多能抵 {{limit}}',
    confirm: '确认还款',
    saved: '已收还款 {{amount}}',
  },
  allocation: {
    oldestFirst: '从最早的欠款单还起',
    settledCount: '共 {{saleCount}} 笔，结清 {{settledCount}} 笔',
    repaid: '本次还',
    statusAfter: '还款后',
  },
  roundOff: {
    label: '抹零结清',
    hint: '最多可抹 {{limit}}',
    overLimit: '差额超过 {{limit}}，不能抹零',
    amount: '抹 {{amount}}',
  },
  excess: {
    title: '多还的转预存',
    notice: '多还的 {{excess}} 转为预存款',
    message:
      '欠款 {{debt}}，实收 {{received}}，多出的 {{excess}} 存入客户的预存款。',
    confirm: '转为预存',
  },
  deposit: {
    title: '预存',
    balanceBefore: '预存余额',
    balanceAfter: '存入后余额',
    belowSpent: '已经用掉 {{spent}}，不能比这个少',
    confirm: '确认预存',
    saved: '已预存 {{amount}}',
  },
  refund: {
    title: '退预存款',
    balanceAfter: '退款后余额',
    overBalance: '最多能退 {{limit}}',
    confirm: '确认退款',
    saved: '已退预存款 {{amount}}',
  },
};
