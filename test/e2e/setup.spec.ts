import { getButton, getControl, getField, openApp } from './support/app';
import { expect, test } from './support/fixtures';

test('a calculated volume returns to the half-filled pool form', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Create your first pool').click();
  await getField(page, 'Name').fill('Round pool');
  await getButton(page, 'Calculate the volume').click();
  await getControl(page, 'radio', 'Circle').click();
  await getField(page, 'Diameter').fill('24');
  await getField(page, 'Shallow depth').fill('4');
  await getButton(page, 'Use this volume').click();

  // π × 12² × 4 ft³ at 7.4805 gal per ft³.
  await expect(getField(page, 'Volume')).toHaveValue('13536');
  await expect(getField(page, 'Name')).toHaveValue('Round pool');
});
