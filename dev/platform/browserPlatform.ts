import type { DeviceLocale } from '../../src/services/platform/deviceLocale';
import type { Platform } from '../../src/services/platform/platform';
import type { UserData } from '../../src/services/storage/actions';
import { createBrowserBackup } from './browserBackup';
import { createBrowserDatabase } from './browserDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFiles } from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';

function getBrowserLocale(): DeviceLocale {
  return {
    languageCodes: navigator.languages.map((tag) => tag.slice(0, 2)),
    regionCode: /-([A-Z]{2})/.exec(navigator.language)?.[1] ?? null,
    measurementSystem: null,
    decimalSeparator: (0.5).toLocaleString().charAt(1),
  };
}

/** `storageName` keeps the demo's data apart from the user's. */
export function createBrowserPlatform(
  storageName: string,
  getSeedData: () => UserData | undefined,
): Platform {
  return {
    database: createBrowserDatabase(storageName, getSeedData),
    backup: createBrowserBackup(storageName),
    files: createBrowserFiles(),
    notifier: createBrowserNotifier(),
    clock: { getTime: () => Date.now() },
    locale: getBrowserLocale(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
