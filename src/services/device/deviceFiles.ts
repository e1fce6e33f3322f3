import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';

import type { Files, PdfDocument, PickedFile, ShareResult, TextFile } from '../platform/files';

/** Under the cache directory, the only app directory that Android's share provider exposes. */
const EXPORTS_DIRECTORY_NAME = 'exports';

/** The receiving app may read a shared file long after the share sheet closes. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1_000;

/** In points. */
const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** In points. Android ignores these and reads the CSS `@page` rule instead. */
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Each export gets a directory named after its time, so it never overwrites an earlier one. */
function createExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, name);
}

function deleteExpiredExports(): void {
  try {
    const exportsDirectory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME);
    if (!exportsDirectory.exists) return;
    for (const directory of exportsDirectory.list()) {
      if (Date.now() - Number(directory.name) > EXPORT_RETENTION_MS) directory.delete();
    }
  } catch {
    // A failed cleanup must not stop the launch. The system also purges the cache.
  }
}

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  try {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    if (success) return 'shared';
    return Platform.OS === 'android' ? 'unknown' : 'cancelled';
  } catch {
    return 'unavailable';
  }
}

async function shareFile({ name, mimeType, content }: TextFile): Promise<ShareResult> {
  const file = createExportFile(name);
  // Synchronous in Expo SDK 57, and a promise from SDK 58.
  await file.write(content);
  return openShareSheet({ url: file.uri, type: mimeType });
}

async function sharePdf({ name, html, paperSize }: PdfDocument): Promise<ShareResult> {
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZES[paperSize],
    margins: IOS_PAGE_MARGINS,
  });
  const file = createExportFile(name);
  await new File(uri).move(file);
  return openShareSheet({ url: file.uri, type: 'application/pdf' });
}

async function pickFile(): Promise<PickedFile | null> {
  // Android providers disagree on a CSV's MIME type, so any narrower filter hides valid files.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    readText: () => file.text(),
  };
}

export function createDeviceFiles(): Files {
  deleteExpiredExports();
  return { shareFile, sharePdf, shareText: (message) => openShareSheet({ message }), pickFile };
}
