import type {
  Alignment,
  Emphasis,
  ReceiptDocument,
  ReceiptLine,
} from '../../types/receipt';
import {layOutReceipt} from './layOutReceipt';
import {encodeGbk} from './receiptText';

export const LINE_FEED = 0x0a;

/** Each command but the first two is followed by one argument byte. */
export const COMMANDS = {
  initialize: [0x1b, 0x40],
  enableChinese: [0x1c, 0x26],
  setAlignment: [0x1b, 0x61],
  setBold: [0x1b, 0x45],
  setSize: [0x1d, 0x21],
  feed: [0x1b, 0x64],
  cut: [0x1d, 0x56, 0x42],
  queryStatus: [0x10, 0x04],
} as const;

export const ALIGNMENT_CODES: Record<Alignment, number> = {left: 0, center: 1};

/** The high nibble is the extra width and the low nibble the extra height. */
export const SIZE_CODES: Record<Emphasis, number> = {
  normal: 0x00,
  bold: 0x00,
  tall: 0x01,
  large: 0x11,
};

export const STATUS_QUERIES = {cover: 2, paper: 4} as const;

export const STATUS_BITS = {
  /** A byte is a status only if `byte & fixedMask` equals `fixedValue`. */
  fixedMask: 0x93,
  fixedValue: 0x12,
  coverOpen: 0x04,
  paperLow: 0x0c,
  paperOut: 0x60,
} as const;

/** Moves the last line past the tear bar of a printer that has no cutter. */
const FEED_LINE_COUNT = 4;

export function encodeReceipt(
  receipt: ReceiptDocument,
  columnCount: number,
): Uint8Array {
  return Uint8Array.from([
    ...COMMANDS.initialize,
    ...COMMANDS.enableChinese,
    ...layOutReceipt(receipt, columnCount).flatMap(encodeLine),
    ...COMMANDS.feed,
    FEED_LINE_COUNT,
    ...COMMANDS.cut,
    0,
  ]);
}

function encodeLine({text, align, emphasis}: ReceiptLine): number[] {
  return [
    ...COMMANDS.setAlignment,
    ALIGNMENT_CODES[align],
    ...COMMANDS.setBold,
    emphasis === 'normal' ? 0 : 1,
    ...COMMANDS.setSize,
    SIZE_CODES[emphasis],
    ...encodeGbk(text),
    LINE_FEED,
  ];
}
