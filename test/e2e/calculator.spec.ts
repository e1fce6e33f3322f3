import { DAY_MS, MINUTE_MS } from '../../src/services/logbook/time';
import { buildAddition, buildTest, buildUserData, NOW } from '../builders';
import { getButton, getControl, getField, getText, openApp, openFromMore } from './support/app';
import { chooseCalculation, chooseOption, getResult, openCalculator } from './support/calculator';
import { expect, test } from './support/fixtures';
import { openHistory } from './support/logbook';
import { enterTest } from './support/testEditor';

const HIGH_PH_VALUES = { fc: 1, ph: 8, ta: 120, ch: 300, cya: 40, temperature: 26.7 };

async function calculateChlorineDose(page) {
  await openCalculator(page, 'fc', 'up');
  await getField(page, 'Now').fill('1');
  await getField(page, 'Target').fill('4');
}

test('check 3: 10,000 gal from FC 1 to 4 takes 38 fl oz of 10% bleach', async ({ page }) => {
  await openApp(page, buildUserData());
  await calculateChlorineDose(page);
  await expect(getField(page, 'Strength')).toHaveValue('10');
  await expect(getResult(page).getByText('38 fl oz')).toBeInViewport({ ratio: 1 });
  await expect(getResult(page)).toContainText('0.30 gal');
});

test('check 4: 12.5% bleach takes four fifths of the amount', async ({ page }) => {
  await openApp(page, buildUserData());
  await calculateChlorineDose(page);
  await getField(page, 'Strength').fill('12.5');
  await expect(getResult(page)).toContainText('31 fl oz');
  await expect(getResult(page)).toContainText('0.24 gal');
});

test('check 5: a strength of 0 or 101 shows an inline error and blocks saving', async ({
  page,
}) => {
  await openApp(page, buildUserData());
  await openFromMore(page, 'Chemicals');
  await getButton(page, /^Liquid chlorine/).click();
  for (const strength of ['0', '101']) {
    await getField(page, 'Strength').fill(strength);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a value from 1 to 100.');
  }
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, /^Liquid chlorine/)).toContainText('10%');
});

test('check 7: CYA 50 gives a maintenance target of 3.75 and a SLAM target of 20', async ({
  page,
}) => {
  await openApp(page, buildUserData({ tests: [buildTest({ fc: 1, cya: 50 })] }));
  await openCalculator(page, 'fc', 'up');
  await getControl(page, 'radio', /^Maintenance/).click();
  await expect(getField(page, 'Target')).toHaveValue('3.75');
  await getControl(page, 'radio', /^SLAM/).click();
  await expect(getField(page, 'Target')).toHaveValue('20');
});

test('a pH dose asks for alkalinity inline', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ ...HIGH_PH_VALUES, ta: undefined })] }));
  await openCalculator(page, 'ph', 'down');
  await expect(getResult(page)).toContainText('depends on alkalinity');
  await expect(getField(page, 'Alkalinity')).toBeInViewport();
  await getField(page, 'Alkalinity').pressSequentially('120');
  await expect(getResult(page)).toContainText('18 fl oz');
});

test('chlorine within 30 minutes of acid is told to wait', async ({ page }) => {
  const tests = [buildTest(HIGH_PH_VALUES, { at: NOW - 20 * MINUTE_MS })];
  await openApp(
    page,
    buildUserData({ tests, additions: [buildAddition({ at: NOW - 10 * MINUTE_MS })] }),
  );
  await openCalculator(page, 'fc', 'up');
  await expect(page.getByRole('alert')).toContainText('Still mixing in: Muriatic acid');
});

test('a stale reading is prefilled with its age', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ fc: 1 }, { at: NOW - 20 * DAY_MS })] }));
  await openCalculator(page, 'fc', 'up');
  await expect(getField(page, 'Now')).toHaveValue('1');
  await expect(getText(page, 'Tested 20 days ago')).toBeVisible();
});

test('an unlikely reading is corrected in one tap', async ({ page }) => {
  await openApp(page, buildUserData());
  await openCalculator(page, 'salt', 'up');
  await getField(page, 'Now').fill('3.2');
  await getButton(page, 'Use 3,200 ppm').click();
  await expect(getField(page, 'Now')).toHaveValue('3200');
});

test('the first phosphate dose uses the label rate that the user confirms', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ phosphate: 1.5 })] }));
  await openCalculator(page, 'phosphate', 'down');
  await getButton(page, 'Confirm the label rate').click();
  await getField(page, 'Lowers phosphate by').fill('3000');
  await getButton(page, 'Confirm and save').click();
  await expect(getResult(page)).toContainText('16 fl oz');
});

test('a water replacement opens the maintenance form with its percentage', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ cya: 50 })] }));
  await openCalculator(page, 'cya', 'down');
  await expect(getResult(page)).toContainText('20%');
  await getButton(page, 'Log this water change').click();
  await expect(page.getByRole('textbox', { name: /%$/ })).toHaveValue('20');
});

