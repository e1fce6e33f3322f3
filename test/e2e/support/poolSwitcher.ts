import type { Page } from '@playwright/test';

import { i18n } from '../../../src/services/i18n/translations';
import { getListRow } from './listRow';

export async function openPoolSwitcher(page: Page, t = i18n.getFixedT('en')) {
  await page.getByRole('button', { name: t('more.switchPool', { name: '' }) }).click();
}

/** Two touches, from any tab. */
export async function switchPool(page: Page, poolName: string, t = i18n.getFixedT('en')) {
  await openPoolSwitcher(page, t);
  await getListRow(page, poolName).click();
}
