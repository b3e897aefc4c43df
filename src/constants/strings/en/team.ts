export const team = {
  title: 'Team',
  members: 'Members',
  invites: 'Invited, not joined yet',
  roles: 'Who can do what',
  currentUser: '{{name}} (you)',
  invite: 'Invite',
  inviteTitle: 'Invite to your team',
  contactHint:
    'No message is sent. They sign in to Stallbook with this and accept the invite.',
  duplicateContact: 'This person is already invited or on your team',
  invited: '{{name}} is invited',
  displayName: 'Name',
  displayNameHint: 'Shown on their records and receipts.',
  role: 'Role',
  roleDescription: {
    owner:
      'Does everything a clerk does. Also edits and voids records, settles truckloads and manages the team.',
    clerk:
      'Records sales, deposits and repayments, prints receipts and views reports.',
  },
  lastOwner:
    'A business needs at least one Owner. Make someone else an Owner before you step down or leave.',
  selfDemotion: 'Only another Owner can make you an Owner again.',
  saved: 'Changes saved',
  account: 'Account',
  remove: 'Remove from team',
  cancelInvite: 'Cancel invite',
  clerkNotice: 'Only the Owner can change the team.',
  offlineNotice: 'Offline. Changing the team needs a connection.',
  removal: {
    active: {
      title: 'Remove {{name}}?',
      message:
        'They lose access to this business, and their records stay. Let them sync first: anything unsent waits on their device until another member signs in there.',
      confirm: 'Remove',
      done: '{{name}} was removed',
    },
    invited: {
      title: 'Cancel the invite for {{name}}?',
      message: 'They can no longer join, unless you invite them again.',
      confirm: 'Cancel invite',
      done: 'The invite for {{name}} was cancelled',
    },
  },
};
