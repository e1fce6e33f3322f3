import { fireEvent, screen } from '@testing-library/react-native';

import { buildTest, buildUserData } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function openReport() {
  const platform = await renderApp(buildUserData({ tests: [buildTest({ ph: 7.5 })] }));
  fireEvent.press(screen.getByText('More'));
  fireEvent.press(await screen.findByText('Service report'));
  await screen.findByText('Water test');
  return platform.files;
}

test('a double tap shares one PDF, on the paper of the region', async () => {
  const files = await openReport();
  fireEvent.press(screen.getByText('Send PDF'));
  fireEvent.press(screen.getByText('Send PDF'));
  await screen.findByText('Report shared');
  expect(files.sharedPdfs).toMatchObject([
    { name: 'Report-7-15-2026-Back-garden.pdf', paperSize: 'letter' },
  ]);
});

test('a PDF that cannot be written shows an error', async () => {
  const files = await openReport();
  files.shareResult = new Error('ENOSPC');
  fireEvent.press(screen.getByText('Send PDF'));
  expect(await screen.findByText(/^Could not create the report/)).toBeOnTheScreen();
});
