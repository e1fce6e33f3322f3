import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { SPACING } from './theme/tokens';

const MAX_NUMBER_LENGTH = 20;

export interface NumberFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** Adds a ± button with this label, because the iOS decimal pad has no minus key. */
  signToggleLabel?: string;
}

export function toggleSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
}

export function NumberField({ unit, signToggleLabel, ...props }: NumberFieldProps): ReactNode {
  return (
    <TextField
      variant="title"
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus={props.value !== '-'}
      maxLength={MAX_NUMBER_LENGTH}
      aria-label={unit ? `${props.label}, ${unit}` : props.label}
      leading={
        signToggleLabel !== undefined && (
          <IconButton
            icon={Diff}
            label={signToggleLabel}
            onPress={() => props.onChangeText(toggleSign(props.value))}
          />
        )
      }
      trailing={
        unit ? (
          <Text variant="caption" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACING.md } });
