/** The device's regional settings. They only provide defaults. */
export interface DeviceLocale {
  /** The user's languages, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  decimalSeparator: string | null;
}
