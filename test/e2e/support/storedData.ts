import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { RecordSet } from '../../../src/services/logbook/records/recordSet';
import { ENGLISH, getButton, getControl, openFromMore } from './app';

/** The text that `share` sends. In the browser, a download replaces the share sheet. */
export async function readSharedText(page: Page, share: () => Promise<void>) {
  const download = page.waitForEvent('download');
  await share();
  return readFile(await (await download).path(), 'utf8');
}

/** Restarts the app, then reads the active pool's records from its JSON export. */
export async function readStoredRecords(page: Page, t = ENGLISH): Promise<RecordSet> {
  await page.reload();
  await openFromMore(page, t('more.link.Export'));
  await getControl(page, 'radio', /JSON/).click();
  const text = await readSharedText(page, () => getButton(page, t('exporting.share')).click());
  return JSON.parse(text);
}
