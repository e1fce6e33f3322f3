import type { Page } from '@playwright/test';

import { buildTest, buildUserData } from '../builders';
import { NEGLECTED_VALUES } from '../planScenario';
import { BALANCED_VALUES } from '../waterScenario';
import { getButton, getControl, getField, getText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { logDoseAndWait, openPlan } from './support/plan';
import { enterTest, saveReadings } from './support/testEditor';

function getStepTitles(page: Page) {
  return page.getByRole('heading', { name: /^Step \d/ });
}

async function openTestedPlan(page: Page, values: object) {
  await openApp(page, buildUserData({ tests: [buildTest({ ...BALANCED_VALUES, ...values })] }));
  await openPlan(page);
}

test("a neglected pool goes through today's steps and a retest", async ({ page }) => {
  await openApp(page, buildUserData());
  await enterTest(page, NEGLECTED_VALUES);
  await openPlan(page);
  await expect(getText(page, /^38\sfl\soz$/)).toBeInViewport();

  for (const title of [
    'Step 1 · Raise free chlorine',
    'Step 2 · Lower pH',
    'Step 3 · Raise stabilizer',
    'Step 4 · Raise calcium',
  ]) {
    await expect(getStepTitles(page).first()).toHaveText(title);
    await expect(getStepTitles(page).first()).toBeInViewport();
    await logDoseAndWait(page);
  }
  await expect(getStepTitles(page)).toHaveCount(0);

  await page.clock.fastForward('24:00:00');
  await getButton(page, 'Test now').click();
  await saveReadings(page, { fc: 3, ph: 7.6, ta: 170, ch: 200, cya: 20 });
  // The stabilizer is still dissolving, so its low reading gets no second dose.
  await expect(getStepTitles(page)).toHaveText([
    'Step 1 · Raise calcium',
    'Step 2 · Lower alkalinity',
  ]);
});

test('acid cannot be logged until 30 minutes after chlorine', async ({ page }) => {
  await openTestedPlan(page, { fc: 2, ph: 8 });
  await getButton(page, 'I added this').click();
  await expect(page.getByRole('timer')).toContainText('30 minutes');
  await page.clock.fastForward('20:10');
  await expect(page.getByRole('timer')).toContainText('10 minutes');
  await expect(getButton(page, 'I added this')).toHaveCount(0);
});

test('a double tap logs one step, so one Undo reverts it', async ({ page }) => {
  await openTestedPlan(page, { fc: 0, ph: 6.8, ta: 180 });
  await getButton(page, 'I started aerating').dblclick({ delay: 100 });
  await expect(getButton(page, 'I added this')).toBeEnabled();
  await getButton(page, 'Undo').click();
  await expect(getStepTitles(page)).toHaveText(['Step 1 · Aerate', 'Step 2 · Raise free chlorine']);
});

test('a skipped step can be put back', async ({ page }) => {
  await openTestedPlan(page, { fc: 2, ph: 8 });
  await getButton(page, /^Skip, Step 1/).click();
  await expect(getStepTitles(page)).toHaveText(['Step 1 · Lower pH']);
  await getButton(page, /Put back$/).click();
  await expect(getStepTitles(page)).toHaveCount(2);
});

test('a changed product and amount are the ones logged', async ({ page }) => {
  await openTestedPlan(page, { ph: 8 });
  await getButton(page, /change chemical$/).click();
  await getControl(page, 'radio', /^Dry acid/).click();
  await getButton(page, /^Change amount/).click();
  await getField(page, 'Dry acid 95%').fill('12');
  await getButton(page, 'Use this amount').click();
  await expect(getText(page, /^12\soz$/)).toBeVisible();
  await getButton(page, 'I added this').click();
  await expect(page.getByRole('status')).toContainText(/Dry acid/);
  await expect(page.getByRole('status')).toContainText(/12\soz/);
});
