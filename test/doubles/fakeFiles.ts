import type {
  Files,
  PdfDocument,
  PickedFile,
  ShareResult,
  TextFile,
} from '../../src/services/platform/files';

interface FakeFiles extends Files {
  /** What each share resolves to. An Error makes it reject, as a full disk does. */
  shareResult: ShareResult | Error;
  /** What the picker returns. Null is a cancelled picker. */
  pickedFile: PickedFile | null;
  sharedFiles: TextFile[];
  sharedPdfs: PdfDocument[];
  sharedTexts: string[];
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    readText: async () => Buffer.from(bytes).toString(),
  };
}

export function createFakeFiles(): FakeFiles {
  async function recordShare<Item>(items: Item[], item: Item) {
    if (files.shareResult instanceof Error) throw files.shareResult;
    items.push(item);
    return files.shareResult;
  }

  const files: FakeFiles = {
    shareResult: 'shared',
    pickedFile: null,
    sharedFiles: [],
    sharedPdfs: [],
    sharedTexts: [],
    shareFile: (file) => recordShare(files.sharedFiles, file),
    sharePdf: (pdfDocument) => recordShare(files.sharedPdfs, pdfDocument),
    shareText: (text) => recordShare(files.sharedTexts, text),
    pickFile: async () => files.pickedFile,
  };
  return files;
}
