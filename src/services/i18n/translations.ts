// Hermes has no Intl.PluralRules, and i18next would silently apply English plurals to French.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { Language } from '../logbook/records/settings';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, fr: { translation: fr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Native text is never parsed as HTML. Code that builds HTML escapes its own input.
  interpolation: { escapeValue: false },
});
