import type {settings as english} from '../en/settings';
import type {ChineseStrings} from '../types';

export const settings: ChineseStrings<typeof english> = {
  printerSummary: '打印机、纸宽和小票文字',
  memberCount_other: '{{count}} 人',
  reviewSummary: '同步时没能入账的单',
  emptyReviewSummary: '暂时没有',
  businessSummary: '名称和营业日',
  switchSummary: '我的档口和收到的邀请',
  signedInAs: '当前账号',
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    message: '再登录时需要联网，重新收验证码。',
    unsynced_other:
      '还有 {{count}} 笔未同步。它们会留在本机，你下次在本机登录后自动上传；如果别的员工先登录，就交给老板处理。',
  },
  business: {
    title: '档口资料',
    clerkNotice: '只有老板能修改档口资料。',
    offlineNotice: '没有网络，联网后才能修改档口资料。',
    general: '基本信息',
    rename: '改名',
    renameTitle: '修改档口名称',
    createdOn: '创建日期',
    saved: '档口资料已保存',
  },
  tradingDay: {
    title: '营业日',
    change: '修改',
    startsAt: '每天从几点算起',
    sheetTitle: '营业日从几点算起',
    range:
      '{{date}}的报表从{{date}} {{time}} 算到{{nextDate}} {{time}}（北京时间）。',
    explanation:
      '如果生意跨过半夜，选一个收档的钟点，一整夜的单就算在同一天。所有报表都按它算，包括以前的。',
  },
};
