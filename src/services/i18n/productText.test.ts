import { buildAddition, buildFormatter, buildPool } from '../../../test/builders';
import { buildProduct } from '../../../test/chemistry';
import {
  formatAdditionMethod,
  formatAdditionName,
  formatProductLabel,
  formatSecondMeasure,
} from './productText';

const english = buildFormatter();
const french = buildFormatter({ language: 'fr', unitSystem: 'metric' });
const JUG_PRODUCT = {
  ...buildProduct('sodium-hypochlorite'),
  container: { kind: 'jug', size: { amount: 1, unit: 'gal' } },
};

test.each([
  [0.5, '½ jug', '½ bidon'],
  [1, '1 jug', '1 bidon'],
  [1.5, '1½ jugs', '1½ bidon'],
  [2.75, '2¾ jugs', '2¾ bidons'],
])('%d gal is "%s" in English and "%s" in French', (amount, ...expectedTexts) => {
  const texts = [english, french].map((format) =>
    formatSecondMeasure(JUG_PRODUCT, { amount, unit: 'gal' }, buildPool(), format),
  );
  expect(texts).toEqual(expectedTexts);
});

test('a count of bags states the bag size when it is assumed', () => {
  const text = formatSecondMeasure(
    buildProduct('salt'),
    { amount: 80, unit: 'lb' },
    buildPool(),
    english,
  );
  expect(text).toBe('2 bags of 40\u00a0lb');
});

test('a label gives liquid chlorine in its own scale', () => {
  const product = {
    ...buildProduct('sodium-hypochlorite', 15),
    settings: { strengthScale: 'gPerL' },
  };
  expect(formatProductLabel(product, english)).toBe('Liquid chlorine 150\u00a0g/L');
});

test('an addition of a built-in is named in the current language', () => {
  expect(formatAdditionName(buildAddition(), french)).toBe('Acide chlorhydrique');
});

test('an addition of a custom chemical keeps its stored name', () => {
  expect(formatAdditionName({ chemicalId: 'custom', name: 'Acid Magic' }, french)).toBe(
    'Acid Magic',
  );
});

test('a spa is told to use its jets', () => {
  expect(formatAdditionMethod(buildProduct('sodium-bisulfate'), 'spa', english)).toMatch(
    /^With the jets on/,
  );
});
