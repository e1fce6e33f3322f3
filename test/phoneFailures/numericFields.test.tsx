import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../src/services/i18n/translations';
import { buildPool, buildTest, buildUserData, US_LOCALE } from '../builders';
import { openRoute } from '../openRoute';
import { fillField, launchApp, pressButton, pressControl } from '../renderApp';
import { createTestPlatform, readStoredData } from '../testPlatform';
import { BALANCED_VALUES } from '../waterScenario';

// Each platform types the mark that its language does not use. The iOS decimal pad has only the
// region's mark, and some Android keyboards have only the point.
const { language, typedMark } = Platform.select({
  ios: { language: 'en', typedMark: ',' },
  android: { language: 'fr', typedMark: '.' },
});
const t = i18n.getFixedT(language);

async function openScreen(name, params = {}, poolOverrides = {}) {
  const data = buildUserData(
    { pools: [buildPool(poolOverrides)], tests: [buildTest({ ...BALANCED_VALUES, fc: 2 })] },
    { language, unitSystem: 'metric', unitOverrides: { volume: 'm3', salt: 'gPerL' } },
  );
  const locale = { ...US_LOCALE, regionCode: 'FR', decimalSeparator: ',' };
  const platform = await createTestPlatform(data, locale);
  await launchApp(platform);
  await openRoute(name, { poolId: 'pool-1', ...params });
  return platform;
}

/** Takes one value for each numeric field on the screen, so that a new field cannot be missed. */
async function fillNumericFields(...values: number[]) {
  const fields = screen
    .getAllByLabelText(/./)
    .filter(({ props }) => props.inputMode === 'decimal' || props.keyboardType === 'decimal-pad');
  expect(fields.map(({ props }) => props['aria-label'])).toHaveLength(values.length);
  for (const [index, field] of fields.entries()) {
    await act(async () =>
      fireEvent.changeText(field, String(values[index]).replace('.', typedMark)),
    );
  }
}

async function saveForm(platform, label = t('common.save')) {
  await pressButton(label);
  await screen.findByRole('tab', { name: t('common.tabs.More') });
  return (await readStoredData(platform)).records;
}

