import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { ConfirmOutlet, ConfirmProvider } from '../components/ConfirmProvider';
import { KeyboardAccessory } from '../components/KeyboardAccessory';
import { useTheme } from '../components/theme/ThemeProvider';
import { ToastProvider } from '../components/toast/ToastProvider';
import { DateTimePickerContext } from './components/DateTimePickerContext';
import { DisplayContext, DisplayProvider } from './components/DisplayProvider';
import { useShallowValue } from './hooks/useShallowValue';
import { createFormatter } from './services/i18n/formatter';
import { i18n } from './services/i18n/translations';
import type { Settings } from './services/logbook/records/settings';
import type { Platform } from './services/platform/platform';

interface UiProvidersProps {
  platform: Platform;
  settings: Settings;
  /** Each screen has its own DisplayProvider. A shared one would re-render them all at once. */
  navigator?: ReactNode;
  children: ReactNode;
}

function ThemedStatusBar(): ReactNode {
  const { isDark, isHighContrast } = useTheme();
  // The header is dark in every palette except light high contrast.
  return <StatusBar style={isHighContrast && !isDark ? 'dark' : 'light'} />;
}

/** The providers that need no database, so that the start-up failure screen can use them too. */
export function UiProviders({
  platform,
  settings,
  navigator,
  children,
}: UiProvidersProps): ReactNode {
  const { language, unitSystem, dateFormat, theme, highContrast } = settings;
  // Every settings write creates a new unitOverrides object, which would re-render every screen.
  const unitOverrides = useShallowValue(settings.unitOverrides);
  const translations = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);
  const formatter = useMemo(
    () => createFormatter({ language, unitSystem, unitOverrides, dateFormat }, platform.locale),
    [language, unitSystem, unitOverrides, dateFormat, platform],
  );
  const display = { theme, highContrast, formatter, translations };
  return (
    <DisplayContext value={display}>
      <DateTimePickerContext value={platform.DateTimePicker}>
        <ToastProvider>
          <ConfirmProvider>
            {navigator}
            <DisplayProvider display={display}>
              {children}
              <ConfirmOutlet />
              <KeyboardAccessory
                previousLabel={formatter.t('common.previousField')}
                nextLabel={formatter.t('common.nextField')}
                doneLabel={formatter.t('common.done')}
              />
              <ThemedStatusBar />
            </DisplayProvider>
          </ConfirmProvider>
        </ToastProvider>
      </DateTimePickerContext>
    </DisplayContext>
  );
}
