import type {
  Files,
  PdfDocument,
  PickedFile,
  ShareResult,
  TextFile,
} from '../../src/services/platform/files';

const OBJECT_URL_LIFETIME_MS = 60_000;

async function downloadFile({ name, mimeType, content }: TextFile): Promise<ShareResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return 'shared';
}

/** A page cannot create a PDF, so this downloads the HTML that a phone would print. */
function downloadPrintablePage({ name, html }: PdfDocument): Promise<ShareResult> {
  return downloadFile({ name: `${name}.html`, mimeType: 'text/html', content: html });
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
  };
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveSelection(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? createPickedFile(file) : null);
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

/** Downloads stand in for the share sheet. */
export function createBrowserFiles(): Files {
  return {
    shareFile: downloadFile,
    sharePdf: downloadPrintablePage,
    shareText: (content) => downloadFile({ name: 'message.txt', mimeType: 'text/plain', content }),
    pickFile,
  };
}
