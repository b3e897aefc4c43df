import iconv from 'iconv-lite';
import {Buffer} from 'buffer';
import {
  ALIGNMENT_CODES,
  COMMANDS,
  LINE_FEED,
  SIZE_CODES,
  STATUS_BITS,
  STATUS_QUERIES,
} from '../../src/services/printing/escPos';
import type {ReportedStatus} from '../../src/types/printing';
import type {Emphasis, ReceiptLine} from '../../src/types/receipt';

type CommandName = keyof typeof COMMANDS;

/** The last argument of each command received so far. */
type Modes = Partial<Record<CommandName, number>>;

const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];
const COMMANDS_WITHOUT_ARGUMENT: CommandName[] = [
  'initialize',
  'enableChinese',
];
const FIRST_PRINTABLE_BYTE = 0x20;

function findCommand(
  bytes: Uint8Array,
  offset: number,
): CommandName | undefined {
  return COMMAND_NAMES.find(name =>
    COMMANDS[name].every((byte, index) => bytes[offset + index] === byte),
  );
}

function getEmphasis({setSize, setBold}: Modes): Emphasis {
  if (setSize) {
    return setSize === SIZE_CODES.large ? 'large' : 'tall';
  }
  return setBold ? 'bold' : 'normal';
}

/** Returns the lines that a printer would print. Throws at a control byte that starts no known command. */
export function decodeReceipt(bytes: Uint8Array): ReceiptLine[] {
  const lines: ReceiptLine[] = [];
  const modes: Modes = {};
  let textBytes: number[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const command = findCommand(bytes, offset);
    if (command) {
      offset += COMMANDS[command].length;
      if (!COMMANDS_WITHOUT_ARGUMENT.includes(command)) {
        modes[command] = bytes[offset];
        offset += 1;
      }
      continue;
    }
    const byte = bytes[offset] ?? 0;
    if (byte === LINE_FEED) {
      lines.push({
        text: iconv.decode(Buffer.from(textBytes), 'gbk'),
        align:
          modes.setAlignment === ALIGNMENT_CODES.center ? 'center' : 'left',
        emphasis: getEmphasis(modes),
      });
      textBytes = [];
    } else if (byte >= FIRST_PRINTABLE_BYTE) {
      textBytes.push(byte);
    } else {
      throw new Error(`Unknown control byte=${byte} at offset=${offset}`);
    }
    offset += 1;
  }
  return lines;
}

export function isStatusQuery(bytes: Uint8Array): boolean {
  return findCommand(bytes, 0) === 'queryStatus';
}

/** Returns the answer of a printer in `status`, which is empty for `unknown`. */
export function answerStatusQuery(
  query: Uint8Array,
  status: ReportedStatus,
): Uint8Array {
  if (status === 'unknown') {
    return Uint8Array.of();
  }
  const bitsByStatus: Partial<Record<ReportedStatus, number>> =
    query[COMMANDS.queryStatus.length] === STATUS_QUERIES.cover
      ? {cover_open: STATUS_BITS.coverOpen}
      : {paper_low: STATUS_BITS.paperLow, paper_out: STATUS_BITS.paperOut};
  return Uint8Array.of(STATUS_BITS.fixedValue + (bitsByStatus[status] ?? 0));
}
