import type { Page } from '@playwright/test';

import type { MeasuredParameter } from '../../../src/services/chemistry/parameters';
import { ENGLISH, getButton, getField } from './app';

/** As the user types them, in display units. */
type ReadingTexts = Partial<Record<MeasuredParameter, string | number>>;

/** One touch, from any tab. */
export async function openNewTest(page: Page, t = ENGLISH) {
  await page
    .getByTestId('tab-bar')
    .getByRole('button', { name: t('common.newTest') })
    .click();
}

/** One touch for each of `names`: a digit, the decimal mark, a strip value, Next or Save. */
export async function pressKeys(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByTestId('keypad').getByRole('button', { name, exact: true }).click();
  }
}

/** Types into the open form, and adds the rows that it does not show. */
export async function fillReadings(page: Page, readings: ReadingTexts, t = ENGLISH) {
  await getButton(page, t('common.save')).waitFor();
  for (const [parameter, text] of Object.entries(readings)) {
    const name = t(`parameters.name.${parameter as MeasuredParameter}`);
    if ((await getField(page, name).count()) === 0) {
      await getButton(page, t('testEditor.addReading')).click();
      await getButton(page, name).click();
    }
    await getField(page, name).fill(String(text));
  }
}

/** Fills and saves the open form. No reading may be unlikely, since that opens a sheet. */
export async function saveReadings(page: Page, readings: ReadingTexts, t = ENGLISH) {
  await fillReadings(page, readings, t);
  await pressKeys(page, t('common.save'));
  await page.getByTestId('keypad').waitFor({ state: 'hidden' });
}

/** Logs a test from any tab, and ends on the Water tab. */
export async function enterTest(page: Page, readings: ReadingTexts, t = ENGLISH) {
  await openNewTest(page, t);
  await saveReadings(page, readings, t);
}
