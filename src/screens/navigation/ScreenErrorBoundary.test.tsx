import { screen, waitFor } from '@testing-library/react-native';

import { buildTest, buildUserData } from '../../../test/builders';
import { openFromMore, pressButton, renderApp } from '../../../test/renderApp';

jest.mock('../About/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('Injected render error');
  },
}));

async function openFailingScreen() {
  // React logs the errors that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const platform = await renderApp(
    buildUserData({ tests: [buildTest({ ph: 7.5 }, { note: 'After rain' })] }),
  );
  await openFromMore('About');
  return platform;
}

test('a screen that throws offers a way back', async () => {
  await openFailingScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
});

test('a screen that throws offers an export of all data', async () => {
  const shareFile = jest.spyOn((await openFailingScreen()).files, 'shareFile');
  await pressButton('Export all my data');
  await waitFor(() => expect(shareFile.mock.lastCall[0].content).toContain('After rain'));
});
