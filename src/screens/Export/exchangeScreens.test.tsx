import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildUserData } from '../../../test/builders';
import { createPickedFile } from '../../../test/doubles/fakeFiles';
import { openFromMore, pressButton, readAppData, renderApp } from '../../../test/renderApp';

async function openScreen(name: string) {
  const platform = await renderApp(buildUserData());
  await openFromMore(name);
  return platform;
}

async function importFrenchSample() {
  const platform = await openScreen('Import a log');
  const bytes = readFileSync('test/fixtures/logs/french-excel.csv');
  platform.files.pickedFile = createPickedFile('carnet.csv', bytes);
  await pressButton('Choose a file');
  await pressButton('Import');
  await screen.findByText('Log imported');
  return platform;
}

test.each([
  ['cancelled', /canceled, so the file was not sent/],
  ['unavailable', /not available, so the file was not sent/],
  [new Error('ENOSPC'), /Could not create the file/],
] as const)('an export that ends in %s says so', async (shareResult, message) => {
  const platform = await openScreen('Export');
  platform.files.shareResult = shareResult;
  await pressButton('Share file');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a Windows-1252 file keeps its accents with Expo’s UTF-8-only TextDecoder', async () => {
  const { records } = await readAppData(await importFrenchSample());
  expect(records.tests[0].note).toBe('eau légèrement trouble');
});

test('undoing an import removes its tests', async () => {
  const platform = await importFrenchSample();
  await pressButton('Undo this import');
  await screen.findByText('Import undone');
  expect((await readAppData(platform)).records.tests).toEqual([]);
});
