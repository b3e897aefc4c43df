import {useCallback, useState} from 'react';
import {
  applyKeypadKey,
  type KeypadKey,
  type KeypadValue,
} from '../utils/keypadInput';

interface KeypadField {
  text: string;
  isDirty: boolean;
  pressKey(key: KeypadKey): void;
  /** Sets the text so that the next digit replaces it. */
  selectText(text: string): void;
}

/** The state of a form's single keypad field. Its functions keep their identity. */
export function useKeypadField(
  initialText: string,
  pattern: RegExp,
): KeypadField {
  const [value, setValue] = useState<KeypadValue>({
    text: initialText,
    isSelected: true,
  });
  const pressKey = useCallback(
    (key: KeypadKey) =>
      setValue(current => ({
        text: applyKeypadKey(current, key, pattern),
        isSelected: false,
      })),
    [pattern],
  );
  const selectText = useCallback(
    (text: string) => setValue({text, isSelected: true}),
    [],
  );
  return {
    text: value.text,
    isDirty: value.text !== initialText,
    pressKey,
    selectText,
  };
}
