export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced',
  stateTitle: {
    synced: 'Everything is synced',
    sending: 'Sending…',
    offline: 'You are offline',
    failed: 'Sync is paused',
  },
  stateMessage: {
    synced: 'The server has every record saved on this device.',
    sending: 'You can keep selling meanwhile.',
    offline:
      'Keep selling. Records are saved on this device and sent once the network is back.',
    failed: 'Your records are safe on this device, and Stallbook keeps trying.',
  },
  queueTitle: 'Waiting to be sent',
  queueHint:
    "Sent in this order. Don't uninstall the app or clear its data until this list is empty.",
  emptyTitle: 'Nothing is waiting to be sent',
  emptyMessage: 'Records saved offline are listed here.',
  sent: 'Sent',
  unknownBuyer: 'Unknown buyer',
  entryType: {
    sale: 'Sale',
    repayment: 'Repayment',
    deposit: 'Deposit',
    buyer: 'New buyer',
    truckload: 'New truckload',
    settlement_line: 'Settlement line',
    print_event: 'Receipt printed',
  },
};
