import type { Page } from '@playwright/test';

import type { Parameter } from '../../../src/services/chemistry/parameters';
import type { EntryCollection } from '../../../src/services/logbook/records/recordSet';
import { ENGLISH, getControl } from './app';

/** From any tab. */
export async function openHistory(page: Page, collection: EntryCollection, t = ENGLISH) {
  await getControl(page, 'tab', t('common.tabs.History')).click();
  await getControl(page, 'radio', t(`history.collection.${collection}`)).click();
}

/** From any tab. */
export async function openGraph(page: Page, parameter: Parameter, t = ENGLISH) {
  await getControl(page, 'tab', t('common.tabs.Graphs')).click();
  await page.getByRole('button', { name: t('graphs.chooseParameter') }).click();
  await getControl(page, 'radio', t(`parameters.name.${parameter}`)).click();
}
