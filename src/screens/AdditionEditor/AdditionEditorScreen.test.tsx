import { screen } from '@testing-library/react-native';

import { buildAddition, buildPool, buildTest, buildUserData, NOW } from '../../../test/builders';
import {
  fillField,
  pressButton,
  pressControl,
  readAppData,
  renderApp,
} from '../../../test/renderApp';
import { HOUR_MS } from '../../services/logbook/time';

async function openNewAddition(records) {
  const platform = await renderApp(buildUserData(records));
  await pressButton('Addition');
  return platform;
}

async function openStoredAddition(addition, records) {
  const platform = await renderApp(buildUserData({ ...records, additions: [addition] }));
  await pressControl('tab', 'History');
  await pressControl('radio', 'Additions');
  await pressButton(new RegExp(`^(?!Delete).*${addition.name}`));
  return platform;
}

async function saveAndReadAdditions(platform) {
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'More' });
  return (await readAppData(platform)).records.additions;
}

test('a calculated dose is logged at the strength that was typed', async () => {
  const platform = await renderApp(buildUserData());
  await pressButton('Calculator');
  await fillField('Now, ppm', '1');
  await fillField('Target, ppm', '4');
  await fillField('Strength, %', '12,5');
  await pressButton('Log this addition');
  expect(await saveAndReadAdditions(platform)).toMatchObject([
    { chemicalId: 'sodium-hypochlorite', strengthPct: 12.5, amount: 31, unit: 'floz' },
  ]);
});

test('the what-if mode uses a strength that the dose mode has just stored', async () => {
  await renderApp(buildUserData());
  await pressButton('Calculator');
  await fillField('Strength, %', '12.5');
  await pressButton('Use this from now on');
  await screen.findByText('Saved in Chemicals');
  await pressControl('tab', 'What if');
  expect(screen.getByLabelText('Strength, %')).toHaveDisplayValue('12.5');
});

test('a dose that awaits its retest can be logged again only for a typed reading', async () => {
  const tests = [buildTest({ fc: 1 }, { at: NOW - HOUR_MS })];
  await renderApp(
    buildUserData({
      tests,
      additions: [buildAddition({ chemicalId: 'sodium-hypochlorite', strengthPct: 10 })],
    }),
  );
  await pressButton('Calculator');
  expect(await screen.findByRole('button', { name: 'Log this addition' })).toBeDisabled();
  await fillField('Now, ppm', '3');
  expect(screen.getByRole('button', { name: 'Log this addition' })).toBeEnabled();
});

test('a count of tablets is stored as their weight', async () => {
  const platform = await openNewAddition();
  await pressButton(/^Chemical, /);
  await pressControl('radio', /^Trichlor/);
  await fillField('Amount', '2');
  expect(await saveAndReadAdditions(platform)).toMatchObject([
    { chemicalId: 'trichlor', strengthPct: 90, amount: 16, unit: 'oz' },
  ]);
});

test('changing from a liquid to a solid clears the amount', async () => {
  await openStoredAddition(buildAddition());
  await pressButton(/^Chemical, /);
  await pressControl('radio', /^Dry acid/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('changing the unit updates the error on the amount', async () => {
  await openNewAddition();
  await pressButton(/^Chemical, /);
  await pressControl('radio', /^Trichlor/);
  await fillField('Amount', '0');
  await screen.findByText(/at most 12,500,000/);
  await pressButton(/^Unit, /);
  await pressControl('radio', /^oz/);
  expect(await screen.findByText(/at most 100,000,000/)).toBeOnTheScreen();
});

test('saving without a chemical asks for one', async () => {
  await openNewAddition();
  await pressButton('Save');
  expect(await screen.findByText('Choose a chemical.')).toBeOnTheScreen();
});

test('a recent addition is repeated with one tap', async () => {
  const dose = { chemicalId: 'hydrochloric-acid', strengthPct: 14.5, amount: 18, unit: 'floz' };
  const platform = await openNewAddition({ additions: [buildAddition(dose)] });
  await pressButton(/^Muriatic acid · /);
  expect(await saveAndReadAdditions(platform)).toMatchObject([dose, dose]);
});

test.each([
  ['a built-in', { strengthPct: 14.567, amount: 1.125, unit: 'impGal', cost: 4 }],
  ['an unknown chemical', { chemicalId: 'imported', name: 'Algaecide', strengthPct: 60 }],
])('editing the note of %s changes nothing else', async (_title, fields) => {
  const addition = buildAddition({ ...fields, at: NOW - HOUR_MS });
  const platform = await openStoredAddition(addition);
  await fillField('Note', 'Deep end');
  expect(await saveAndReadAdditions(platform)).toEqual([{ ...addition, note: 'Deep end' }]);
});

test('an addition is moved to another pool', async () => {
  const pools = [buildPool(), buildPool({ id: 'pool-2', name: 'Hot tub', sortOrder: 1 })];
  const platform = await openStoredAddition(buildAddition(), { pools });
  await pressButton(/^Pool or spa, /);
  await pressControl('radio', /^Hot tub/);
  expect(await saveAndReadAdditions(platform)).toMatchObject([{ poolId: 'pool-2' }]);
});
