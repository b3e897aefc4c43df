/** `tall` is bold at double height. `large` also doubles the width, if the text then fits one line. */
export type Emphasis = 'normal' | 'bold' | 'tall' | 'large';

export type Alignment = 'left' | 'center';

export interface TextBlock {
  type: 'text';
  text: string;
  align?: Alignment;
  emphasis?: Emphasis;
  isIndented?: boolean;
}

/** `label` on the left and `value` on the right. A long label wraps; an amount is never cut. */
export interface RowBlock {
  type: 'row';
  label: string;
  value: string;
  emphasis?: Exclude<Emphasis, 'large'>;
  isIndented?: boolean;
}

export type ReceiptBlock =
  TextBlock | RowBlock | {type: 'divider'} | {type: 'blank'};

/** The content of one printout, independent of paper width and encoding. */
export type ReceiptDocument = readonly ReceiptBlock[];

/** One line of paper. `text` holds only ASCII and two-byte GBK characters. */
export interface ReceiptLine {
  text: string;
  align: Alignment;
  emphasis: Emphasis;
}
