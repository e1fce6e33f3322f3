import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../../src/services/i18n/translations';
import { getButton, openFromMore } from './app';

export function createCsvFile(lines: string[]) {
  return { name: 'pool-log.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Opens Import from any tab and picks `file`: a path, or the result of createCsvFile. */
export async function pickImportFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  t: TFunction = i18n.getFixedT('en'),
) {
  await openFromMore(page, t('more.link.Import'));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('importing.chooseFile')).click();
  await (await fileChooser).setFiles(file);
}
