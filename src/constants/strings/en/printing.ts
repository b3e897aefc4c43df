import type {PrintErrorCode} from '../../../types/printing';

export const printing = {
  title: 'Printer Settings',
  toggle: 'Print receipt',
  print: 'Print',
  reprint: 'Reprint',
  dismiss: 'Dismiss',
  openSystemSettings: 'Open settings',
  printFailed: 'Print failed',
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
  errors: {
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
  } satisfies Record<PrintErrorCode, string>,
};
