import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon?: IconSource;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { background, border } = useTheme();
  const borderColor = fieldProps.error === undefined ? 'outline' : 'danger';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, background.surface, border[borderColor]]}
      >
        <Text>{valueText}</Text>
        <Icon source={icon} color="primary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
  },
});
