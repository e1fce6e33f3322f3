import type { Page } from '@playwright/test';

import { ENGLISH, getButton, getControl } from './app';

/** One touch, from the dashboard. */
export async function openPlan(page: Page, t = ENGLISH) {
  await page.getByRole('button', { name: t('dashboard.action.plan') }).click();
  await getControl(page, 'heading', t('plan.title')).waitFor();
}

/** One touch. Then moves the clock past the longest wait between two doses. */
export async function logDoseAndWait(page: Page, t = ENGLISH) {
  await getButton(page, t('plan.log.dose')).click();
  await getButton(page, t('common.undo')).waitFor();
  await page.clock.fastForward('31:00');
  await getButton(page, t('common.undo')).waitFor({ state: 'hidden' });
}
