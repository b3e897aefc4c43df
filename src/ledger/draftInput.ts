import type {DraftFocus, LineField, SaleDraft} from '../types/saleDraft';
import {
  applyKeypadKey,
  NUMBER_PATTERNS,
  type KeypadKey,
} from '../utils/keypadInput';
import {calculateDraftAmounts, calculateDraftTotal} from './draftAmounts';
import {formatMoneyInput} from './money';
import {findLine, updateLine} from './saleDraft';

/** Returns the quantity of the last line, or the total if there are no lines. */
export function getDefaultFocus(draft: SaleDraft): DraftFocus {
  const lastLine = draft.lines.at(-1);
  return lastLine ? {field: 'quantity', lineId: lastLine.id} : {field: 'total'};
}

/** Steps through each line's quantity and price, then paid now, then back to the default. */
export function getNextFocus(draft: SaleDraft, focus: DraftFocus): DraftFocus {
  switch (focus.field) {
    case 'quantity':
      return {field: 'price', lineId: focus.lineId};
    case 'price': {
      const index = draft.lines.findIndex(line => line.id === focus.lineId);
      const nextLine = draft.lines[index + 1];
      return nextLine
        ? {field: 'quantity', lineId: nextLine.id}
        : {field: 'tendered'};
    }
    case 'total':
      return {field: 'tendered'};
    case 'tendered':
      return getDefaultFocus(draft);
  }
}

interface KeyPress {
  key: KeypadKey;
  /** True for the first key after focus, which replaces the field's text. */
  isSelected: boolean;
}

export function applyKeyToDraft(
  draft: SaleDraft,
  focus: DraftFocus,
  press: KeyPress,
  availableDeposit: number,
): SaleDraft {
  switch (focus.field) {
    case 'total':
      return applyKeyToTotal(draft, press);
    case 'tendered':
      return applyKeyToTendered(draft, press, availableDeposit);
    default:
      return applyKeyToLine(draft, focus.lineId, focus.field, press);
  }
}

function editText(
  text: string,
  {key, isSelected}: KeyPress,
  pattern = NUMBER_PATTERNS.money,
): string {
  return applyKeypadKey({text, isSelected}, key, pattern);
}

function applyKeyToTotal(draft: SaleDraft, press: KeyPress): SaleDraft {
  // Backspace starts from the sum of the lines, which is the quick way to drop its fen.
  const startsFromSum =
    press.isSelected && draft.totalText === '' && draft.lines.length > 0;
  const text = startsFromSum
    ? formatMoneyInput(calculateDraftTotal(draft))
    : draft.totalText;
  return {...draft, totalText: editText(text, press)};
}

/** Typing an amount on a credit sale makes it a part payment in cash. */
function applyKeyToTendered(
  draft: SaleDraft,
  press: KeyPress,
  availableDeposit: number,
): SaleDraft {
  const {paidNow} = calculateDraftAmounts(draft, availableDeposit);
  const autoFilledText =
    press.isSelected && paidNow > 0 ? formatMoneyInput(paidNow) : '';
  const tenderedText = editText(draft.tenderedText ?? autoFilledText, press);
  if (draft.method !== 'credit') {
    return {...draft, tenderedText};
  }
  return tenderedText === '' ? draft : {...draft, tenderedText, method: 'cash'};
}

function applyKeyToLine(
  draft: SaleDraft,
  lineId: string,
  field: LineField,
  press: KeyPress,
): SaleDraft {
  const line = findLine(draft, lineId);
  if (!line) {
    return draft;
  }
  if (field === 'price') {
    const priceText = editText(line.priceText, press);
    return priceText === line.priceText
      ? draft
      : updateLine(draft, lineId, {priceText});
  }
  const quantityText = editText(
    line.quantityText,
    press,
    NUMBER_PATTERNS.quantity,
  );
  // The server requires a weighing's net weight to equal the quantity.
  return quantityText === line.quantityText
    ? draft
    : updateLine(draft, lineId, {quantityText, weighing: null});
}
