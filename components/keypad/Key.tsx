import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_COLORS } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { useTheme } from '../theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { KeyLabel } from './KeyLabel';

const PLAIN_COLORS = { text: 'text', fill: 'surface', outline: 'outline' } as const;

const KEY_COLORS = {
  numeral: PLAIN_COLORS,
  word: PLAIN_COLORS,
  action: BUTTON_COLORS.action,
  primary: BUTTON_COLORS.primary,
};

interface KeyProps {
  label: string;
  /** Shown instead of the label. */
  icon?: IconSource;
  variant?: keyof typeof KEY_COLORS;
  /** Only where `label` is unclear without its visual context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Key({
  label,
  icon,
  variant = 'numeral',
  accessibilityLabel = label,
  isDisabled,
  onPress,
}: KeyProps): ReactNode {
  const { background, border, isHighContrast } = useTheme();
  const { text, fill, outline } = KEY_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.key,
        (variant === 'action' || isHighContrast) && styles.thickBorder,
        fill && background[fill],
        outline && border[outline],
      ]}
    >
      {icon ? (
        <Icon source={icon} color={text} size={28} />
      ) : (
        <KeyLabel color={text} isNumeral={variant === 'numeral'}>
          {label}
        </KeyLabel>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  thickBorder: { borderWidth: BORDER_WIDTH },
});
