import type { Page } from '@playwright/test';

/** Matches by title, because a row's accessible name also has its value and description. */
export function getListRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}
