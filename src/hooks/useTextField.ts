import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  countCodePoints,
  sanitizeMultilineText,
  sanitizeText,
} from '../utils/text';

interface TextRules {
  maxLength: number;
  isRequired?: boolean;
  isMultiline?: boolean;
  /** Returns a further error for the sanitized value, if it has one. */
  getError?(value: string): string | undefined;
}

export interface TextFieldState {
  /** The sanitized text, ready to send. */
  value: string;
  isDirty: boolean;
  /** Props for `TextField`. */
  inputProps: {
    value: string;
    error: string | undefined;
    multiline: boolean;
    onChangeText(text: string): void;
  };
  /** Shows the field's error from now on, and returns whether the value is valid. */
  validate(): boolean;
}

/** The typed text is never rewritten and errors wait for a submit, so pinyin input is undisturbed. */
export function useTextField(
  initialText: string,
  rules: TextRules,
): TextFieldState {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const [showsError, setShowsError] = useState(false);
  const {maxLength, isRequired = false, isMultiline = false} = rules;
  const value = isMultiline ? sanitizeMultilineText(text) : sanitizeText(text);

  function getError(): string | undefined {
    if (isRequired && value === '') {
      return t('errors.required');
    }
    return countCodePoints(value) > maxLength
      ? t('errors.tooLong', {maxLength})
      : rules.getError?.(value);
  }

  return {
    value,
    isDirty: text !== initialText,
    inputProps: {
      value: text,
      error: showsError ? getError() : undefined,
      multiline: isMultiline,
      onChangeText: setText,
    },
    validate() {
      const isValid = getError() === undefined;
      setShowsError(!isValid);
      return isValid;
    },
  };
}

/** Validates every field, so that all errors appear at once. */
export function validateFields(...fields: TextFieldState[]): boolean {
  return fields.map(field => field.validate()).every(Boolean);
}
