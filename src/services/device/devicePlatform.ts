import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../platform/deviceLocale';
import type { Platform } from '../platform/platform';
import { createDeviceBackup } from './deviceBackup';
import { createDeviceDatabase } from './deviceDatabase';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createDeviceFiles } from './deviceFiles';
import { createDeviceNotifier } from './deviceNotifier';

function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, measurementSystem, decimalSeparator }] = locales;
  const languageCodes = locales.flatMap((locale) => locale.languageCode ?? []);
  return { languageCodes, regionCode, measurementSystem, decimalSeparator };
}

export function createDevicePlatform(): Platform {
  return {
    database: createDeviceDatabase(),
    backup: createDeviceBackup(),
    files: createDeviceFiles(),
    notifier: createDeviceNotifier(),
    clock: { getTime: Date.now },
    locale: getDeviceLocale(),
    DateTimePicker: DeviceDateTimePicker,
  };
}
