import type { SnapshotRefusal } from '../backup/snapshot/snapshotFormat';

export const IMPORT_LIMITS = { sizeBytes: 50_000_000, rowCount: 200_000, columnCount: 300 };

export type ImportRefusal =
  | { kind: 'empty' | 'workbook' | 'noHeader' | 'noRows' | 'unreadable' | 'backupLimit' }
  | { kind: Exclude<SnapshotRefusal, 'tooLarge'> }
  | { kind: 'tooLarge'; limits: typeof IMPORT_LIMITS }
  | { kind: 'unclosedQuote'; rowNumber: number };

export const TOO_LARGE: ImportRefusal = { kind: 'tooLarge', limits: IMPORT_LIMITS };

export class ImportError extends Error {
  readonly refusal: ImportRefusal;

  constructor(refusal: ImportRefusal) {
    super(`Import refused: ${JSON.stringify(refusal)}`);
    this.name = 'ImportError';
    this.refusal = refusal;
  }
}
