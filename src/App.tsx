import { useFonts } from 'expo-font';
import { type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '../components/theme/fonts';
import { useAutomaticBackup } from './hooks/useAutomaticBackup';
import { NowProvider } from './hooks/useNow';
import { useReminderSync } from './hooks/useReminderSync';
import { useRestoreCount } from './hooks/useRestoreCount';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { useStoreState } from './hooks/useStoreState';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { StartupFailureScreen } from './screens/StartupFailure/StartupFailureScreen';
import { createRecovery } from './services/backup/startup/recovery';
import { createServices } from './services/createServices';
import { getDefaultSettings } from './services/i18n/defaultSettings';
import type { Platform } from './services/platform/platform';
import { UiProviders } from './UiProviders';

interface AppProps {
  platform: Platform;
  /** Called when the first screen has rendered. */
  onReady?: () => void;
}

/** A component of its own, so that the tasks' subscriptions re-render nothing else. */
function BackgroundTasks(): ReactNode {
  useAutomaticBackup();
  useReminderSync();
  return null;
}

/** A restore remounts the navigator, so that no screen of a replaced pool stays open. */
function ResettingNavigator(): ReactNode {
  return <RootNavigator key={useRestoreCount()} />;
}

function RunningApp({ platform }: { platform: Platform }): ReactNode {
  const settings = useStoreState((state) => state.settings);
  return (
    <UiProviders platform={platform} settings={settings} navigator={<ResettingNavigator />}>
      <BackgroundTasks />
    </UiProviders>
  );
}

function StartupGate({ platform, onReady }: AppProps): ReactNode {
  const { startup, restart } = useStartup(useCallback(() => createServices(platform), [platform]));
  const defaultSettings = useMemo(() => getDefaultSettings(platform.locale), [platform]);
  const recovery = useMemo(() => createRecovery(platform), [platform]);
  // After a font error the app runs with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = startup.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  if (startup.status === 'failed') {
    return (
      <UiProviders platform={platform} settings={defaultSettings}>
        <StartupFailureScreen error={startup.error} recovery={recovery} onRestart={restart} />
      </UiProviders>
    );
  }
  return (
    <ServicesContext value={startup.services}>
      <NowProvider>
        <RunningApp platform={platform} />
      </NowProvider>
    </ServicesContext>
  );
}

export function App(props: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StartupGate {...props} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
