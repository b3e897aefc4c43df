import type {PrintErrorCode, PrinterStatus} from '../../../types/printing';

export const printing = {
  title: 'Printer Settings',
  toggle: 'Print receipt',
  print: 'Print',
  reprint: 'Reprint',
  later: 'Later',
  dismiss: "Don't print",
  openSystemSettings: 'Open settings',
  testPrint: 'Test print',
  checkStatus: 'Check',
  changePrinter: 'Change printer',
  removePrinter: 'Remove printer',
  preview: 'Receipt preview',
  recordsAreSaved: 'Every record is saved. Only the printing is left to do.',
  documentPrinted: 'Printed: {{title}}',
  jobState: {
    queued: 'Queued',
    printing: 'Printing',
    done: 'Done',
    failed: 'Failed',
  },
  recordNotice: {
    queued: 'The receipt is waiting to print',
    printing: 'Printing the receipt…',
    done: 'Receipt printed',
  },
  batch: {
    title: 'Batch print',
    progress: '{{doneCount}} of {{jobCount}} printed',
  },
  empty: {
    title: 'Connect a receipt printer',
    message:
      'Use a 58 or 80 mm ESC/POS printer with Chinese fonts. Not every model works, so check with the seller and run a test print.',
  },
  transport: {tcp: 'Network', ble: 'Bluetooth', classic: 'Paired Bluetooth'},
  bluetooth: {
    title: 'Find a Bluetooth printer',
    androidHint:
      "Turn the printer on and keep it close. If it isn't listed, pair it in the system Bluetooth settings first (the PIN is usually 0000 or 1234).",
    iosHint:
      'Turn the printer on and keep it close. On an iPad or iPhone it must support Bluetooth Low Energy (BLE).',
    searching: 'Searching…',
    searchAgain: 'Search again',
    searchFailed: "Couldn't search",
    noneFound: 'No printers found',
    noneFoundHint: "Check that the printer isn't connected to another device.",
  },
  network: {
    title: 'Add a network printer',
    instructions:
      'Put the printer on the same Wi-Fi or router as this device. Most printers print their IP address if you hold Feed while turning them on.',
    address: 'IP address',
    portHint: 'The port is 9100 unless you add one after a colon.',
    invalidAddress: 'Enter an address like 192.168.1.100',
    confirm: 'Use this printer',
  },
  paper: {
    title: 'Paper',
    width: 'Paper width',
    reducedColumns: '42 characters a line',
    reducedColumnsHint: "Turn on if the test print's ruler wraps.",
    copies: 'Number of copies',
    copyCount_one: '{{count}} copy',
    copyCount_other: '{{count}} copies',
  },
  text: {
    title: 'Header and footer',
    scope: 'Printed on every receipt, from all devices of this business.',
    receiptHeader: 'Header text',
    receiptFooter: 'Footer text',
    headerHint: 'Such as your stall number and phone',
    footerHint: 'Such as payment details or a thank-you',
    notSet: 'Not set',
    saved: 'Header and footer saved',
  },
  jobs: {
    failed: 'Failed prints',
    recent: 'Recent prints',
    empty: 'What you print on this device is listed here.',
  },
  status: {
    no_printer: 'No printer',
    checking: 'Checking printer',
    printing: 'Printing',
    failed: 'Print failed',
    connected: 'Printer connected',
    unknown: 'Status unknown',
    paper_low: 'Paper low',
    paper_out: 'Paper out',
    cover_open: 'Cover open',
    unreachable: 'Printer unreachable',
    bluetooth_off: 'Bluetooth off',
    bluetooth_denied: 'Permission needed',
    local_network_denied: 'Printer unreachable',
    unsupported: 'Not supported',
  },
  causes: {
    unknown:
      "The printer is connected but doesn't report its paper or cover. You can still print.",
    paper_low: 'The paper is running low. Have a new roll ready.',
    no_printer: 'No printer was chosen. Choose one, then retry.',
    unreachable:
      "Can't reach the printer. Check that it is on, and nearby or on the same Wi-Fi.",
    bluetooth_off: 'Bluetooth is off. Turn it on, then try again.',
    bluetooth_denied:
      "Stallbook isn't allowed to find and use Bluetooth printers. Allow it in system settings.",
    local_network_denied:
      "Can't reach the printer. Check that it is on, and that Local Network is allowed for Stallbook in system settings.",
    unsupported:
      "This Bluetooth device isn't a supported receipt printer. Choose another.",
    paper_out: 'The printer is out of paper. Load a new roll.',
    cover_open: "The printer's cover is open. Close it.",
    interrupted:
      'Printing was interrupted. Check what came out before you retry.',
    job_not_stored:
      "Couldn't store the print job on this device. Free up some space, then retry.",
    event_not_stored:
      "Printed, but this device couldn't store that for the audit trail. Free up some space.",
  } satisfies Record<
    PrintErrorCode | Exclude<PrinterStatus, 'connected'>,
    string
  >,
};
