export const review = {
  title: 'Owner review',
  needsReview: 'Needs review',
  view: 'View',
  buyerNotice_one: '1 record needs Owner review and is not in these balances.',
  buyerNotice_other:
    '{{count}} records need Owner review and are not in these balances.',
  rejectedToast: '{{entry}} was not posted. It needs Owner review.',
  pendingTab: 'Waiting',
  decidedTab: 'Decided',
  emptyTitle: 'Nothing needs review',
  emptyMessage:
    "A record that can't be posted when it syncs waits here for the Owner, so that it is never lost.",
  decisionsHint:
    'Shown as first entered. Open an accepted record to see what was posted.',
  noDecisionsTitle: 'No decisions yet',
  noDecisionsMessage: 'What the Owner accepts or discards is listed here.',
  notUploaded_one: '1 refused record appears here after the next sync.',
  notUploaded_other:
    '{{count}} refused records appear here after the next sync.',
  clerkNotice:
    'Waiting for the Owner to decide. Until then, balances leave these out.',
  unreadable: "Details can't be read",
  unreadableHint: 'Ask its author to enter it again, then discard this one.',
  moreLines_one: '1 more line',
  moreLines_other: '{{count}} more lines',
  openTruckload: 'View truckload',
  accept: 'Accept',
  checkAndAccept: 'Check and accept',
  acceptBuyerFirst: 'Accept buyer first',
  acceptTruckloadFirst: 'Accept truckload first',
  prerequisite: '{{name}} is new and is also waiting for review.',
  accepted: 'Accepted',
  duplicateBuyer:
    'That name is taken, so change it. Or, if this is the same buyer, discard this one and choose the existing buyer when you accept their records.',
  discard: 'Discard',
  discarded: 'Discarded',
  discardTitle: 'Discard this record?',
  discardMessage:
    "It will never be posted, and this can't be undone. Your team can see the reason.",
  offlineNotice: 'Offline. Accepting or discarding needs a connection.',
  closedTruckload: {
    title: 'Reopen the truckload first',
    message:
      'Only an open truckload takes a settlement line. If the truckload was deleted, discard this line.',
  },
  fields: {
    enteredBy: 'Entered by',
    decidedBy: 'Decided by',
    decidedAt: 'Decided at',
    paidNow: 'Paid now ({{method}})',
    depositUsed: 'Deposit used',
    method: 'Method',
    phone: 'Phone',
    supplier: 'Supplier',
    arrivedOn: 'Arrival date',
  },
  nameField: {
    buyer: 'Buyer name',
    truckload: 'Plate',
    settlement_line: 'Label',
  },
  acceptTitle: {
    buyer: 'Add this buyer?',
    truckload: 'Add this truckload?',
    settlement_line: 'Add this settlement line?',
  },
  acceptAll: {
    notice: '{{itemCount}} records were left unsent by someone who signed out.',
    action: 'Accept all',
    title: 'Accept {{itemCount}} records?',
    message:
      'They are posted unchanged and in order, under their original author and time.',
    progress: '{{acceptedCount}} of {{itemCount}} accepted',
    stopped:
      'Stopped at the record below. It and the ones after it are still waiting.',
    done: '{{itemCount}} records accepted',
  },
  causes: {
    author_signed_out:
      'Its author signed out or was removed before it was sent.',
    insufficient_deposit:
      "The buyer's deposit was no longer enough when this synced.",
    truckload_settled:
      'Its truckload was settled before this synced. Reopen the truckload to accept it.',
    owner_required: 'Its author was not an Owner when this synced.',
    not_found: 'Its buyer or truckload was not in the ledger when this synced.',
    validation_failed: 'The server did not accept one of its values.',
    internal_error: 'The server failed each time this was sent.',
    unknown: 'The server refused this.',
  },
};
