/** A fact in the heading of a statement or a supplier sheet. */
export interface DocumentField {
  label: string;
  value: string;
}

export interface LabeledAmount {
  label: string;
  fen: number;
}
