import type { Page } from '@playwright/test';

import type { Parameter } from '../../../src/services/chemistry/parameters';
import { i18n } from '../../../src/services/i18n/translations';
import type { EntryCollection } from '../../../src/services/logbook/records/recordSet';
import { getControl } from './app';

const english = i18n.getFixedT('en');

/** From any tab. */
export async function openHistory(page: Page, collection: EntryCollection, t = english) {
  await getControl(page, 'tab', t('common.tabs.History')).click();
  await getControl(page, 'radio', t(`history.collection.${collection}`)).click();
}

/** From any tab. */
export async function openGraph(page: Page, parameter: Parameter, t = english) {
  await getControl(page, 'tab', t('common.tabs.Graphs')).click();
  await page.getByRole('button', { name: t('graphs.chooseParameter') }).click();
  await getControl(page, 'radio', t(`parameters.name.${parameter}`)).click();
}
