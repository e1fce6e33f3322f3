import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPool, buildTest, buildUserData, LITRES_IN_10K_GALLONS } from '../../../test/builders';
import {
  fillField,
  openFromMore,
  pressButton,
  readAppData,
  renderApp,
} from '../../../test/renderApp';

async function fillFirstPool(volumeText) {
  const platform = await renderApp();
  await pressButton('Create your first pool');
  await fillField('Name', 'Home');
  await fillField('Volume, US gal', volumeText);
  return platform;
}

async function openExistingPool(data) {
  const platform = await renderApp(data);
  await openFromMore('Details and notes');
  return platform;
}

async function readRecordsAfterExit(platform) {
  await screen.findByRole('tab', { name: 'Water', selected: true });
  return (await readAppData(platform)).records;
}

test.each(['10000', '10,000', '10.000', '10 000'])(
  'the volume "%s" is stored as 10,000 gal',
  async (text) => {
    const platform = await fillFirstPool(text);
    await pressButton('Save');
    expect((await readRecordsAfterExit(platform)).pools).toMatchObject([
      { volumeLitres: LITRES_IN_10K_GALLONS },
    ]);
  },
);

test('an unlikely volume offers the likely one', async () => {
  const platform = await fillFirstPool('10');
  await pressButton('Save');
  await pressButton('Use 10,000 gal');
  expect((await readRecordsAfterExit(platform)).pools).toMatchObject([
    { volumeLitres: LITRES_IN_10K_GALLONS },
  ]);
});

test('a double tap during a slow write saves one pool', async () => {
  const platform = await fillFirstPool('10000');
  platform.database.writeDelayMs = 300;
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  expect((await readRecordsAfterExit(platform)).pools).toHaveLength(1);
});

test('a failed save keeps the form and says so', async () => {
  const platform = await fillFirstPool('10000');
  platform.database.writeError = new Error('SQLITE_FULL');
  await pressButton('Save');
  await screen.findByText(/Could not save/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});

test('leaving a changed form asks first', async () => {
  await fillFirstPool('10000');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});

test('editing the notes in metric leaves the stored volume unchanged', async () => {
  const platform = await openExistingPool(buildUserData({}, { unitSystem: 'metric' }));
  await fillField('Notes', 'Gate code 12');
  await pressButton('Save');
  expect((await readRecordsAfterExit(platform)).pools).toEqual([
    buildPool({ notes: 'Gate code 12' }),
  ]);
});

test('deleting a pool deletes its records', async () => {
  const otherPool = buildPool({ id: 'pool-2', sortOrder: 1 });
  const platform = await openExistingPool(
    buildUserData({ pools: [buildPool(), otherPool], tests: [buildTest({ ph: 7.5 })] }),
  );
  await pressButton('Delete this pool');
  await pressButton('Delete');
  expect(await readRecordsAfterExit(platform)).toMatchObject({ pools: [otherPool], tests: [] });
});

test('correcting the lowest salt clears the error on the highest', async () => {
  await openExistingPool(buildUserData({ pools: [buildPool({ sanitizer: 'salt' })] }));
  await fillField('Lowest salt, ppm', '5000');
  await pressButton('Save');
  await screen.findByText('Must not be below the lowest.');
  await fillField('Lowest salt, ppm', '2800');
  await waitFor(() => expect(screen.queryByText('Must not be below the lowest.')).toBeNull());
});
