import type { Page } from '@playwright/test';

import { i18n } from '../../../src/services/i18n/translations';
import type { UserData } from '../../../src/services/storage/actions';
import { NOW } from '../../builders';

type Name = string | RegExp;

export const ENGLISH = i18n.getFixedT('en');

/** Opens the app at NOW, on `data` or on an empty database. `page.clock` moves the time. */
export async function openApp(page: Page, data?: UserData) {
  await page.clock.install({ time: NOW });
  if (data) await page.addInitScript(`window.limpidSeedData = ${JSON.stringify(data)};`);
  await page.goto('/');
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

export function getControl(page: Page, role: Parameters<Page['getByRole']>[0], name: Name) {
  return page.getByRole(role, { name, exact: true });
}

export function getButton(page: Page, name: Name) {
  return getControl(page, 'button', name);
}

/** Matches by label. A number field's accessible name also has its unit: "Volume, US gal". */
export function getField(page: Page, label: string) {
  return getControl(page, 'textbox', label).or(
    page.getByRole('textbox').and(page.locator(`[aria-label^="${label}, "]`)),
  );
}

/** Matches by title, because a row's accessible name also has its value and description. */
export function getListRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Screens under the current one stay mounted, so hidden text is excluded. */
export function getText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true });
}

/** Opens the More tab, then one of its rows. */
export async function openFromMore(page: Page, rowName: string) {
  await page.getByTestId('tab-bar').getByRole('tab').last().click();
  await getButton(page, rowName).click();
}
