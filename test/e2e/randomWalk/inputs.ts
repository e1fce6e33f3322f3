import { createRandom } from '../../../dev/random';
import { getTranslations } from './labels';
import type { Control } from './pageAgent';

const ABSURD_SHARE = 0.2;
const MAX_BACKDATING_MS = 40 * 86_400_000;

// prettier-ignore
const ABSURD_NUMBERS = [
  '', '0', '0', '-1', '-', '.', '1e999', '0.0000001', '0.001', '14', '100', '999', '9999', '99999',
  '4999999', '99999999999999999999', '1,000', '3.200', '1.2.3', ' 7 ', '٣', '½', '💧', 'abc',
];
// prettier-ignore
const ABSURD_TEXTS = [
  '', '   ', '🏊‍♀️💦👨‍👩‍👧', '💧'.repeat(3_000), 'W'.repeat(10_000), 'long text '.repeat(1_000), 'مسبح كبير',
  '<b>&amp;"\'', '=SUM(A1);"x",y', 'A/B\\é', '__proto__', 'constructor', '$& $1 %s (*[',
];
const ABSURD_DATES = [
  '0001-01-01T00:00',
  '1969-12-31T23:59',
  '1970-01-02T00:00',
  '9999-12-31T23:59',
];
const PLAUSIBLE_TEXTS = ['Garden', 'Spa été', 'After the storm', 'Piscina', 'acid', 'Filter'];
const PLAUSIBLE_NUMBERS = [1, 2, 3, 4, 5, 6, 8, 10, 12.5, 20, 30, 50];

/** By the translation key of a field's label. */
const PLAUSIBLE_READINGS = Object.entries({
  'parameters.name.ph': [6.8, 7.2, 7.5, 7.8, 8.2],
  'parameters.name.fc': [0, 0.5, 2, 5, 12, 20],
  'parameters.name.cc': [0, 0.5, 1.5],
  'parameters.name.bromine': [0, 2, 4, 9],
  'parameters.name.ta': [40, 70, 90, 180],
  'parameters.name.ch': [100, 250, 400, 800],
  'parameters.name.cya': [0, 30, 50, 120],
  'parameters.name.salt': [900, 2_400, 3_200, 5_000],
  'parameters.name.temperature': [35, 38, 40],
}).map(([key, values]) => ({ labels: getTranslations(key), values }));

export function createPicker(seed: number) {
  const getRandom = createRandom(seed);
  return {
    getRandom,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(getRandom() * items.length)],
    pickWeighted<Item>(items: readonly Item[], getWeight: (item: Item) => number) {
      let remainder = getRandom() * items.reduce((sum, item) => sum + getWeight(item), 0);
      return items.find((item) => (remainder -= getWeight(item)) < 0) ?? items[0];
    },
  };
}

export type Picker = ReturnType<typeof createPicker>;

function generateNumber(label: string, { pickItem }: Picker) {
  const reading = PLAUSIBLE_READINGS.find(({ labels }) =>
    labels.some((name) => label.startsWith(name)),
  );
  return String(pickItem(reading?.values ?? PLAUSIBLE_NUMBERS)).replace('.', pickItem(['.', ',']));
}

/** Cuts `isoDate` to the format of `currentValue`: a time, a date, or both. */
function formatDateLike(currentValue: string, isoDate: string) {
  return currentValue.includes('-') ? isoDate.slice(0, currentValue.length) : isoDate.slice(11, 16);
}

/** `initialValue` is what the field held before the walk typed into it. */
export function generateFieldText(
  field: Control,
  initialValue: string,
  now: number,
  picker: Picker,
) {
  const { getRandom, pickItem } = picker;
  const isAbsurd = getRandom() < ABSURD_SHARE;
  if (field.kind === 'text') return pickItem(isAbsurd ? ABSURD_TEXTS : PLAUSIBLE_TEXTS);
  if (field.kind === 'date') {
    const recentDate = new Date(now - getRandom() ** 3 * MAX_BACKDATING_MS).toISOString();
    return formatDateLike(field.value, isAbsurd ? pickItem(ABSURD_DATES) : recentDate);
  }
  if (isAbsurd) return pickItem(ABSURD_NUMBERS);
  const initialNumber = Number(initialValue.replace(',', '.'));
  if (!initialNumber || ABSURD_NUMBERS.includes(initialValue))
    return generateNumber(field.label, picker);
  const nearbyNumber = initialNumber * (0.9 + getRandom() / 5);
  return nearbyNumber.toLocaleString('en', { maximumSignificantDigits: 2, useGrouping: false });
}

export function isAbsurdNumber({ kind, value }: Control) {
  return kind === 'number' && value !== '' && ABSURD_NUMBERS.includes(value);
}
