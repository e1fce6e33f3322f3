import type { Page } from '@playwright/test';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/services/logbook/time';
import { buildPool, buildTest, buildUserData, NOW } from '../builders';
import { getButton, getControl, getField, getText, openApp, openFromMore } from './support/app';
import { expect, test } from './support/fixtures';
import { saveReadings } from './support/testEditor';

async function enterReadings(page: Page, readings: Parameters<typeof saveReadings>[1]) {
  await getButton(page, 'Enter test').click();
  await saveReadings(page, readings);
}

async function expectStep(page: Page, title: string | RegExp) {
  await expect(getControl(page, 'heading', title)).toBeVisible();
}

async function verifyAndLogDose(page: Page, title: string, amount: RegExp) {
  await expectStep(page, title);
  await expect(getText(page, amount)).toBeVisible();
  await getButton(page, 'I added this').click();
}

// In 10,000 gal, 1 gal of 10% liquid adds 10 ppm of FC, and 13 oz of stabilizer adds 10 of CYA.
test('a green pool goes through a whole clean-up', async ({ page }) => {
  await openApp(page, buildUserData());
  await openFromMore(page, 'Algae clean-up');
  await getButton(page, 'Start clean-up').click();

  await test.step('preparation', async () => {
    await enterReadings(page, { fc: 0, ph: 8, ta: 80, cya: 20 });
    await verifyAndLogDose(page, 'Raise stabilizer', /^13\soz$/);
    await expectStep(page, /^Next step today/);
    await page.clock.fastForward(21 * MINUTE_MS);
    await verifyAndLogDose(page, 'Lower pH', /^\d+\sfl\soz$/);
    await expectStep(page, /^Next step today/);
    await page.clock.fastForward(31 * MINUTE_MS);
  });

  await test.step('rounds', async () => {
    await verifyAndLogDose(page, 'Raise free chlorine', /^1\.2\sgal$/);
    await expectStep(page, /^Next step today/);
    await page.clock.fastForward(3 * HOUR_MS);
    await expectStep(page, 'Test free chlorine');
    await enterReadings(page, { fc: 5 });
    await verifyAndLogDose(page, 'Raise free chlorine', /^90\sfl\soz$/);
    await expectStep(page, /^Next step today/);
  });

  await test.step('overnight test, after a relaunch', async () => {
    await page.clock.fastForward(5 * HOUR_MS);
    await page.reload();
    await getButton(page, /^Algae clean-up, day 1/).click();
    await getControl(page, 'checkbox', /^The water is clear/).click();
    await expectStep(page, 'Test free chlorine and combined chlorine');
    await enterReadings(page, { fc: 10 });
    await expectStep(page, 'Add nothing until morning');
    await page.clock.fastForward(10 * HOUR_MS);
    await enterReadings(page, { fc: 9.5, cc: 0.5 });
    await expectStep(page, 'The algae is gone');
  });

  await test.step('mustard day', async () => {
    await getButton(page, 'Add a mustard day').click();
    await verifyAndLogDose(page, 'Raise free chlorine', /^100\sfl\soz$/);
    await expectStep(page, /^Next step today/);
    await page.clock.fastForward(DAY_MS + MINUTE_MS);
  });

  await getButton(page, 'Finish clean-up').click();
  await expect(getText(page, 'Clean-up ended')).toBeVisible();
  await expect(getButton(page, /^Algae clean-up, day/)).toBeHidden();
});

test('stopping a clean-up early can be undone', async ({ page }) => {
  await openApp(
    page,
    buildUserData({
      pools: [buildPool({ cleanup: { startedAt: NOW, level: 'slam' } })],
      tests: [buildTest({ fc: 0 })],
    }),
  );
  await getButton(page, /^Algae clean-up, day 1/).click();
  await getButton(page, 'Stop the clean-up').click();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Algae clean-up, day 1/)).toBeVisible();
});

test('the advised salt cell setting is stored', async ({ page }) => {
  await openApp(page, buildUserData({ pools: [buildPool({ sanitizer: 'salt' })] }));
  await openFromMore(page, 'Salt cell');
  await getButton(page, /^Model/).click();
  await getControl(page, 'radio', /^Pentair IC40/).click();
  await getField(page, 'Pump time').fill('12');
  await getField(page, 'Setting now').fill('20');
  await getField(page, 'Chlorine used a day').fill('2,5');
  await getButton(page, 'I set it to 30%').click();
  await getButton(page, 'Salt cell').click();

  await expect(getField(page, 'Setting now')).toHaveValue('30');
});

test('a scheduled task is announced at the chosen time, and shown once it is due', async ({
  page,
}) => {
  await openApp(page, buildUserData());
  await openFromMore(page, 'Reminders');
  await getButton(page, 'Schedule a task').click();
  await getControl(page, 'radio', /^Brush/).click();
  await getButton(page, /^Brush/).click();
  await getField(page, 'Days between').fill('3');
  await getButton(page, 'Save').click();
  await getControl(page, 'switch', 'When maintenance is due').click();
  await getButton(page, /^Time of day/).click();
  await page.getByRole('dialog').locator('input').fill('08:30');
  await getButton(page, 'Done').click();
  await expect
    .poll(() => page.evaluate('window.limpidNotifications'))
    .toMatchObject([{ body: 'Due: Brush', trigger: { at: Date.UTC(2026, 6, 18, 8, 30) } }]);

  await page.clock.fastForward(3 * DAY_MS);
  await page.reload();
  await expect(getButton(page, 'Brush Due today')).toBeVisible();
});
