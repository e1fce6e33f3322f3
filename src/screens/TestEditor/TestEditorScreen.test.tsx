import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildPool, buildUserData, NOW } from '../../../test/builders';
import { openRoute } from '../../../test/openRoute';
import { launchApp, pressButton, readAppData, renderApp } from '../../../test/renderApp';
import { createServices } from '../../services/createServices';
import { DAY_MS, MINUTE_MS } from '../../services/logbook/time';

const DROP_KIT_DATA = buildUserData({ pools: [buildPool({ testEntry: { method: 'drops' } })] });

async function openNewTest(data = buildUserData()) {
  const platform = await renderApp(data);
  await pressButton('New test');
  return platform;
}

async function pressKeys(...labels) {
  for (const label of labels) {
    const key = within(screen.getByTestId('keypad')).getByText(label);
    await act(async () => fireEvent.press(key));
  }
}

async function readState(platform) {
  return (await createServices(platform)).store.getState();
}

async function readTestsAfterExit(platform) {
  await screen.findByRole('tab', { name: 'Water', selected: true });
  return (await readAppData(platform)).records.tests.filter(({ poolId }) => poolId === 'pool-1');
}

function waitForDraftCount(platform, expectedCount) {
  return waitFor(async () => {
    const { testDrafts } = (await readState(platform)).deviceState;
    expect(Object.keys(testDrafts)).toHaveLength(expectedCount);
  });
}

test('the readings never open the system keyboard', async () => {
  await openNewTest();
  expect(screen.getByLabelText('pH').props).toMatchObject({ showSoftInputOnFocus: false });
  expect(screen.getByLabelText('pH').props.inputMode).toBeUndefined();
});

test('a negative value can be typed with the keypad alone', async () => {
  const platform = await openNewTest(buildUserData({}, { unitSystem: 'metric' }));
  fireEvent(screen.getByLabelText('Temperature, °C'), 'focus');
  await pressKeys('negative', '.', '3', 'Save');
  await pressButton(/Keep −0.3/);
  expect(await readTestsAfterExit(platform)).toMatchObject([{ values: { temperature: -0.3 } }]);
});

test('a late focus event does not return to a row that Next has left', async () => {
  await openNewTest();
  await pressKeys('Next', 'Next', '9');
  fireEvent(screen.getByLabelText('pH'), 'focus');
  fireEvent(screen.getByLabelText('Alkalinity, ppm'), 'focus');
  await pressKeys('0');
  expect(screen.getByLabelText('Alkalinity, ppm')).toHaveDisplayValue('90');
});

test('a test with an untouched time is dated when it is saved', async () => {
  const platform = await openNewTest();
  platform.clock.time += 12 * MINUTE_MS;
  await pressKeys('5', 'Save');
  expect(await readTestsAfterExit(platform)).toMatchObject([{ at: NOW + 12 * MINUTE_MS }]);
});

test('a double tap during a slow write stores one test and no draft', async () => {
  const platform = await openNewTest();
  platform.database.writeDelayMs = 600;
  await pressKeys('5');
  const saveKey = screen.getByText('Save');
  await act(async () => {
    fireEvent.press(saveKey);
    fireEvent.press(saveKey);
  });
  expect(await readTestsAfterExit(platform)).toHaveLength(1);
  await act(
    () => new Promise((resolve) => setTimeout(resolve, 2 * platform.database.writeDelayMs)),
  );
  await waitForDraftCount(platform, 0);
});

test('a failed save keeps the form and says so', async () => {
  const platform = await openNewTest();
  platform.database.writeError = new Error('SQLITE_FULL');
  await pressKeys('5', 'Save');
  await screen.findByText(/Could not save/);
  expect(screen.getByLabelText('Free chlorine, ppm')).toHaveDisplayValue('5');
});

test('a draft survives the app being closed, and keeps its time', async () => {
  const platform = await openNewTest();
  await pressKeys('5', '.', '5');
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => handleAppStateChange('background'));
  await waitForDraftCount(platform, 1);
  screen.unmount();

  platform.clock.time += DAY_MS;
  await launchApp(platform);
  await pressButton('New test');
  await pressButton('Save');
  expect(await readTestsAfterExit(platform)).toMatchObject([{ at: NOW, values: { fc: 5.5 } }]);
});

test('discarding a changed form deletes its draft', async () => {
  const platform = await openNewTest();
  await pressKeys('5');
  await waitForDraftCount(platform, 1);
  await pressButton('Close');
  await pressButton('Discard');
  await waitForDraftCount(platform, 0);
});

test('drop counts are stored in ppm, at the selected sample size', async () => {
  const platform = await openNewTest(DROP_KIT_DATA);
  await pressKeys('1', '7', '10 mL', 'Next', 'Next', '9', 'Save');
  expect(await readTestsAfterExit(platform)).toMatchObject([{ values: { fc: 3.4, ta: 90 } }]);
});

test('"or more" is stored as an off-scale reading', async () => {
  const platform = await openNewTest(DROP_KIT_DATA);
  await pressKeys('Next', '8', '.', '2', 'or more', 'Save');
  expect(await readTestsAfterExit(platform)).toMatchObject([
    { values: { ph: 8.2 }, offScale: { ph: 'above' } },
  ]);
});

test('a form limited to FC neither shows nor deletes a draft of other readings', async () => {
  const platform = await openNewTest();
  await pressKeys('Next', '8');
  await waitForDraftCount(platform, 1);
  screen.unmount();

  await launchApp(platform);
  await openRoute('TestEditor', { poolId: 'pool-1', parameters: ['fc'] });
  expect(screen.queryByLabelText('pH')).toBeNull();
  await pressKeys('5', 'Save');
  expect((await readTestsAfterExit(platform))[0].values).toEqual({ fc: 5 });
  await waitForDraftCount(platform, 1);
});

test("the keypad stays above the system's navigation bar", async () => {
  const getInsets = () => ({ top: 0, left: 0, right: 0, bottom: 48 });
  await jest.mocked(useSafeAreaInsets).withImplementation(getInsets, async () => {
    await openNewTest();
    expect(screen.getByTestId('bottom-inset')).toHaveStyle({ height: 48 });
  });
});
