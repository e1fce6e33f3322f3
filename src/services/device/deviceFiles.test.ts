import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { fileSystem, resetFileSystem } from '../../../test/doubles/expoFileSystem';
import { DAY_MS, HOUR_MS } from '../logbook/time';
import { createFileName } from '../platform/fileName';
import { createDeviceFiles } from './deviceFiles';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/doubles/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CSV = { name: createFileName(['A/B é'], 'csv'), mimeType: 'text/csv', content: 'Date,pH' };

let attachments: { uri: string; contentAtOpening: string | undefined }[];
let isDismissed: boolean;

function readFile(uri: string) {
  return fileSystem.files.get(uri)?.toString();
}

function setTime(time: number) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

beforeEach(() => {
  resetFileSystem();
  setTime(0);
  attachments = [];
  isDismissed = false;
  jest.mocked(Share.open).mockImplementation(async ({ url, failOnCancel = true }) => {
    if (!url.startsWith('file:///cache/')) throw new Error(`${url} is outside the cache`);
    attachments.push({ uri: url, contentAtOpening: readFile(url) });
    if (isDismissed && failOnCancel) throw new Error('User did not share');
    return { success: !isDismissed, message: isDismissed ? 'CANCELED' : '' };
  });
});

afterEach(() => jest.restoreAllMocks());

test('attaches the whole file under its final name', async () => {
  expect(await createDeviceFiles().shareFile(CSV)).toBe('shared');
  expect(attachments).toEqual([
    { uri: expect.stringMatching(/\/A-B-é\.csv$/), contentAtOpening: 'Date,pH' },
  ]);
});

test('keeps the file for a late reader, through a relaunch and a second export', async () => {
  await createDeviceFiles().shareFile(CSV);
  setTime(HOUR_MS);
  await createDeviceFiles().shareFile({ ...CSV, content: 'newer' });
  expect(readFile(attachments[0].uri)).toBe('Date,pH');
});

test('deletes exports older than a day at launch', async () => {
  await createDeviceFiles().shareFile(CSV);
  setTime(2 * DAY_MS);
  createDeviceFiles();
  expect(fileSystem.files.size).toBe(0);
});

test('trusts a reported cancellation on iOS only', async () => {
  isDismissed = true;
  expect(await createDeviceFiles().shareFile(CSV)).toBe(
    Platform.OS === 'ios' ? 'cancelled' : 'unknown',
  );
});

test('reports a share sheet that does not open', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));
  expect(await createDeviceFiles().shareText('pH 7.5')).toBe('unavailable');
});

test('never shares a partly written file', async () => {
  fileSystem.isDiskFull = true;
  await expect(createDeviceFiles().shareFile(CSV)).rejects.toThrow('ENOSPC');
  expect(attachments).toEqual([]);
});

test('gives a printed PDF its final name before sharing it', async () => {
  const uri = 'file:///cache/8f3a.pdf';
  fileSystem.files.set(uri, Buffer.from('%PDF'));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  await createDeviceFiles().sharePdf({ name: 'Report.pdf', html: '', paperSize: 'a4' });
  expect(attachments).toEqual([
    { uri: expect.stringMatching(/\/Report\.pdf$/), contentAtOpening: '%PDF' },
  ]);
});

test('gives a picked file its original name, and the size of its copy', async () => {
  const uri = 'file:///cache/8f3a';
  fileSystem.files.set(uri, Buffer.from('Date,pH'));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'log.csv', lastModified: 0 }] });
  expect(await createDeviceFiles().pickFile()).toMatchObject({ name: 'log.csv', sizeBytes: 7 });
});

test('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceFiles().pickFile()).toBeNull();
});
