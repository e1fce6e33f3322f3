import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildPool, buildTest, buildUserData, NOW } from '../../../test/builders';
import {
  fillField,
  openFromMore,
  pressButton,
  pressControl,
  readAppData,
  renderApp,
} from '../../../test/renderApp';
import { BALANCED_VALUES } from '../../../test/waterScenario';
import { DAY_MS } from '../../services/logbook/time';

function renderWithReadings(values) {
  return renderApp(buildUserData({ tests: [buildTest({ ...BALANCED_VALUES, ...values })] }));
}

describe('dashboard', () => {
  test('returning to the foreground 8 days later asks for a retest', async () => {
    const platform = await renderWithReadings({});
    await screen.findByText('Water is in range');
    platform.clock.time += 8 * DAY_MS;
    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener('active');
    });
    expect(screen.getByText('Time to retest')).toBeOnTheScreen();
  });

  test('an out-of-range reading opens its dose in the calculator', async () => {
    await renderWithReadings({ ph: 8, ta: 120, ch: 300, fc: 1 });
    await pressButton(/^pH 8.0, high/);
    expect(await screen.findByText('18 fl oz')).toBeOnTheScreen();
  });

  test("an off-scale reading's accessible name has its sign", async () => {
    const tests = [buildTest({ ph: 8.2 }, { offScale: { ph: 'above' } })];
    await renderApp(buildUserData({ tests }));
    expect(await screen.findByRole('button', { name: /^pH ≥8\.2, high/ })).toBeOnTheScreen();
  });

  test('high combined chlorine opens the clean-up', async () => {
    await renderWithReadings({ cc: 2 });
    await pressButton(/^Combined chlorine 2.0/);
    expect(await screen.findByRole('heading', { name: 'Algae clean-up' })).toBeOnTheScreen();
  });
});

describe('an earlier test that the indices borrow CH from', () => {
  async function openEarlierTest() {
    const earlierTest = buildTest({ ch: 100 }, { at: NOW - 3 * DAY_MS, note: 'Shop test' });
    const latestTest = buildTest({ fc: 6, ph: 7.5, ta: 80, cya: 40, temperature: 26 });
    await renderApp(buildUserData({ tests: [earlierTest, latestTest] }));
    await screen.findByText('Calcium is low');
    await screen.findByLabelText(/LSI\) −0.6, corrosive/);
    await pressControl('tab', 'History');
    await pressButton(/Shop test/);
  }

  test('editing it updates the index and the advice', async () => {
    await openEarlierTest();
    await fillField('Calcium, ppm', '300');
    await pressButton('Save');
    await pressControl('tab', 'Water');
    expect(await screen.findByLabelText(/LSI\) −0.1, balanced/)).toBeOnTheScreen();
    expect(screen.getByText('Water is in range')).toBeOnTheScreen();
  });

  test('deleting it removes the index and the advice', async () => {
    await openEarlierTest();
    await pressButton('Delete this test');
    await pressControl('tab', 'Water');
    expect(await screen.findByText('Test calcium to see this index.')).toBeOnTheScreen();
    expect(screen.queryByText('Calcium is low')).toBeNull();
  });
});

describe('targets', () => {
  const USER_OVERRIDES = {
    ph: { range: { min: 7.1, ideal: 7.5, max: 7.8 } },
    borate: { enabled: true },
  };

  async function openTargets(poolFields = {}) {
    const platform = await renderApp(buildUserData({ pools: [buildPool(poolFields)] }));
    await openFromMore('Targets');
    return platform;
  }

  async function saveAndReadPool(platform) {
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Tracked' });
    return (await readAppData(platform)).records.pools[0];
  }

  test('−0.3 can be entered with keypad characters and ±', async () => {
    const platform = await openTargets();
    await pressButton(/^Langelier/);
    await userEvent.clear(screen.getByLabelText('Ideal'));
    await userEvent.type(screen.getByLabelText('Ideal'), '0,3');
    await pressButton('Change the sign of Ideal');
    expect((await saveAndReadPool(platform)).targetOverrides).toEqual({
      lsi: { range: { min: -0.3, ideal: -0.3, max: 0.3 } },
    });
  });

  test('the tracking switch alone does not fix the FC range', async () => {
    const platform = await openTargets();
    await pressButton(/^Free chlorine/);
    await pressControl('switch', /^Track this/);
    expect((await saveAndReadPool(platform)).targetOverrides).toEqual({ fc: { enabled: false } });
  });

  test('an unlikely ideal requires confirmation', async () => {
    await openTargets();
    await pressButton(/^Calcium/);
    await fillField('Ideal, ppm', '3500');
    await fillField('Maximum, ppm', '4000');
    await pressButton('Save');
    expect(await screen.findByText(/3,500\sppm is very unusual for calcium/)).toBeOnTheScreen();
  });

  test.each([
    ['one target', [/^pH/, 'Reset to preset']],
    ['all targets', ['Reset all to preset']],
  ])('resetting %s can be undone', async (_, buttonNames) => {
    const platform = await openTargets({ targetOverrides: USER_OVERRIDES });
    for (const name of buttonNames) await pressButton(name);
    await screen.findByText('7.2 to 7.8');
    await pressButton('Undo');
    await screen.findByText('7.1 to 7.8');
    expect((await readAppData(platform)).records.pools[0].targetOverrides).toEqual(USER_OVERRIDES);
  });

  test('fill water stores typed values and omits blank ones', async () => {
    const platform = await openTargets({ fillWater: { ta: 150 } });
    await pressButton(/^Fill water/);
    await userEvent.clear(screen.getByLabelText('Alkalinity, ppm'));
    await fillField('Calcium, ppm', '0');
    expect((await saveAndReadPool(platform)).fillWater).toEqual({ ch: 0 });
  });
});
