import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DashboardScreen } from '../../src/screens/Dashboard/DashboardScreen';
import { i18n } from '../../src/services/i18n/translations';
import { LANGUAGES } from '../../src/services/logbook/records/settings';
import { DAY_MS } from '../../src/services/logbook/time';
import { buildBackupText } from '../backup';
import {
  buildAddition,
  buildMaintenanceEvent,
  buildPool,
  buildTest,
  buildUserData,
  NOW,
} from '../builders';
import { createPickedFile } from '../doubles/fakeFiles';
import { openRoute } from '../openRoute';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';
import { readStoredData } from '../testPlatform';
import { BALANCED_VALUES } from '../waterScenario';
import { findCoverableInputs, findNativeTreeFaults } from './nativeTree';

const poolId = 'pool-1';
const OLD_ENTRY = { at: NOW - 2 * DAY_MS };
const RECORDS = {
  pools: [
    buildPool(),
    buildPool({ id: 'spa', name: 'Hot tub', volumeLitres: 1_500, sortOrder: 1 }),
  ],
  tests: [buildTest(BALANCED_VALUES, OLD_ENTRY), buildTest({ ...BALANCED_VALUES, fc: 1 })],
  additions: [buildAddition(OLD_ENTRY)],
  maintenanceEvents: [buildMaintenanceEvent(OLD_ENTRY)],
};

/** The required parameters of all routes. */
const ROUTE_PARAMS = { poolId, parameter: 'ph', topic: 'ph', chemicalId: 'hydrochloric-acid' };

function getTabNavigation() {
  return screen.UNSAFE_getByType(DashboardScreen).props.navigation;
}

test.each(LANGUAGES)("every route renders in %s with only Hermes's built-ins", async (language) => {
  await renderApp(buildUserData(RECORDS, { language }));
  const tabs = getTabNavigation();
  const stack = tabs.getParent();
  const errorTitle = i18n.t('common.screenError.title', { lng: language });

  for (const name of [...tabs.getState().routeNames, ...stack.getState().routeNames]) {
    await act(async () => tabs.navigate(name, ROUTE_PARAMS));
    expect({
      name,
      hasCrashed: screen.queryByText(errorTitle) !== null,
      faults: findNativeTreeFaults(screen.toJSON()),
    }).toEqual({ name, hasCrashed: false, faults: [] });
    await act(async () => stack.popTo('Home'));
  }
});

test('only the search field, at the top of its screen, lacks keyboard avoidance', async () => {
  await renderApp(buildUserData(RECORDS));
  await pressControl('tab', 'History');
  const stack = getTabNavigation().getParent();
  const labels = [];

  for (const name of stack.getState().routeNames) {
    await act(async () => stack.navigate(name, ROUTE_PARAMS));
    labels.push(...findCoverableInputs(screen.toJSON()));
    await act(async () => stack.popTo('Home'));
  }
  expect([...new Set(labels)]).toEqual([i18n.t('history.search.label')]);
});

test('the navigator, which shows during a transition, has the dark background', async () => {
  await renderApp(buildUserData(RECORDS, { theme: 'dark' }));
  expect(screen.UNSAFE_getByType(NavigationContainer).props.theme.colors.background).toBe(
    '#07161D',
  );
});

describe('a hidden tab', () => {
  const HIDDEN = { includeHiddenElements: true };

  test('is mounted before its first use', async () => {
    await renderApp(buildUserData(RECORDS));
    expect(await screen.findByTestId('history-list', HIDDEN)).not.toBeVisible();
  });

  test('receives a test that is saved elsewhere', async () => {
    await renderApp(buildUserData(RECORDS));
    await pressControl('tab', 'History');
    await pressButton('New test');
    await fillField('pH', '7.3');
    await pressButton('Save');
    const list = screen.getByTestId('history-list', HIDDEN);

    expect(await within(list).findByText('7.3', HIDDEN)).not.toBeVisible();
  });

  test('follows a change of pool', async () => {
    const { notifier } = await renderApp(buildUserData(RECORDS));
    await pressControl('tab', 'History');
    act(() => notifier.tapNotification('spa'));
    await screen.findByText('Hot tub');
    fireEvent.press(screen.getByRole('tab', { name: 'Water' }));

    expect(screen.getByRole('heading', { name: 'No tests yet' })).toBeVisible();
  });
});

