import type { Page } from '@playwright/test';

import { ENGLISH, getButton, getText, openFromMore } from './app';

/** From a tab. Ends on the Backup screen. */
export async function createBackup(page: Page, t = ENGLISH) {
  await openFromMore(page, t('more.link.Backup'));
  await getButton(page, t('backup.backUpNow')).click();
  await getText(page, t('backup.savedTo.iCloud')).waitFor();
}

/** From the Backup screen. */
export async function openRestore(page: Page, t = ENGLISH) {
  await page.getByRole('button', { name: t('backup.restore.link') }).click();
}

/** From the Restore screen. */
export async function chooseBackupFile(page: Page, content: string, t = ENGLISH) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('backup.restore.chooseFile')).click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Leaves the app, and deletes its IndexedDB databases except `keptName`. */
export async function deleteAppData(page: Page, keptName?: string) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(async (keptDatabaseName) => {
    for (const { name } of await indexedDB.databases()) {
      if (name === keptDatabaseName) continue;
      await new Promise((resolve) => (indexedDB.deleteDatabase(name).onsuccess = resolve));
    }
  }, keptName);
  await page.addInitScript('delete window.limpidSeedData;');
}

/** Waits for the automatic copy, then relaunches with the copy but without the database. */
export async function relaunchWithoutDatabase(page: Page, t = ENGLISH) {
  await page.clock.fastForward(15_000);
  // A backup is queued behind the copy, so its completion shows that the copy is saved.
  await createBackup(page, t);
  await deleteAppData(page, 'limpid-files');
  await page.goto('/');
}
