import { i18n } from '../../../src/services/i18n/translations';
import { LANGUAGES } from '../../../src/services/logbook/records/settings';

/** The walk changes the language, so it recognizes a text in all of them. */
export function getTranslations(...keys: string[]): string[] {
  return keys.flatMap((key) => {
    if (!i18n.exists(key)) throw new Error(`Unknown translation key ${key}`);
    return LANGUAGES.map((language) => i18n.getResource(language, 'translation', key));
  });
}

/** Matches a label that starts with one of the keys' texts, whatever its interpolated values. */
export function createLabelPattern(...keys: string[]) {
  const patterns = getTranslations(...keys).map((text) =>
    text.replace(/[.?()]/g, '\\$&').replace(/{{\w+}}/g, '.+'),
  );
  return new RegExp(`^(${patterns.join('|')})`, 'm');
}
