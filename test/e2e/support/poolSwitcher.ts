import type { Page } from '@playwright/test';

import { ENGLISH, getListRow } from './app';

export async function openPoolSwitcher(page: Page, t = ENGLISH) {
  await page.getByRole('button', { name: t('more.switchPool', { name: '' }) }).click();
}

/** Two touches, from any tab. */
export async function switchPool(page: Page, poolName: string, t = ENGLISH) {
  await openPoolSwitcher(page, t);
  await getListRow(page, poolName).click();
}
