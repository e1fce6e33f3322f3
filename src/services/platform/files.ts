/** Android cannot tell a completed share from a cancelled one, and reports 'unknown'. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown' | 'unavailable';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface PdfDocument {
  name: string;
  html: string;
  paperSize: 'a4' | 'letter';
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Only for files known to be UTF-8. It decodes off the JavaScript thread. */
  readText: () => Promise<string>;
}

/** A share rejects when its file cannot be written. */
export interface Files {
  shareFile: (file: TextFile) => Promise<ShareResult>;
  sharePdf: (pdfDocument: PdfDocument) => Promise<ShareResult>;
  shareText: (text: string) => Promise<ShareResult>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
