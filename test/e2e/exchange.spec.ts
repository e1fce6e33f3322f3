import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { DAY_MS } from '../../src/services/logbook/time';
import { buildTest, buildUserData, NOW } from '../builders';
import { getButton, getControl, getText, openApp, openFromMore } from './support/app';
import { createCsvFile, pickImportFile } from './support/exchange';
import { expect, test } from './support/fixtures';
import { readSharedText } from './support/storedData';

async function exportCsvRows(page: Page) {
  await openFromMore(page, 'Export');
  const text = await readSharedText(page, () => getButton(page, 'Share file').click());
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('check 10: exporting CSV shares a file that lists every test row', async ({ page }) => {
  const tests = [
    buildTest({ ph: 7.2 }, { at: NOW - 365 * DAY_MS }),
    buildTest({ ph: 7.4, fc: 3 }, { at: NOW - DAY_MS }),
    buildTest({ ph: 7.6 }),
  ];
  await openApp(page, buildUserData({ tests }));

  expect(await exportCsvRows(page)).toMatchObject([
    { Date: '2025-07-15 12:00:00', pH: '7.2' },
    { Date: '2026-07-14 12:00:00', pH: '7.4', 'Free chlorine (ppm)': '3' },
    { Date: '2026-07-15 12:00:00', pH: '7.6' },
  ]);
  await expect(getText(page, 'File shared')).toBeVisible();
});

test('an import is previewed, shown in History, and reverted by one undo', async ({ page }) => {
  await openApp(page, buildUserData());
  await page.clock.setSystemTime(NOW + 7 * DAY_MS);
  await pickImportFile(page, 'test/fixtures/logs/poolmath.csv');
  await expect(getControl(page, 'heading', '2 tests')).toBeVisible();
  await expect(getText(page, 'Temperature, °F')).toBeVisible();

  await getButton(page, 'Import').click();
  await getButton(page, 'See history').click();
  await expect(getText(page, 'after the party, a bit dull')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getText(page, 'No records yet')).toBeVisible();
});

test('an import follows the answered date order and a changed unit', async ({ page }) => {
  await openApp(page, buildUserData());
  await pickImportFile(page, createCsvFile(['Date,TA', '03/04/2026,8']));
  await expect(getButton(page, 'Import')).toBeDisabled();

  await getControl(page, 'radio', 'Day first').click();
  await getButton(page, /^TA/).click();
  await getControl(page, 'radio', '°f').click();
  await getButton(page, 'Import').click();
  await getButton(page, 'See history').click();

  expect(await exportCsvRows(page)).toMatchObject([
    { Date: '2026-04-03 12:00:00', 'Alkalinity (ppm)': '80' },
  ]);
});
