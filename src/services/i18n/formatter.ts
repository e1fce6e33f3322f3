import type { TFunction, TOptions } from 'i18next';

import { resolveUnitPreferences, type UnitPreferences } from '../chemistry/unitPreferences';
import type { Pool } from '../logbook/records/pool';
import type { Language, Settings } from '../logbook/records/settings';
import type { DeviceLocale } from '../platform/deviceLocale';
import { createNumberFormat, type NumberFormat } from './numberFormat';
import { createQuantityFormat, type QuantityFormat } from './quantityFormat';
import { createTimeFormat, type TimeFormat } from './timeFormat';
import { i18n } from './translations';

export type FormatSettings = Pick<
  Settings,
  'language' | 'unitSystem' | 'unitOverrides' | 'dateFormat'
>;

/** Turns values into text for one language, set of units and date format. */
export interface Formatter extends NumberFormat, QuantityFormat, TimeFormat {
  t: TFunction;
  language: Language;
  units: UnitPreferences;
  /** "Back garden · 15,000 gal". Every form and dose shows it. */
  formatPoolLabel: (pool: Pick<Pool, 'name' | 'volumeLitres'>) => string;
  /** "a, b and c". Hermes has no Intl.ListFormat. */
  formatList: (items: readonly string[]) => string;
  compareText: (left: string, right: string) => number;
}

/** An i18next lookup is slow without a JIT, so each key's template is looked up once. */
function createTranslator(language: Language): TFunction {
  const lookUpText = i18n.getFixedT(language) as (key: string, options: object) => string;
  const templatesByKey = new Map<string, string>();

  function translateKey(key: string, options?: TOptions): string {
    // A plural's template depends on its count, and a group of texts has no template.
    if (options?.count !== undefined || options?.returnObjects) return lookUpText(key, options);
    const template = templatesByKey.get(key) ?? lookUpText(key, { skipInterpolation: true });
    templatesByKey.set(key, template);
    if (!options) return template;
    return i18n.services.interpolator.interpolate(template, options, language, {});
  }
  return translateKey as TFunction;
}

export function createFormatter(settings: FormatSettings, locale: DeviceLocale): Formatter {
  const { language } = settings;
  const t = createTranslator(language);
  const units = resolveUnitPreferences(settings.unitSystem, settings.unitOverrides);
  const numberFormat = createNumberFormat(language, locale);
  const quantityFormat = createQuantityFormat(t, units, numberFormat);
  // Created on first use, because Intl constructors are slow on Hermes.
  let collator: Intl.Collator | undefined;

  return {
    ...numberFormat,
    ...quantityFormat,
    ...createTimeFormat(t, language, settings.dateFormat),
    t,
    language,
    units,
    formatPoolLabel: (pool) => `${pool.name} · ${quantityFormat.formatVolume(pool.volumeLitres)}`,
    formatList(items) {
      if (items.length < 2) return items.join('');
      return t('common.list', { items: items.slice(0, -1).join(', '), last: items.at(-1) });
    },
    compareText(left, right) {
      collator ??= new Intl.Collator(language);
      return collator.compare(left, right);
    },
  };
}
