import type { i18n } from 'i18next';
import { createContext, type ReactNode, useContext } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ThemeProvider } from '../../components/theme/ThemeProvider';
import { FormatContext } from '../hooks/useFormat';
import type { Formatter } from '../services/i18n/formatter';
import type { Settings } from '../services/logbook/records/settings';

/** The user's theme, language and units. */
export interface Display extends Pick<Settings, 'theme' | 'highContrast'> {
  formatter: Formatter;
  translations: i18n;
}

export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) throw new Error('useDisplay requires a DisplayContext ancestor');
  return display;
}

interface DisplayProviderProps {
  display: Display;
  children: ReactNode;
}

/** Serves useTheme, useFormat and useTranslation. */
export function DisplayProvider({ display, children }: DisplayProviderProps): ReactNode {
  return (
    <I18nextProvider i18n={display.translations}>
      <FormatContext value={display.formatter}>
        <ThemeProvider mode={display.theme} isHighContrast={display.highContrast}>
          {children}
        </ThemeProvider>
      </FormatContext>
    </I18nextProvider>
  );
}
