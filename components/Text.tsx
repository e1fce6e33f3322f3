import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorToken } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { foreground } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles.text, TEXT_STYLES[variant], foreground[color], align && styles[align], style]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  // In a row, native text overflows instead of wrapping unless it can shrink.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
