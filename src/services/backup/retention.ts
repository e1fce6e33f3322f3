// Every list here is ordered by when its files were written, newest first, and not by `createdAt`:
// a clock that is set back must not make the latest file look like the oldest.
import { DAY_MS } from '../logbook/time';

const NEWEST_BACKUP_COUNT = 10;
const LOCAL_COPY_DAY_COUNT = 5;

interface RetainedFile {
  createdAt: number;
  entryCount: number;
}

function selectFirstPerPeriod<T extends RetainedFile>(
  files: readonly T[],
  getPeriod: (time: number) => string | number,
): T[] {
  const periods = files.map((file) => getPeriod(file.createdAt));
  return files.filter((file, index) => periods.indexOf(getPeriod(file.createdAt)) === index);
}

/** The file with the most entries is always kept, so that a mass deletion cannot expire it. */
function selectExpiredFiles<T extends RetainedFile>(
  files: readonly T[],
  keptFiles: readonly T[],
): T[] {
  const maxEntryCount = Math.max(...files.map((file) => file.entryCount));
  const largestFile = files.find((file) => file.entryCount === maxEntryCount);
  return files.filter((file) => file !== largestFile && !keptFiles.includes(file));
}

/** Keeps the newest NEWEST_BACKUP_COUNT, the newest of each UTC month, and the largest. */
export function selectExpiredBackups<T extends RetainedFile>(backups: readonly T[]): T[] {
  const monthly = selectFirstPerPeriod(backups, (time) => new Date(time).toISOString().slice(0, 7));
  return selectExpiredFiles(backups, [...backups.slice(0, NEWEST_BACKUP_COUNT), ...monthly]);
}

/** Keeps the newest of each of the last LOCAL_COPY_DAY_COUNT UTC days with one, and the largest. */
export function selectExpiredCopies<T extends RetainedFile>(copies: readonly T[]): T[] {
  const daily = selectFirstPerPeriod(copies, (time) => Math.floor(time / DAY_MS));
  return selectExpiredFiles(copies, daily.slice(0, LOCAL_COPY_DAY_COUNT));
}
