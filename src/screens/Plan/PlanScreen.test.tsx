import { screen } from '@testing-library/react-native';

import { buildTest, buildUserData } from '../../../test/builders';
import { launchApp, pressButton, renderApp } from '../../../test/renderApp';
import { BALANCED_VALUES } from '../../../test/waterScenario';

async function openPlan() {
  const tests = [buildTest({ ...BALANCED_VALUES, fc: 2, ph: 8 })];
  const platform = await renderApp(buildUserData({ tests }));
  await pressButton(/^See plan/);
  return platform;
}

test('a skipped step stays skipped after a relaunch', async () => {
  const platform = await openPlan();
  await pressButton(/^Skip, Step 1/);
  await screen.findByText('Step 1 · Lower pH');

  screen.unmount();
  await launchApp(platform);
  await pressButton(/^See plan/);
  expect(await screen.findByText('Step 1 · Lower pH')).toBeOnTheScreen();
});

test('a failed write reports the error and keeps the step current', async () => {
  const platform = await openPlan();
  platform.database.writeError = new Error('disk full');
  await pressButton('I added this');
  await screen.findByText(/^Could not save/);
  expect(screen.getByText('Step 1 · Raise free chlorine')).toBeOnTheScreen();
});