test('a stored strength and jug size are used in doses', async ({ page }) => {
  await openApp(page, buildUserData());
  await openFromMore(page, 'Chemicals');
  await getButton(page, /^Liquid chlorine/).click();
  await getField(page, 'Strength').fill('12,5');
  await getControl(page, 'radio', 'Jugs').click();
  await getField(page, 'One jug').fill('1');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await calculateChlorineDose(page);
  await expect(getResult(page)).toContainText('31 fl oz');
  await expect(getResult(page)).toContainText('¼ jug');
});

test('a custom chemical is dosed by its label rate', async ({ page }) => {
  await openApp(page, buildUserData({ tests: [buildTest({ ph: 7.5, ta: 60 })] }));
  await openFromMore(page, 'Chemicals');
  await getButton(page, 'Add a chemical').click();
  await getField(page, 'Name').fill('Balance Pak');
  await getControl(page, 'radio', 'Label dose').click();
  await getField(page, 'This amount').fill('1.5');
  await chooseOption(page, 'Unit', 'Pounds');
  await getField(page, 'Raises alkalinity by').fill('10');
  await getField(page, 'In this volume').fill('10,000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openCalculator(page, 'ta', 'up');
  await chooseOption(page, 'Chemical', 'Balance Pak');
  await expect(getResult(page)).toContainText('3.0 lb');
});

test('deleting a custom chemical keeps its additions under their name', async ({ page }) => {
  const name = 'Acid Magic';
  const chemicals = [
    {
      id: 'custom',
      name,
      kind: 'builtInCopy',
      builtInId: 'hydrochloric-acid',
      strengthPct: 28,
      isDeleted: false,
    } as const,
  ];
  await openApp(
    page,
    buildUserData({ chemicals, additions: [buildAddition({ chemicalId: 'custom', name })] }),
  );
  await openFromMore(page, 'Chemicals');
  await page.getByRole('button', { name }).click();
  await getButton(page, 'Rename, edit or delete').click();
  await getButton(page, 'Delete this chemical').click();
  await getButton(page, 'Add a chemical').waitFor();
  await expect(getText(page, name)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await openHistory(page, 'additions');
  await expect(getText(page, name)).toBeVisible();
});

test('the amount is shown in the chosen unit', async ({ page }) => {
  await openApp(page, buildUserData());
  await calculateChlorineDose(page);
  await getButton(page, 'Unit').click();
  await getControl(page, 'radio', /^L /).click();
  await expect(getResult(page)).toContainText('1.1 L');
});

test('a new user logs 18 fl oz of acid, reloads, and is asked to retest', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Create your first pool').click();
  await getField(page, 'Name').fill('Home');
  await getField(page, 'Volume').fill('10000');
  await getButton(page, 'Save').click();
  await enterTest(page, { fc: 1, ph: '8.0', ta: 120, ch: 300, cya: 40, temperature: 80 });

  await getButton(page, 'Calculator').click();
  await chooseCalculation(page, 'ph', 'down');
  await expect(getField(page, 'Target')).toHaveValue('7.5');
  await expect(getField(page, 'Strength')).toHaveValue('31.45');
  await expect(getResult(page)).toContainText('18 fl oz');
  await getButton(page, 'Log this addition').click();
  await expect(getField(page, 'Amount')).toHaveValue('18');
  await getButton(page, 'Save').click();
  await getButton(page, 'Calculator').waitFor();

  await page.reload();
  await getButton(page, 'Calculator').click();
  await chooseCalculation(page, 'ph', 'down');
  await expect(getResult(page)).toContainText('Retest before adding more');
  await expect(getField(page, 'Now')).toHaveValue('7.5');
  await expect(getText(page, 'Expected, not tested').first()).toBeInViewport();
  await expect(getButton(page, 'Log this addition')).toBeDisabled();
});

test('LSI is calculated from typed values, with no test logged', async ({ page }) => {
  await openApp(page, buildUserData());
  await getButton(page, 'Calculator').click();
  await getControl(page, 'tab', 'LSI and CSI').click();
  const texts = { pH: '7.0', Alkalinity: '50', Calcium: '200', Temperature: '76' };
  for (const [label, text] of Object.entries(texts)) await getField(page, label).fill(text);
  await expect(getResult(page).getByText('−0.9', { exact: true })).toBeVisible();
});

test('the sign key enters a temperature below zero', async ({ page }) => {
  await openApp(page, buildUserData({}, { unitSystem: 'metric' }));
  await openCalculator(page, 'ph', 'down');
  await getField(page, 'Temperature').fill('1');
  await getButton(page, 'Change the sign of Temperature').click();
  await expect(getField(page, 'Temperature')).toHaveValue('-1');
});
