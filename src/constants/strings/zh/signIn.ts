import type {signIn as english} from '../en/signIn';
import type {ChineseStrings} from '../types';

export const signIn: ChineseStrings<typeof english> = {
  title: '登录',
  tagline: '批发档口的开单和赊欠账本',
  features: {
    speed: '点五下，开一单',
    offline: '没网照样开单',
    receipts: '每笔欠款都有小票',
  },
  contact: '手机号或邮箱',
  contactHint: '第一次登录会自动注册。',
  invalidContact: '请输入正确的手机号或邮箱',
  sendCode: '获取验证码',
  codeTitle: '输入验证码',
  code: '6 位验证码',
  codeHint: '已发送到 {{contact}}，5 分钟内有效。',
  incompleteCode: '请输入 6 位数字',
  resend: '重新发送',
  resendIn: '{{time}} 后可重发',
  cooldown: '试的次数太多，请 {{time}} 后再试。',
  sessionExpired:
    '登录已过期，请重新登录。未同步的单都还在本机，登录后会自动同步。',
  sendLimit: '{{time}} 后才能再获取验证码。',
  enterExistingCode: '我已经收到验证码',
  codeResent: '新验证码已发送',
};
