import type { Page } from '@playwright/test';

import type { Direction, MeasuredParameter } from '../../../src/services/chemistry/parameters';
import { ENGLISH, getControl, openFromMore } from './app';

/** On the open calculator. */
export async function chooseCalculation(
  page: Page,
  parameter: MeasuredParameter,
  direction: Direction,
  t = ENGLISH,
) {
  await page.getByRole('button', { name: t('calculator.changeAdjustment', { label: '' }) }).click();
  await getControl(page, 'radiogroup', t(`parameters.name.${parameter}`))
    .getByRole('radio', { name: t(`calculator.direction.${direction}`) })
    .click();
}

/** From any tab. */
export async function openCalculator(
  page: Page,
  parameter: MeasuredParameter,
  direction: Direction,
  t = ENGLISH,
) {
  await openFromMore(page, t('more.link.Calculator'));
  await chooseCalculation(page, parameter, direction, t);
}

/** Opens the picker field named `label`, and chooses the first option that contains `name`. */
export async function chooseOption(page: Page, label: string, name: string) {
  await page
    .getByRole('button', { name: `${label}, ` })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('radio', { name }).first().click();
}

export function getResult(page: Page) {
  return page.getByTestId('calculator-answer');
}
