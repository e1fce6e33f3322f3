import { customAlphabet } from 'nanoid/non-secure';

const NAME_PATTERN = /^limpid-(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z-\w+-\w+-(\d+)\.json$/;

/** What a listing can show about a backup without reading it. */
export interface BackupInfo {
  name: string;
  createdAt: number;
  /** Tests, additions and maintenance events. */
  entryCount: number;
}

/** Lower case, because some file systems ignore case. */
export const createRandomToken = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 6);

/** Unique, so that no write replaces a file, even from two devices in the same second. */
export function createBackupFileName(
  { createdAt, entryCount }: Omit<BackupInfo, 'name'>,
  installId: string,
): string {
  const time = new Date(createdAt).toISOString().replace(/[-:]|\.\d+/g, '');
  return `limpid-${time}-${installId}-${createRandomToken()}-${entryCount}.json`;
}

export function parseBackupFileName(name: string): BackupInfo | null {
  const match = NAME_PATTERN.exec(name);
  if (!match) return null;
  const [, year, month, day, hour, minute, second, entryCount] = match;
  const createdAt = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  return Number.isNaN(createdAt) ? null : { name, createdAt, entryCount: Number(entryCount) };
}
