import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from './themes';

const ThemeContext = createContext<Theme>(THEMES.light);

type ThemeMode = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  mode?: ThemeMode;
  isHighContrast?: boolean;
  children: ReactNode;
}

export function useResolvedTheme(mode: ThemeMode, isHighContrast: boolean): Theme {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  const scheme = isDark ? 'dark' : 'light';
  return isHighContrast ? THEMES[`${scheme}HighContrast`] : THEMES[scheme];
}

export function ThemeProvider({
  mode = 'system',
  isHighContrast = false,
  children,
}: ThemeProviderProps): ReactNode {
  const theme = useResolvedTheme(mode, isHighContrast);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
