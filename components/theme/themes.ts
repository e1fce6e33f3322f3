import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { createTokenStyles } from './createTokenStyles';
import { type ColorToken, type Palette, PALETTES } from './palettes';
import { BORDER_WIDTH } from './tokens';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isHighContrast: boolean;
  /** Each colour as a style. */
  foreground: Record<ColorToken, TextStyle>;
  background: Record<ColorToken, ViewStyle>;
  border: Record<ColorToken, ViewStyle>;
  /** The line between rows. */
  divider: { color: string; width: number };
  topDivider: ViewStyle;
  bottomDivider: ViewStyle;
  /** High contrast has no tints, so a tinted box gets this border instead. */
  tintBorder: ViewStyle;
}

function createTheme(scheme: 'light' | 'dark', isHighContrast: boolean): Theme {
  const colors = isHighContrast ? PALETTES[`${scheme}HighContrast`] : PALETTES[scheme];
  const divider = isHighContrast
    ? { color: colors.outline, width: BORDER_WIDTH }
    : { color: colors.sunken, width: 1 };
  return {
    colors,
    isDark: scheme === 'dark',
    isHighContrast,
    foreground: createTokenStyles(colors, (color) => ({ color })),
    background: createTokenStyles(colors, (backgroundColor) => ({ backgroundColor })),
    border: createTokenStyles(colors, (borderColor) => ({ borderColor })),
    divider,
    ...StyleSheet.create({
      topDivider: { borderTopColor: divider.color, borderTopWidth: divider.width },
      bottomDivider: { borderBottomColor: divider.color, borderBottomWidth: divider.width },
      tintBorder: { borderColor: colors.outline, borderWidth: isHighContrast ? BORDER_WIDTH : 0 },
    }),
  };
}

export const THEMES: Record<keyof typeof PALETTES, Theme> = {
  light: createTheme('light', false),
  dark: createTheme('dark', false),
  lightHighContrast: createTheme('light', true),
  darkHighContrast: createTheme('dark', true),
};
