import { i18n } from '../../src/services/i18n/translations';
import { DAY_MS } from '../../src/services/logbook/time';
import { buildPool, buildTest, buildUserData, NOW } from '../builders';
import { buildSeasonLog } from '../seasonLog';
import { BALANCED_VALUES } from '../waterScenario';
import {
  getButton,
  getControl,
  getField,
  getListRow,
  getText,
  openApp,
  openFromMore,
} from './support/app';
import { expect, test } from './support/fixtures';
import { openPoolSwitcher, switchPool } from './support/poolSwitcher';
import { enterTest } from './support/testEditor';

const BROMINE_SPA = buildPool({
  id: 'spa',
  name: 'Hot tub',
  kind: 'spa',
  sanitizer: 'bromine',
  volumeLitres: 1_200,
  sortOrder: 1,
});

test('check 1: onboarding leads through the pool editor to an empty dashboard', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Create your first pool').click();
  await getField(page, 'Name').fill('Home');
  await getField(page, 'Volume').fill('10000');
  await getButton(page, 'Save').click();
  await expect(getControl(page, 'heading', 'No tests yet')).toBeVisible();
});

test('check 2: with five pools, Add is disabled with a note', async ({ page }) => {
  const pools = [0, 1, 2, 3, 4].map((index) =>
    buildPool({ id: `pool-${index}`, name: `Pool ${index}`, sortOrder: index }),
  );
  await openApp(page, buildUserData({ pools }));
  await openPoolSwitcher(page);
  await expect(getButton(page, 'Add a pool or spa')).toBeDisabled();
  await expect(getText(page, 'up to 5 pools and spas')).toBeVisible();
});

test('check 6: pH 7.5, TA 80, CH 300, CYA 40 and 80 °F give LSI −0.1, in range', async ({
  page,
}) => {
  await openApp(page, buildUserData());
  await enterTest(page, { ph: 7.5, ta: 80, ch: 300, cya: 40, temperature: 80 });
  await expect(
    getControl(page, 'img', 'Langelier index (LSI) −0.1, balanced, target −0.3 to 0.3'),
  ).toContainText('−0.1');
});

test('check 12: Spanish and metric give Spanish labels and litres', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ fc: 2, ph: 8 })] }));
  await openFromMore(page, 'Settings');
  await getControl(page, 'radio', 'Metric (L, °C)').click();
  await getControl(page, 'radio', 'Español').click();
  await getButton(page, i18n.getFixedT('es')('common.back')).click();
  await getControl(page, 'tab', 'Agua').click();
  await expect(getControl(page, 'heading', 'Cloro bajo, pH alto')).toBeVisible();
  await expect(getButton(page, /^Back garden/)).toContainText('37 854 L');
});

test('switching to a bromine spa shows nothing of chlorine or stabilizer', async ({ page }) => {
  const spaValues = { bromine: 3.5, ph: 7.5, ta: 100, ch: 175, cya: 120, temperature: 37 };
  const tests = [buildTest(BALANCED_VALUES), buildTest(spaValues, { poolId: 'spa' })];
  await openApp(page, buildUserData({ pools: [buildPool(), BROMINE_SPA], tests }));
  await switchPool(page, 'Hot tub');
  await expect(getControl(page, 'heading', 'Bromine is low')).toBeVisible();
  await expect(getText(page, 'Bromine and its range')).toBeVisible();
  await expect(getText(page, /chlorine|stabilizer/i)).toHaveCount(0);
});

test('a new surface moves the recommended targets and keeps an edited one', async ({ page }) => {
  await openApp(page, buildUserData());
  await openFromMore(page, 'Targets');
  await getListRow(page, 'pH').click();
  await getField(page, 'Minimum').fill('7,1');
  await getButton(page, 'Save').click();
  await getListRow(page, 'Recommended targets').click();
  await getControl(page, 'radio', 'Vinyl').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Calcium, target 50 to 500 ppm')).toBeVisible();
  await expect(getButton(page, 'pH, target 7.1 to 7.8')).toBeVisible();
});

test('a dose logged from a scrolled dashboard brings the swim warning into view', async ({
  page,
}) => {
  await openApp(page, buildUserData({ tests: [buildTest({ ...BALANCED_VALUES, ch: 150 })] }));
  await getButton(page, /^Temperature/).scrollIntoViewIfNeeded();
  await getButton(page, /^Calcium/).click();
  await getButton(page, 'Log this addition').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Do not swim')).toBeInViewport();
});

test('a stale reading opens the test form on its own row', async ({ page }) => {
  const tests = [buildTest(BALANCED_VALUES, { at: NOW - 90 * DAY_MS })];
  await openApp(page, buildUserData({ tests }));
  await getButton(page, /^Stabilizer/).click();
  await expect(getField(page, 'Stabilizer')).toBeFocused();
});

test('the forecast does not repeat a measured low chlorine', async ({ page }) => {
  const log = buildSeasonLog(20);
  await openApp(page, buildUserData({ ...log, tests: [...log.tests, buildTest({ fc: 1.5 })] }));
  await getControl(page, 'heading', /^Chlorine is low/).waitFor();
  await expect(getText(page, 'probably low')).toHaveCount(0);
});

test('an unlikely fill water value requires confirmation', async ({ page }) => {
  await openApp(page, buildUserData());
  await openFromMore(page, 'Targets');
  await getListRow(page, 'Fill water').click();
  await getField(page, 'Alkalinity').fill('800');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Did you mean 80 ppm?');
});

test('the readings in the initial viewport are not deferred', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest(BALANCED_VALUES)] }));
  const firstDeferredRow = page.getByTestId('deferred-sections').getByRole('button').first();
  await firstDeferredRow.waitFor();

  await expect(firstDeferredRow).not.toBeInViewport({ ratio: 0.2 });
});
