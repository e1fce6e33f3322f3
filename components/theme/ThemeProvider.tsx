import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from './themes';

const ThemeContext = createContext<Theme>(THEMES.light);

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
  const scheme = isDark ? 'dark' : 'light';
  const theme = isHighContrast ? THEMES[`${scheme}HighContrast`] : THEMES[scheme];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
