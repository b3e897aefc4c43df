import type {
  ReceiptBlock,
  ReceiptDocument,
  ReceiptLine,
  RowBlock,
  TextBlock,
} from '../../types/receipt';
import {countColumns, wrapText} from './receiptText';

const INDENT = '  ';

/** Breaks a document into the lines that both the encoder and the paper preview draw. */
export function layOutReceipt(
  receipt: ReceiptDocument,
  columnCount: number,
): ReceiptLine[] {
  return receipt.flatMap(block => layOutBlock(block, columnCount));
}

function layOutBlock(block: ReceiptBlock, columnCount: number): ReceiptLine[] {
  switch (block.type) {
    case 'text':
      return layOutText(block, columnCount);
    case 'row':
      return layOutRow(block, columnCount);
    case 'divider':
      return [
        {text: '-'.repeat(columnCount), align: 'left', emphasis: 'normal'},
      ];
    case 'blank':
      return [{text: '', align: 'left', emphasis: 'normal'}];
  }
}

function wrapWithIndent(
  text: string,
  columnCount: number,
  isIndented = false,
): string[] {
  const indent = isIndented ? INDENT : '';
  return wrapText(text, columnCount - indent.length).map(line => indent + line);
}

function layOutText(block: TextBlock, columnCount: number): ReceiptLine[] {
  const {align = 'left', emphasis = 'normal'} = block;
  const lines = wrapWithIndent(block.text, columnCount, block.isIndented);
  const isTooWide =
    emphasis === 'large' &&
    lines.some(line => countColumns(line) * 2 > columnCount);
  return lines.map(text => ({
    text,
    align,
    emphasis: isTooWide ? 'tall' : emphasis,
  }));
}

function layOutRow(block: RowBlock, columnCount: number): ReceiptLine[] {
  const {emphasis = 'normal'} = block;
  const labelLines = wrapWithIndent(block.label, columnCount, block.isIndented);
  const valueLines = wrapText(block.value, columnCount);
  const lastLabelLine = labelLines.at(-1) ?? '';
  const value = valueLines.join(' ');

  function justifyLine(left: string, right: string): string {
    return left + ' '.repeat(columnCount - countColumns(left + right)) + right;
  }

  const lines =
    countColumns(lastLabelLine + value) < columnCount
      ? [...labelLines.slice(0, -1), justifyLine(lastLabelLine, value)]
      : [...labelLines, ...valueLines.map(line => justifyLine('', line))];
  return lines.map(text => ({text, align: 'left', emphasis}));
}
