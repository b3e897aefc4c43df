export const businesses = {
  title: 'Choose a business',
  create: 'Create a business',
  confirmCreate: 'Create',
  name: 'Business name',
  ownerName: 'Your name',
  ownerNameHint: 'Printed on the receipts that you write.',
  currency: 'Currency',
  currencyName: 'Chinese yuan (CNY)',
  invitedAs: 'Invites you as {{role}}',
  accept: 'Accept',
  emptyTitle: 'Set up your stall',
  emptyMessage: 'Create a business, or ask an Owner for an invite.',
  current: 'Current',
  checkInvites: 'Check for invites',
  noInvites: 'No invites for you yet',
  inviteCancelled:
    'This invite was cancelled. Ask the Owner to invite you again.',
  storedOnly:
    "Couldn't update this list. You can still open the businesses on this device.",
  removed:
    'You were removed from {{businessName}}. Ask its Owner if you need to get back in.',
  removedUnsynced_one:
    '1 unsynced record is kept on this device. It goes to the Owner when another member signs in here.',
  removedUnsynced_other:
    '{{count}} unsynced records are kept on this device. They go to the Owner when another member signs in here.',
};
