import type { ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'isInvalid'>;

export function TextField({ hint, error, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} hint={hint} error={error}>
      <Input isInvalid={error !== undefined} accessibilityHint={error ?? hint} {...inputProps} />
    </Field>
  );
}
