import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export const MAX_NUMBER_LENGTH = 20;

export interface NumberFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a ± button with this label, because the iOS decimal pad has no minus key. */
  signToggleLabel?: string;
}

export function hasMinusSign(text: string): boolean {
  return /^[-−]/.test(text);
}

export function toggleSign(text: string): string {
  return hasMinusSign(text) ? text.slice(1) : `-${text}`;
}

export function NumberField({ signToggleLabel, ...props }: NumberFieldProps): ReactNode {
  return (
    <TextField
      variant="title"
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus={props.value !== '-'}
      maxLength={MAX_NUMBER_LENGTH}
      leading={
        signToggleLabel !== undefined && (
          <IconButton
            icon={Diff}
            label={signToggleLabel}
            onPress={() => props.onChangeText(toggleSign(props.value))}
          />
        )
      }
      {...props}
    />
  );
}
