export const documents = {
  issuedOn: 'Issued {{date}}',
  shareImage: 'Share as image',
  shareSpreadsheet: 'Share as .xlsx',
  shareFailed: "Couldn't share this. Try again.",
  offline: 'Offline. These figures may be out of date.',
  unsynced_one:
    '{{count}} entry on this device has not synced, so it is not included yet.',
  unsynced_other:
    '{{count}} entries on this device have not synced, so they are not included yet.',
  incomplete_one: 'Incomplete: {{count}} unsynced entry is not included.',
  incomplete_other: 'Incomplete: {{count}} unsynced entries are not included.',
  spreadsheetNeedsSync: 'The .xlsx can be shared once everything has synced.',
  rowLimit: {
    image: 'Too long for an image',
    print: 'Too long to print',
    message: 'The limit is {{maxRowCount}} rows, and this has {{rowCount}}.',
    messageWithSpreadsheet:
      'The limit is {{maxRowCount}} rows, and this has {{rowCount}}. Share it as .xlsx, or choose a shorter date range.',
  },
};
