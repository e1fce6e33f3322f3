import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import type { ColorToken } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { Touchable } from './Touchable';

/** `action` is the screen's one next step. */
export type ButtonVariant = 'action' | 'primary' | 'outline' | 'text' | 'danger';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { text: ColorToken; fill?: ColorToken; outline?: ColorToken }
> = {
  action: { text: 'onAction', fill: 'action', outline: 'onAction' },
  primary: { text: 'onPrimary', fill: 'primary', outline: 'primary' },
  outline: { text: 'primary', outline: 'primary' },
  text: { text: 'primary' },
  danger: { text: 'danger', outline: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  /** A smaller label, for several buttons in a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Only where `label` is unclear without its visual context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors, background, border } = useTheme();
  const { text, fill, outline } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && background[fill],
        outline && border[outline],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon source={icon} color={text} size={20} />}
      <Text variant={isCompact ? 'captionBold' : 'label'} color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  compact: { paddingHorizontal: SPACING.sm },
});
