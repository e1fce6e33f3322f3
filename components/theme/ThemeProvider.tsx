import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from './palettes';
import { BORDER_WIDTH } from './tokens';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isHighContrast: boolean;
  /** The line between rows. */
  divider: { color: string; width: number };
  /** High contrast has no tints, so a tinted box gets this border instead. */
  tintBorder: { borderColor: string; borderWidth: number };
}

function createTheme(isDark: boolean, isHighContrast: boolean): Theme {
  const scheme = isDark ? 'dark' : 'light';
  const colors = isHighContrast ? PALETTES[`${scheme}HighContrast`] : PALETTES[scheme];
  return {
    colors,
    isDark,
    isHighContrast,
    divider: isHighContrast
      ? { color: colors.outline, width: BORDER_WIDTH }
      : { color: colors.sunken, width: 1 },
    tintBorder: { borderColor: colors.outline, borderWidth: isHighContrast ? BORDER_WIDTH : 0 },
  };
}

const ThemeContext = createContext<Theme>(createTheme(false, false));

interface ThemeProviderProps {
  mode?: 'system' | 'light' | 'dark';
  isHighContrast?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  mode = 'system',
  isHighContrast = false,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  const theme = useMemo(() => createTheme(isDark, isHighContrast), [isDark, isHighContrast]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
