import { DAY_MS } from '../../src/services/logbook/time';
import { buildAddition, buildPool, buildTest, buildUserData, NOW } from '../builders';
import { getButton, getControl, getField, openFromMore } from './support/app';
import { chooseOption, openCalculator } from './support/calculator';
import { describeScreen } from './support/describeScreen';

const JUG = { kind: 'jug', size: { amount: 1, unit: 'gal' } } as const;

const data = buildUserData({
  pools: [buildPool({ products: { 'sodium-hypochlorite': { preferred: true, container: JUG } } })],
  tests: [buildTest({ fc: 1, ph: 8, ta: 120, ch: 300, cya: 90, temperature: 27 })],
  additions: [buildAddition({ at: NOW - 3 * DAY_MS })],
});

describeScreen('calculator-dose', { data, open: (page, t) => openCalculator(page, 'fc', 'up', t) });

describeScreen('calculator-what-if', {
  data,
  async open(page, t) {
    await openFromMore(page, t('more.link.Calculator'));
    await getControl(page, 'tab', t('calculator.mode.whatIf')).click();
    await chooseOption(page, t('products.chemical'), t('products.description.trichlor'));
    await getField(page, t('additions.amount')).fill('1');
  },
});

describeScreen('addition-editor', {
  data,
  async open(page, t) {
    await openCalculator(page, 'ph', 'down', t);
    await getButton(page, t('calculator.logAddition')).click();
    await getButton(page, t('common.save')).waitFor();
  },
});

describeScreen('chemicals', {
  data,
  open: (page, t) => openFromMore(page, t('more.link.Chemicals')),
});

describeScreen('product-editor', {
  data,
  async open(page, t) {
    await openFromMore(page, t('more.link.Chemicals'));
    await page.getByRole('button', { name: t('products.name.sodium-hypochlorite') }).click();
    await getField(page, t('products.strength')).fill('36');
  },
});

describeScreen('custom-chemical-editor', {
  data,
  async open(page, t) {
    await openFromMore(page, t('more.link.Chemicals'));
    await getButton(page, t('chemicals.add')).click();
    await getControl(page, 'radio', t('chemicals.kind.labelRate')).click();
  },
});
