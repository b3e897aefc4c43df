import type {JSX} from 'react';
import {Field} from './Field';
import {TextInput, type TextInputProps} from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'isInvalid'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  ...props
}: TextFieldProps): JSX.Element {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        isInvalid={error !== undefined}
        {...props}
      />
    </Field>
  );
}
