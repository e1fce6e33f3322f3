import { buildFormatter, US_LOCALE } from '../../../test/builders';
import { createTimestamp, DAY_MS } from '../logbook/time';

const english = buildFormatter();
const french = buildFormatter({
  language: 'fr',
  unitSystem: 'metric',
  dateFormat: 'dmy',
  unitOverrides: { salt: 'gPerL', alkalinity: 'frenchDegree' },
});

function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

test.each([
  ['ph', 8, '8.0', '8,0'],
  ['fc', 3.75, '3.75 ppm', '3,75 ppm'],
  ['salt', 4_500, '4,500 ppm', '4,5 g/L'],
  ['ta', 85, '85 ppm', '8,5 °f'],
  ['temperature', 38, '100.4 °F', '38 °C'],
  ['temperature', 80 / 3, '80 °F', '26,7 °C'],
  ['phosphate', 0.61, '610 ppb', '610 ppb'],
  ['lsi', -0.06, '−0.1', '−0,1'],
  ['lsi', -0.04, '0.0', '0,0'],
  ['csi', 0.125, '+0.13', '+0,13'],
])('formats %s %d as "%s" and "%s"', (parameter, value, expectedEnglish, expectedFrench) => {
  const texts = [english, french].map((format) =>
    normalizeSpaces(format.formatReadingWithUnit(parameter, value)),
  );
  expect(texts).toEqual([expectedEnglish, expectedFrench]);
});

test.each([
  ['gal', '10,000 gal'],
  ['impGal', '8,327 imp gal'],
  ['L', '37,854 L'],
  ['m3', '37.85 m³'],
])('formats a volume in %s', (volume, expected) => {
  expect(
    normalizeSpaces(buildFormatter({ unitOverrides: { volume } }).formatVolume(37_854.11784)),
  ).toBe(expected);
});

test('Spanish on a Mexican device uses a decimal point', () => {
  const locale = { ...US_LOCALE, languageCodes: ['es'], regionCode: 'MX' };
  expect(buildFormatter({ language: 'es' }, locale).formatNumber(7.5)).toBe('7.5');
});

test('a timestamp is shown at its recorded UTC offset', () => {
  const eveningInLosAngeles = { at: Date.UTC(2026, 6, 16, 3, 30), utcOffsetMinutes: -420 };
  expect(french.formatDayAndTime(eveningInLosAngeles, Date.UTC(2027, 0))).toBe('15/07/2026, 20:30');
});

test.each([
  [0, 'today'],
  [1, 'yesterday'],
  [20, '20 days ago'],
  [200, '6 months ago'],
  [1_200, '3 years ago'],
])('an age of %d days is "%s"', (dayCount, expected) => {
  const localNoon = new Date(2026, 6, 15, 12).getTime();
  expect(english.formatAge(createTimestamp(localNoon - dayCount * DAY_MS), localNoon)).toBe(
    expected,
  );
});

test.each([
  [30, '30 minutes'],
  [60, '1 hour'],
  [1_440, '24 hours'],
  [10_080, '7 days'],
])('a duration of %d minutes is "%s"', (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, 'el 15/07/2026 a las 00:30'],
  [1, 'el 15/07/2026 a la 01:30'],
  [13, 'el 15/07/2026 a las 13:30'],
])('the Spanish article agrees with hour %i', (hour, expected) => {
  const spanish = buildFormatter({ language: 'es', dateFormat: 'dmy' });
  const timestamp = { at: Date.UTC(2026, 6, 15, hour, 30), utcOffsetMinutes: 0 };
  expect(spanish.formatTimePhrase(timestamp, timestamp.at + 7 * DAY_MS)).toBe(expected);
});