describe(`with "${typedMark}" typed in ${language}`, () => {
  test('a test stores its readings', async () => {
    const platform = await openScreen('TestEditor', { parameters: ['fc', 'ph', 'salt'] });
    await fillNumericFields(2.5, 7.8, 3.2);
    expect((await saveForm(platform)).tests).toContainEqual(
      expect.objectContaining({ values: { fc: 2.5, ph: 7.8, salt: 3_200 } }),
    );
  });

  test('a pool stores its volume and salt range', async () => {
    const platform = await openScreen('PoolEditor', {}, { sanitizer: 'salt' });
    await fillNumericFields(42.5, 3.5, 4.5);
    expect((await saveForm(platform)).pools).toMatchObject([
      { volumeLitres: 42_500, saltRange: { min: 3_500, max: 4_500 } },
    ]);
  });

  test('8.5 × 4.5 m with depths of 1.5 and 2.5 m is 76,500 L', async () => {
    const platform = await openScreen('VolumeCalculator');
    await fillNumericFields(8.5, 4.5, 1.5, 2.5);
    await pressButton(t('volume.use'));
    expect((await saveForm(platform)).pools).toMatchObject([{ volumeLitres: 76_500 }]);
  });

  test('FC 1.5 to 4.5 in 20,000 L takes 480 mL of 12.5% bleach', async () => {
    const params = { parameter: 'fc', direction: 'up' };
    const platform = await openScreen('Calculator', params, { volumeLitres: 20_000 });
    await fillNumericFields(1.5, 4.5, 12.5, 7.5, 80.5, 300.5, 27.5, 40.5, 0.5, 1.5);
    await pressButton(t('calculator.logAddition'));
    expect((await saveForm(platform)).additions).toMatchObject([{ amount: 480, unit: 'ml' }]);
  });

  test('an addition stores its strength and amount', async () => {
    const prefill = { chemicalId: 'sodium-hypochlorite' };
    const platform = await openScreen('AdditionEditor', { prefill });
    await fillNumericFields(12.5, 1.5);
    expect((await saveForm(platform)).additions).toMatchObject([
      { strengthPct: 12.5, amount: 1.5 },
    ]);
  });

  test('a water replacement stores its share', async () => {
    const prefill = { itemIds: ['replace-water'] };
    const platform = await openScreen('MaintenanceEditor', { prefill });
    await fillNumericFields(12.5);
    expect((await saveForm(platform)).maintenanceEvents).toMatchObject([{ replacedPct: 12.5 }]);
  });

  test('a target stores its bounds', async () => {
    const platform = await openScreen('TargetEditor', { parameter: 'ph' });
    await fillNumericFields(7.1, 7.3, 7.7);
    const [{ targetOverrides }] = (await saveForm(platform)).pools;
    expect(targetOverrides.ph.range).toEqual({ min: 7.1, ideal: 7.3, max: 7.7 });
  });

  test('fill water stores its readings', async () => {
    const platform = await openScreen('FillWater');
    await fillNumericFields(7.9, 90.5, 120.5, 0.5, 600.5, 62.5, 0.2, 4.5);
    const [{ fillWater }] = (await saveForm(platform)).pools;
    // prettier-ignore
    expect(fillWater).toEqual({
      ph: 7.9, ta: 90.5, ch: 120.5, salt: 500, tds: 600.5, phosphate: 0.0625, copper: 0.2, nitrate: 4.5,
    });
  });

  test('a product stores its strength, container and price', async () => {
    const platform = await openScreen('ProductEditor', { chemicalId: 'sodium-hypochlorite' });
    await pressControl('radio', t('additions.containerUnit.jug'));
    await fillNumericFields(12.5, 2.5, 7.5, 19.99);
    expect((await saveForm(platform)).pools[0].products['sodium-hypochlorite']).toMatchObject({
      strengthPct: 12.5,
      container: { size: { amount: 2.5 } },
      pack: { size: { amount: 7.5 }, price: 19.99 },
    });
  });

  test('a custom chemical stores its label rate', async () => {
    const platform = await openScreen('CustomChemicalEditor');
    await fillField(t('chemicals.name'), 'TA Plus');
    await pressControl('radio', t('chemicals.kind.labelRate'));
    await fillNumericFields(100.5, 6.5, 10.5, 99.5);
    expect((await saveForm(platform)).chemicals).toMatchObject([
      { labelRate: { amount: 100.5, change: 6.5, volumeLitres: 10_500 }, strengthPct: 99.5 },
    ]);
  });

  test('a salt cell stores its settings', async () => {
    const saltCell = { modelId: null, ratedGramsPerHour: 20, pumpHours: 8, outputPct: 50 };
    const platform = await openScreen('SaltCell', {}, { sanitizer: 'salt', saltCell });
    await fillNumericFields(22.5, 10.5, 62.5, 0.5);
    expect((await saveForm(platform, t('saltCell.keep'))).pools).toMatchObject([
      { saltCell: { ratedGramsPerHour: 22.5, pumpHours: 10.5, outputPct: 62.5 } },
    ]);
  });

  test('a spa shows its bathers a day', async () => {
    await openScreen('Reminders', {}, { kind: 'spa', volumeLitres: 1_500 });
    await pressButton(new RegExp(t('reminders.waterChange.bathers')));
    await fillNumericFields(1.5);
    await pressButton(t('common.save'));
    expect(await screen.findByText(/^1[.,]5$/)).toBeOnTheScreen();
  });

  test('a plan shows a changed amount', async () => {
    await openScreen('Plan');
    await pressButton(new RegExp(t('plan.changeAmount')));
    await fillNumericFields(1.3);
    await pressButton(t('plan.amount.apply'));
    expect(await screen.findByText(/^1[.,]3\sL$/)).toBeOnTheScreen();
  });
});
