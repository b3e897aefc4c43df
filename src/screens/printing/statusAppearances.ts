import type {IconName} from '../../components/Icon';
import type {Tone} from '../../constants/colors';
import type {PrinterStatus} from '../../types/printing';

export type DisplayStatus =
  PrinterStatus | 'no_printer' | 'checking' | 'printing' | 'failed';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const FAULT: Appearance = {icon: 'printer-alert', tone: 'danger'};

export const STATUS_APPEARANCES: Record<DisplayStatus, Appearance> = {
  no_printer: {icon: 'printer-off-outline', tone: 'neutral'},
  checking: {icon: 'printer-search', tone: 'neutral'},
  printing: {icon: 'printer', tone: 'brand'},
  connected: {icon: 'printer-outline', tone: 'success'},
  unknown: {icon: 'printer-outline', tone: 'brand'},
  paper_low: {icon: 'printer-alert', tone: 'warning'},
  paper_out: FAULT,
  cover_open: FAULT,
  unreachable: FAULT,
  bluetooth_off: FAULT,
  bluetooth_denied: FAULT,
  local_network_denied: FAULT,
  unsupported: FAULT,
  failed: FAULT,
};