describe('a calculator in the stack', () => {
  async function openCalculator() {
    const platform = await renderApp(buildUserData(RECORDS));
    await openRoute('Calculator', { poolId, parameter: 'fc', direction: 'up' });
    await fillField('Target, ppm', '4');
    return platform;
  }

  test('keeps its own pool and volume when a notification selects another', async () => {
    const { notifier } = await openCalculator();
    act(() => notifier.tapNotification('spa'));
    await screen.findByText('Hot tub', { includeHiddenElements: true });

    expect(screen.getByText(/^Back garden.*10,000\sgal$/)).toBeOnTheScreen();
    expect(screen.getByTestId('calculator-answer')).toHaveTextContent(/^38\sfl\soz/);
  });

  test('converts its dose when the units change', async () => {
    await openCalculator();
    await openRoute('Settings', undefined);
    await pressControl('radio', /Metric/);
    await pressButton('Back');

    expect(await screen.findByText(/^1\.1\sL$/)).toBeOnTheScreen();
  });
});

async function deleteAddition() {
  await openRoute('AdditionEditor', { poolId, additionId: RECORDS.additions[0].id });
  await pressButton('Delete this addition');
  await screen.findByText('Addition deleted');
}

test('a restore withdraws a pending undo before it writes', async () => {
  const platform = await renderApp(buildUserData(RECORDS));
  platform.files.pickedFile = createPickedFile('backup', await buildBackupText(buildUserData()));
  await openRoute('Restore', undefined);
  await pressButton('Choose a backup file');
  await screen.findByText('Replace with this backup');
  await deleteAddition();
  platform.database.writeDelayMs = 300;
  await pressButton('Replace with this backup');

  expect(screen.queryByText('Addition deleted')).toBeNull();
  await screen.findByText('Backup restored');
});

describe('with a 48 px system navigation bar', () => {
  const insetsMock = jest.mocked(useSafeAreaInsets);
  const getDefaultInsets = insetsMock.getMockImplementation();
  beforeEach(() => insetsMock.mockReturnValue({ top: 0, left: 0, right: 0, bottom: 48 }));
  afterEach(() => insetsMock.mockImplementation(getDefaultInsets));

  test.each(['Save', 'Undo'])('%s is laid out before the inset', async (name) => {
    await renderApp(buildUserData(RECORDS));
    await openRoute('FillWater', { poolId });
    await deleteAddition();
    const elements = [
      await screen.findByRole('button', { name }),
      screen.getByTestId('bottom-inset'),
    ];

    expect(screen.root.findAll((node) => elements.includes(node)).at(-1)).toHaveStyle({
      height: 48,
    });
  });
});

test.each([
  ['Plan', 'I added this'],
  ['AdditionEditor', 'Save'],
])('a double tap in %s during a slow write logs one dose', async (routeName, name) => {
  const platform = await renderApp(buildUserData({ ...RECORDS, additions: [] }));
  await openRoute(routeName, { poolId, prefill: buildAddition() });
  platform.database.writeDelayMs = 300;
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByRole('button', { name: 'Undo' });
  // Long enough for a second write, which would be queued behind the first.
  await act(() => new Promise((resolve) => setTimeout(resolve, 700)));

  expect((await readStoredData(platform)).records.additions).toHaveLength(1);
});

test('the hardware Back button asks before it leaves a changed form', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(buildUserData(RECORDS));
  await openRoute('TestEditor', { poolId });
  await fillField('pH', '7.5');
  const [, handleBack] = addBackListener.mock.lastCall;
  await act(async () => handleBack());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
