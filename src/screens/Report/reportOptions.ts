import type { PaperSize, ReportSettings } from '../../services/logbook/records/reportSettings';
import type { Settings } from '../../services/logbook/records/settings';
import type { DeviceLocale } from '../../services/platform/deviceLocale';

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The business name is shared by all pools, and the rest is stored with one. */
export type ReportOptions = ReportSettings & Pick<Settings, 'businessName'>;

export function resolvePaperSize(options: ReportSettings, locale: DeviceLocale): PaperSize {
  return options.paperSize ?? (LETTER_REGIONS.includes(locale.regionCode ?? '') ? 'letter' : 'a4');
}

/** The app's settings with the customer's choices. A chosen unit system replaces every unit. */
export function resolveCustomerSettings(options: ReportSettings, settings: Settings): Settings {
  return {
    ...settings,
    language: options.language ?? settings.language,
    dateFormat: options.dateFormat ?? settings.dateFormat,
    unitSystem: options.unitSystem ?? settings.unitSystem,
    unitOverrides: options.unitSystem ? {} : settings.unitOverrides,
  };
}
