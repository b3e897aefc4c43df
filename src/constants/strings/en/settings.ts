export const settings = {
  printerSummary: 'Paper and receipt text',
  memberCount_one: '1 member',
  memberCount_other: '{{count}} members',
  reviewSummary: 'Records not posted',
  emptyReviewSummary: 'Nothing waiting',
  businessSummary: 'Name and trading day',
  switchSummary: 'Your businesses and invites',
  signedInAs: 'Signed in as',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'To sign in again, you need a connection and a new code.',
    unsynced_one:
      '1 record is not synced. It stays on this device and is sent when you sign in here again. If a colleague signs in first, it goes to Owner review.',
    unsynced_other:
      '{{count}} records are not synced. They stay on this device and are sent when you sign in here again. If a colleague signs in first, they go to Owner review.',
  },
  business: {
    title: 'Business details',
    clerkNotice: 'Only the Owner can change these details.',
    offlineNotice: 'Offline. Changing these details needs a connection.',
    general: 'General',
    rename: 'Rename',
    renameTitle: 'Rename business',
    createdOn: 'Created',
    saved: 'Business details saved',
  },
  tradingDay: {
    title: 'Trading day',
    change: 'Change',
    startsAt: 'Starts at',
    sheetTitle: 'Trading day starts at',
    range:
      'The report for {{date}} covers {{date}} {{time}} to {{nextDate}} {{time}}, Beijing time.',
    explanation:
      "If you sell through midnight, choose an hour when the stall is closed, so that a night's trade stays in one day. It applies to every report, past days included.",
  },
};
