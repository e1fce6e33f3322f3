import type { Page } from '@playwright/test';

import { buildBackupText, buildLogbook } from '../backup';
import { buildAddition, buildMaintenanceEvent, buildPool, buildUserData } from '../builders';
import { getButton, getControl, getText, openApp, openFromMore } from './support/app';
import {
  chooseBackupFile,
  createBackup,
  deleteAppData,
  openRestore,
  relaunchWithoutDatabase,
} from './support/backup';
import { expect, test } from './support/fixtures';
import { readSharedText } from './support/storedData';

const DATA = buildUserData(
  {
    pools: [buildPool(), buildPool({ id: 'spa', name: 'Deck spa', kind: 'spa', sortOrder: 1 })],
    tests: buildLogbook(3).records.tests,
    additions: [buildAddition()],
    maintenanceEvents: [buildMaintenanceEvent({ poolId: 'spa' })],
  },
  { unitSystem: 'metric', dateFormat: 'ymd' },
);

async function downloadBackup(page: Page) {
  await openFromMore(page, 'Backup');
  return JSON.parse(
    await readSharedText(page, () => getButton(page, /^Send a backup file/).click()),
  );
}

test('check 11: backup, delete app data, restore: profiles, history and settings return', async ({
  page,
}) => {
  await openApp(page, DATA);
  await createBackup(page);

  await deleteAppData(page);
  await page.goto('/');
  await expect(getButton(page, 'Create your first pool')).toBeVisible();

  await getButton(page, 'Restore a backup').click();
  await getButton(page, /5 records/).click();
  await expect(getText(page, 'Deck spa')).toBeVisible();
  await getButton(page, 'Restore this backup').click();
  await expect(getButton(page, /^Back garden.*switch pool/)).toBeVisible();

  await page.reload();
  await expect(getText(page, /37,854\sL/)).toBeVisible();
  expect(await downloadBackup(page)).toMatchObject({ ...DATA.records, settings: DATA.settings });
});

test('a restore from a file can be undone after a restart', async ({ page }) => {
  const otherData = buildUserData({ pools: [buildPool({ id: 'villa', name: 'Villa' })] });
  await openApp(page, DATA);
  await openFromMore(page, 'Backup');
  await openRestore(page);
  await chooseBackupFile(page, await buildBackupText(otherData));
  await expect(getText(page, '5 records on this phone are not in the backup')).toBeVisible();
  await getButton(page, 'Replace with this backup').click();
  await expect(getButton(page, /^Villa.*switch pool/)).toBeVisible();

  await page.reload();
  await openFromMore(page, 'Backup');
  await openRestore(page);
  await getButton(page, /^Undo the last restore/).click();
  await getButton(page, 'Replace with this backup').click();
  await expect(getButton(page, /^Back garden.*switch pool/)).toBeVisible();
});

test('backup and restore are disabled with the reason while offline', async ({ page, context }) => {
  await openApp(page, DATA);
  await context.setOffline(true);
  await openFromMore(page, 'Backup');
  await expect(getText(page, 'The phone is offline')).toBeVisible();
  await expect(getButton(page, 'Back up now')).toBeDisabled();
  await expect(getControl(page, 'switch', /^Automatic backup/)).toBeDisabled();
  await openRestore(page);
  await expect(getButton(page, 'Restore from iCloud')).toBeDisabled();

  await context.setOffline(false);
  await page.clock.fastForward(3_000);
  await expect(getText(page, 'None found yet')).toBeVisible();
});

test('a lost database is recovered from the automatic copy', async ({ page }) => {
  await openApp(page, DATA);
  await relaunchWithoutDatabase(page);
  await expect(getControl(page, 'heading', 'Your log did not open')).toBeVisible();
  await getButton(page, 'Restore this copy').click();
  expect(await downloadBackup(page)).toMatchObject({ ...DATA.records, settings: DATA.settings });
});
