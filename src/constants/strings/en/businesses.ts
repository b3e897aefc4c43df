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
  emptyMessage: 'Create your own business, or ask its Owner to invite you.',
};
