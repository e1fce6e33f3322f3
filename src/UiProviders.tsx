import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { KeyboardAccessory } from '../components/KeyboardAccessory';
import { ThemeProvider, useTheme } from '../components/theme/ThemeProvider';
import { ToastProvider } from '../components/toast/ToastProvider';
import { DateTimePickerContext } from './components/DateTimePickerContext';
import { FormatContext } from './hooks/useFormat';
import { createFormatter } from './services/i18n/formatter';
import { i18n } from './services/i18n/translations';
import type { Settings } from './services/logbook/records/settings';
import type { Platform } from './services/platform/platform';

interface UiProvidersProps {
  platform: Platform;
  settings: Settings;
  children: ReactNode;
}

function ThemedStatusBar(): ReactNode {
  const { isDark, isHighContrast } = useTheme();
  // The header is dark in every palette except light high contrast.
  return <StatusBar style={isHighContrast && !isDark ? 'dark' : 'light'} />;
}

/** The providers that need no database, so that the start-up failure screen can use them too. */
export function UiProviders({ platform, settings, children }: UiProvidersProps): ReactNode {
  const { language, unitSystem, dateFormat } = settings;
  // Every settings write creates a new unitOverrides object, which would re-render every screen.
  const unitOverrides = useShallow((value: Settings['unitOverrides']) => value)(
    settings.unitOverrides,
  );
  const translations = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);
  const formatter = useMemo(
    () => createFormatter({ language, unitSystem, unitOverrides, dateFormat }, platform.locale),
    [language, unitSystem, unitOverrides, dateFormat, platform],
  );
  return (
    <I18nextProvider i18n={translations}>
      <FormatContext value={formatter}>
        <DateTimePickerContext value={platform.DateTimePicker}>
          <ThemeProvider mode={settings.theme} isHighContrast={settings.highContrast}>
            <ToastProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </ToastProvider>
            <KeyboardAccessory doneLabel={formatter.t('common.done')} />
            <ThemedStatusBar />
          </ThemeProvider>
        </DateTimePickerContext>
      </FormatContext>
    </I18nextProvider>
  );
}
