import type {team as english} from '../en/team';
import type {ChineseStrings} from '../types';

export const team: ChineseStrings<typeof english> = {
  title: '员工',
  members: '已加入',
  invites: '已邀请，还没加入',
  roles: '各自能做什么',
  currentUser: '{{name}}（我）',
  invite: '邀请',
  inviteTitle: '邀请员工',
  contactHint: '不会发短信或邮件。请对方用它登录档口账，再点“接受”。',
  duplicateContact: '这个人已经邀请过或已经加入了',
  invited: '已邀请 {{name}}',
  displayName: '称呼',
  displayNameHint: '会显示在他开的单和小票上。',
  role: '身份',
  roleDescription: {
    owner: '开单员能做的都能做，还能改单、作废、结算车次、管理员工。',
    clerk: '能开单、收预存、收还款、打小票、看报表。',
  },
  lastOwner: '档口至少要有一位老板。先把别人设为老板，你才能改身份或退出。',
  selfDemotion: '改了之后，只有别的老板能把你改回老板。',
  saved: '已保存',
  account: '账号',
  remove: '移出档口',
  cancelInvite: '取消邀请',
  clerkNotice: '只有老板能管理员工。',
  offlineNotice: '没有网络，联网后才能管理员工。',
  removal: {
    active: {
      title: '把 {{name}} 移出档口？',
      message:
        '对方将进不了这个档口，开过的单都保留。请先让他同步：没上传的单会留在他的设备上，要等别的员工在那台设备登录才能传上来。',
      confirm: '移出',
      done: '已移出 {{name}}',
    },
    invited: {
      title: '取消对 {{name}} 的邀请？',
      message: '取消后对方不能加入，除非重新邀请。',
      confirm: '取消邀请',
      done: '已取消对 {{name}} 的邀请',
    },
  },
};
