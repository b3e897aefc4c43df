export const buyers = {
  add: 'Add buyer',
  form: {
    editTitle: 'Edit buyer',
    name: 'Name',
    phone: 'Phone',
    openingBalances: 'Opening balances',
    openingHint: 'Debt or deposit from your old ledger',
    openingOffline: 'Needs a connection. Offline, add the buyer without them.',
    debtDate: 'Debt date',
    invalidAmount: 'Enter an amount such as 1200.50',
    added: '{{name}} added',
    edited: '{{name}} saved',
  },
};
