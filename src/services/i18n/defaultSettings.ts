import {
  type DateFormat,
  type Language,
  LANGUAGES,
  type Settings,
  settingsSchema,
} from '../logbook/records/settings';
import type { DeviceLocale } from '../platform/deviceLocale';

const MONTH_FIRST_REGIONS = ['US', 'PR', 'PH', 'GU', 'VI', 'PA'];
const YEAR_FIRST_REGIONS = ['CA', 'CN', 'HU', 'JP', 'KR', 'LT', 'SE', 'TW', 'ZA'];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

function getDateFormat(regionCode: string): DateFormat {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) return 'mdy';
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'ymd' : 'dmy';
}

/** The settings of a first launch. The UK gets metric, because its gallon is not the US one. */
export function getDefaultSettings({
  languageCodes,
  regionCode,
  measurementSystem,
}: DeviceLocale): Settings {
  const usesUsUnits = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return settingsSchema.parse({
    language: languageCodes.find(isLanguage),
    unitSystem: usesUsUnits ? 'us' : 'metric',
    dateFormat: getDateFormat(regionCode ?? ''),
  });
}
