import type { Page } from '@playwright/test';

import { i18n } from '../../src/services/i18n/translations';
import { DAY_MS, MINUTE_MS } from '../../src/services/logbook/time';
import { buildMaintenanceEvent, buildPool, buildTest, buildUserData, NOW } from '../builders';
import { getButton, getControl, getField, getListRow, getText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { readSharedText, readStoredRecords } from './support/storedData';
import {
  expectOnScreen,
  getTouchCount,
  startTouchCounter,
  touchButtons,
  touchControl,
} from './support/touchCounter';

const EARLIER_VALUES = { fc: 6, ph: 7.5, ta: 80, ch: 300, cya: 40, temperature: 27 };

/** The next dose cannot be logged until the wait has passed. */
async function completeWait(page: Page, logLabel: string) {
  await expectOnScreen(page.getByRole('timer'));
  await expect(getButton(page, logLabel)).toHaveCount(0);
  await page.clock.fastForward('31:00');
}

test('journey: owner', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest(EARLIER_VALUES, { at: NOW - DAY_MS })] }));
  await startTouchCounter(page);

  await touchButtons(page, 'New test', '5', '.', '5', 'Next', '8', 'Save', /^See plan/);
  const amount = getText(page, /^\d+\sfl\soz$/);
  await expectOnScreen(amount);
  await expectOnScreen(getText(page, 'Muriatic acid 31.45%'));
  await expectOnScreen(getText(page, 'Back garden · 10,000 gal'));
  await expectOnScreen(getText(page, i18n.t('doses.safety.acid')));
  const shownAmount = parseInt(await amount.innerText(), 10);
  await touchButtons(page, 'I added this');
  await expectOnScreen(getButton(page, 'Undo'));
  await expect(getButton(page, 'I added this')).toHaveCount(0);

  expect(await getTouchCount(page)).toBe(9);
  const { tests, additions } = await readStoredRecords(page);
  expect(tests.map(({ values }) => values)).toEqual([EARLIER_VALUES, { fc: 5.5, ph: 8 }]);
  expect(additions).toMatchObject([
    { chemicalId: 'hydrochloric-acid', amount: shownAmount, unit: 'floz' },
  ]);
});

test('journey: technician', async ({ page }) => {
  const names = ['Alvarez', 'Brennan', 'Chen', 'Dubois', 'Eastwood'];
  const pools = names.map((name, sortOrder) => buildPool({ id: name, name, sortOrder }));
  const lastVisit = { poolId: 'Eastwood', at: NOW - 7 * DAY_MS };
  const taskIds = ['skim', 'empty-baskets', 'brush', 'vacuum'];
  const items = taskIds.map((itemId) => ({ itemId, name: itemId }));
  const records = {
    pools,
    tests: names.map((poolId) => buildTest(EARLIER_VALUES, { ...lastVisit, poolId })),
    maintenanceEvents: [buildMaintenanceEvent({ ...lastVisit, items })],
  };
  await openApp(page, buildUserData(records));
  await startTouchCounter(page);

  await touchButtons(page, /^Alvarez.*switch pool$/);
  await expect(getListRow(page, 'Eastwood')).toContainText('Tested 7 days ago');
  await touchControl(getListRow(page, 'Eastwood'));
  await touchButtons(page, 'New test', '2', 'Next', '8', 'Next', '9', '0');
  await touchControl(getField(page, 'Stabilizer'));
  await touchButtons(page, '4', '0', 'Save', /^See plan/);
  await expectOnScreen(getText(page, 'Eastwood · 10,000 gal'));
  await touchButtons(page, 'I added this');
  await completeWait(page, 'I added this');
  await touchButtons(page, 'I added this', i18n.t('plan.tasks'));
  await touchButtons(page, 'Same as last time', i18n.t('maintenance.saveAndReport'));
  const report = await readSharedText(page, () => touchButtons(page, 'Send PDF'));

  expect(await getTouchCount(page)).toBe(20);
  expect(report).toMatch(/Eastwood.*Liquid chlorine.*Muriatic acid.*Skim.*Vacuum/s);
  expect(report).not.toContain('Alvarez');
  const { tests, additions, maintenanceEvents } = await readStoredRecords(page);
  expect(tests.at(-1).values).toEqual({ fc: 2, ph: 8, ta: 90, cya: 40 });
  expect(additions).toMatchObject([
    { poolId: 'Eastwood', chemicalId: 'sodium-hypochlorite' },
    { poolId: 'Eastwood', chemicalId: 'hydrochloric-acid' },
  ]);
  expect(additions[1].at - additions[0].at).toBeGreaterThanOrEqual(30 * MINUTE_MS);
  const loggedTaskIds = maintenanceEvents.map((event) => event.items.map(({ itemId }) => itemId));
  expect(loggedTaskIds).toEqual([taskIds, taskIds]);
});

test('journey: spa', async ({ page }) => {
  const t = i18n.getFixedT('fr');
  const spa = buildPool({
    name: 'Spa',
    kind: 'spa',
    liner: 'other',
    sanitizer: 'bromine',
    volumeLitres: 1_200,
    unitSystemAtCreation: 'metric',
  });
  const settings = {
    language: 'fr',
    dateFormat: 'dmy',
    unitSystem: 'metric',
    unitOverrides: { alkalinity: 'frenchDegree' },
  } as const;
  await openApp(page, buildUserData({ pools: [spa] }, settings));
  await startTouchCounter(page);

  await touchButtons(page, t('common.newTest'));
  await touchControl(getControl(page, 'radio', 'Bandelette'));
  await touchButtons(page, '1', '8,2', '8', '50', 'Enregistrer');
  await touchButtons(page, new RegExp(`^${t('dashboard.action.plan')}`));
  const shownAmounts = [];
  for (let doseIndex = 0; doseIndex < 3; doseIndex += 1) {
    if (doseIndex > 0) await completeWait(page, t('plan.log.dose'));
    await expect(getButton(page, t('plan.log.dose'))).toBeEnabled();
    const amount = getText(page, /^[\d,]+\sg$/).first();
    await expectOnScreen(amount);
    shownAmounts.push({
      amount: parseFloat((await amount.innerText()).replace(',', '.')),
      unit: 'g',
    });
    await touchButtons(page, t('plan.log.dose'));
  }
  await expectOnScreen(getButton(page, t('common.undo')));

  expect(await getTouchCount(page)).toBe(11);
  const { tests, additions } = await readStoredRecords(page, t);
  expect(tests.map(({ values }) => values)).toEqual([{ bromine: 1, ph: 8.2, ta: 80, ch: 50 }]);
  expect(additions).toMatchObject(shownAmounts);
  expect(additions.map(({ chemicalId }) => chemicalId)).toEqual([
    'bromine-blend',
    'sodium-bisulfate',
    'calcium-chloride',
  ]);
});
