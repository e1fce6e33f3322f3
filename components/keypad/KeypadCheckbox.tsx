import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { KeyLabel } from './KeyLabel';

interface KeypadCheckboxProps {
  label: string;
  accessibilityHint?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function KeypadCheckbox({
  label,
  accessibilityHint,
  isChecked,
  onPress,
}: KeypadCheckboxProps): ReactNode {
  const color = isChecked ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.checkbox}
    >
      <Icon source={isChecked ? SquareCheckBig : Square} color={color} size={18} />
      <KeyLabel color={color}>{label}</KeyLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
