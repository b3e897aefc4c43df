type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

export type KeypadKey = Digit | '00' | '.' | 'backspace' | 'clear';

/** Each pattern matches every prefix of a valid number, up to the limit of its field. */
export const NUMBER_PATTERNS = {
  money: /^\d{1,7}(\.\d{0,2})?$/,
  quantity: /^\d{1,6}(\.\d{0,3})?$/,
  count: /^\d{1,4}$/,
};

export interface KeypadValue {
  text: string;
  /** True until the first key after focus, so that a digit replaces `text`. */
  isSelected: boolean;
}

/** Returns the field's text after `key`. A key that would break `pattern` changes nothing. */
export function applyKeypadKey(
  value: KeypadValue,
  key: KeypadKey,
  pattern: RegExp,
): string {
  if (key === 'clear') {
    return '';
  }
  if (key === 'backspace') {
    return value.text.slice(0, -1);
  }
  const typedText = (value.isSelected ? '' : value.text) + key;
  const normalizedText = typedText
    .replace(/^\./, '0.')
    .replace(/^0+(?=\d)/, '');
  return pattern.test(normalizedText) ? normalizedText : value.text;
}
