import type { Page } from '@playwright/test';

import { i18n } from '../../src/services/i18n/translations';
import { DAY_MS, HOUR_MS } from '../../src/services/logbook/time';
import { buildMaintenanceEvent, buildPool, buildTest, buildUserData, NOW } from '../builders';
import {
  ENGLISH,
  getButton,
  getControl,
  getField,
  getText,
  openApp,
  openFromMore,
} from './support/app';
import { expect, test } from './support/fixtures';
import { openHistory } from './support/logbook';
import { switchPool } from './support/poolSwitcher';
import { enterTest, fillReadings, openNewTest, pressKeys } from './support/testEditor';

const FULLY_VISIBLE = { ratio: 1 };

/** A row's accessible name starts with its time. */
function getHistoryRow(page: Page) {
  return getButton(page, /^\d+:\d\d/).first();
}

async function expectNewestTest(page: Page, readings: RegExp, t = ENGLISH) {
  await openHistory(page, 'tests', t);
  await expect(getHistoryRow(page)).toHaveAccessibleName(readings);
}

test('four readings take eleven touches and no scrolling', async ({ page }) => {
  await openApp(page, buildUserData());
  await openNewTest(page);
  await pressKeys(page, '2', 'Next', '8', 'Next', '9', '0');
  await expect(getField(page, 'Stabilizer')).toBeInViewport(FULLY_VISIBLE);
  await getField(page, 'Stabilizer').click();
  await pressKeys(page, '4', '0', 'Save');
  await expectNewestTest(page, /chlorine 2\.0.*pH 8\.0.*Alkalinity 90.*Stabilizer 40/);
});

test('a French spa is tested with one touch a pad, and remembers the method', async ({ page }) => {
  const french = i18n.getFixedT('fr');
  const pools = [buildPool({ kind: 'spa', sanitizer: 'bromine', volumeLitres: 1_200 })];
  const unitOverrides = { alkalinity: 'frenchDegree' } as const;
  await openApp(page, buildUserData({ pools }, { language: 'fr', unitOverrides }));
  await openNewTest(page, french);
  await getControl(page, 'radio', 'Bandelette').click();
  await pressKeys(page, '2', '7,8', '4', '100', 'Enregistrer');
  await expectNewestTest(page, /Brome 2,0.*pH 7,8.*4,0\s°f.*100\sppm/, french);
  await openNewTest(page, french);
  await expect(getControl(page, 'radio', 'Bandelette')).toBeChecked();
});

test('a small phone keeps the active row above the keypad', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, buildUserData());
  await openNewTest(page);
  for (const name of ['pH', 'Alkalinity', 'Calcium', 'Stabilizer']) {
    await pressKeys(page, 'Next');
    await expect(page.getByRole('img', { name: `${name}, target` })).toBeInViewport(FULLY_VISIBLE);
  }
});

test('typos are corrected or confirmed before the test is saved', async ({ page }) => {
  await openApp(page, buildUserData());
  await openNewTest(page);
  await fillReadings(page, { ph: 75, cya: 300, salt: 3.2 });
  await pressKeys(page, 'Save');
  await getButton(page, 'Use 7.5').click();
  await pressKeys(page, 'Save');
  await getButton(page, 'Keep 300 ppm').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Use 3,200 ppm' }).click();
  await expectNewestTest(page, /pH 7\.5.*Stabilizer 300.*Salt 3,200/);
});

test('a test started on another tab ends on the Water tab', async ({ page }) => {
  await openApp(page, buildUserData());
  await openHistory(page, 'tests');
  await enterTest(page, { orp: 700 });
  await expect(getControl(page, 'tab', 'Water')).toHaveAttribute('aria-selected', 'true');
});

test('a stored test can be redated and moved to another pool', async ({ page }) => {
  const pools = [buildPool(), buildPool({ id: 'pool-2', name: 'Annex', sortOrder: 1 })];
  await openApp(page, buildUserData({ pools, tests: [buildTest({ ph: 7.4 })] }));
  await openHistory(page, 'tests');
  await getHistoryRow(page).click();
  await getButton(page, /^Date and time/).click();
  await page.getByRole('dialog').locator('input').fill('2026-07-14T08:30');
  await getButton(page, 'Done').click();
  await getButton(page, /^Pool or spa/).click();
  await getControl(page, 'radio', /Annex/).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'No records yet')).toBeVisible();
  await switchPool(page, 'Annex');
  await expectNewestTest(page, /^8:30.*pH 7\.4/);
});

test('a test deleted in its editor can be restored', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ ph: 7.4 })] }));
  await openHistory(page, 'tests');
  await getHistoryRow(page).click();
  await getButton(page, 'Delete this test').click();
  await expect(getText(page, 'No records yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getHistoryRow(page)).toHaveAccessibleName(/pH 7\.4/);
});

test('"Same as last time" repeats the tasks but not the water replacement', async ({ page }) => {
  const items = ['skim', 'brush', 'replace-water'].map((itemId) => ({ itemId, name: itemId }));
  const lastEvent = buildMaintenanceEvent({ at: NOW - DAY_MS, items, replacedPct: 25 });
  await openApp(page, buildUserData({ maintenanceEvents: [lastEvent] }));
  await getButton(page, 'Maintenance').click();
  await getButton(page, 'Same as last time').click();
  await getButton(page, 'Save').click();
  await openHistory(page, 'maintenanceEvents');
  await expect(getHistoryRow(page)).toHaveAccessibleName(/\. Skim, Brush$/);
});

test('an entry keeps its custom task after the task is renamed and deleted', async ({ page }) => {
  await openApp(page, buildUserData());
  await getButton(page, 'Maintenance').click();
  await getButton(page, 'Add a task').click();
  await getField(page, 'Name').fill('Oil the gate');
  await getField(page, 'Name').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Save').click();

  await openFromMore(page, 'Maintenance tasks');
  await getButton(page, 'Oil the gate').click();
  await getField(page, 'Name').fill('Oil the hinges');
  await getButton(page, 'Save').click();
  await getButton(page, 'Oil the hinges').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'None yet')).toBeVisible();

  await getButton(page, 'Back').click();
  await openHistory(page, 'maintenanceEvents');
  await expect(getHistoryRow(page)).toHaveAccessibleName(/Oil the gate$/);
});

test('fast typing after Enter keeps every digit', async ({ page }) => {
  await openApp(page, buildUserData());
  await openNewTest(page);
  await getField(page, 'pH').click();
  await page.clock.pauseAt(NOW + HOUR_MS);
  await page.keyboard.press('Enter');
  await page.keyboard.type('12');
  await page.clock.runFor(100);
  await page.keyboard.type('0');
  await expect(getField(page, 'Alkalinity')).toHaveValue('120');
});

test('a move to another pool can be undone', async ({ page }) => {
  const pools = [buildPool(), buildPool({ id: 'pool-2', name: 'Annex', sortOrder: 1 })];
  await openApp(page, buildUserData({ pools, tests: [buildTest({ ph: 7.4 })] }));
  await openHistory(page, 'tests');
  await getHistoryRow(page).click();
  await getButton(page, /^Pool or spa/).click();
  await getControl(page, 'radio', /Annex/).click();
  await getButton(page, 'Save').click();
  await getText(page, 'Moved to Annex').waitFor();
  await getButton(page, 'Undo').click();
  await expect(getHistoryRow(page)).toHaveAccessibleName(/pH 7\.4/);
});
