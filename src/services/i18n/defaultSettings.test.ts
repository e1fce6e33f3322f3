import { US_LOCALE } from '../../../test/builders';
import { getDefaultSettings } from './defaultSettings';

test.each([
  [['en'], 'US', 'us', { language: 'en', unitSystem: 'us', dateFormat: 'mdy' }],
  [['en'], 'GB', 'uk', { language: 'en', unitSystem: 'metric', dateFormat: 'dmy' }],
  [['ca', 'es'], 'ES', 'metric', { language: 'es', unitSystem: 'metric', dateFormat: 'dmy' }],
  [['fr'], 'CA', null, { language: 'fr', unitSystem: 'metric', dateFormat: 'ymd' }],
  [['de'], null, null, { language: 'en', unitSystem: 'metric', dateFormat: 'dmy' }],
])(
  'default settings follow languages %j in region %s',
  (languageCodes, regionCode, measurementSystem, expected) => {
    expect(
      getDefaultSettings({ ...US_LOCALE, languageCodes, regionCode, measurementSystem }),
    ).toMatchObject(expected);
  },
);
