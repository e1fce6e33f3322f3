import { DAY_MS } from '../../src/services/logbook/time';
import { buildAddition, buildTest, buildUserData, NOW } from '../builders';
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
import { readSharedText } from './support/storedData';

test("the customer's options survive a restart and leave the app in English", async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ ph: 7.5, temperature: 27 })] }));
  await openFromMore(page, 'Service report');
  await getListRow(page, 'Report options').click();
  await getField(page, 'Business name (optional)').fill('Blue Heron Pools');
  for (const name of ['Plain text', 'Français', /^Metric/]) {
    await getControl(page, 'radio', name).click();
  }
  await getButton(page, 'Done').click();
  const sendText = () => getButton(page, 'Send text').click();
  const text = await readSharedText(page, sendText);
  expect(text).toMatch(/^Blue Heron Pools\nRapport d’entretien.*pH 7,5.*27\s°C/s);

  await page.reload();
  await openFromMore(page, 'Service report');
  expect(await readSharedText(page, sendText)).toBe(text);
});

test('an earlier visit or a period can be chosen', async ({ page }) => {
  const tests = [buildTest({ ph: 7.3 }, { at: NOW - DAY_MS }), buildTest({ ph: 7.7 })];
  await openApp(page, buildUserData({ tests }));
  await openFromMore(page, 'Service report');
  await getButton(page, 'Day of the visit, Today').click();
  await getControl(page, 'radio', 'Yesterday').click();
  await expect(getText(page, /^7\.3$/)).toBeVisible();
  await getControl(page, 'tab', 'A period').click();
  await expect(getText(page, '2 tests, from 7.3 to 7.7, mean 7.5')).toBeVisible();
});

test('a price set from the usage list applies to earlier additions', async ({ page }) => {
  await openApp(page, buildUserData({ additions: [buildAddition({ amount: 32, unit: 'floz' })] }));
  await openFromMore(page, 'Chemicals used');
  await getListRow(page, 'Muriatic acid 31.45%').click();
  await getField(page, 'Pack size').fill('1');
  await getField(page, 'Pack price').fill('10');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Cost 2.50')).toBeVisible();
});
