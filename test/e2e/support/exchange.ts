import type { FileChooser, Page } from '@playwright/test';

import { ENGLISH, getButton, openFromMore } from './app';

export function createCsvFile(lines: string[]) {
  return { name: 'pool-log.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Opens Import from any tab and picks `file`: a path, or the result of createCsvFile. */
export async function pickImportFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  t = ENGLISH,
) {
  await openFromMore(page, t('more.link.Import'));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('importing.chooseFile')).click();
  await (await fileChooser).setFiles(file);
}
