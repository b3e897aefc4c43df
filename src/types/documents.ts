/** A fact on a statement, a supplier sheet or a review item. */
export interface DocumentField {
  label: string;
  value: string;
}

export interface LabeledAmount {
  label: string;
  fen: number;
}
