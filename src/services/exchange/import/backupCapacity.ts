import { measureRecordBytes } from '../../backup/snapshot/lineLayout';
import {
  countRecords,
  MAX_SNAPSHOT_BYTES,
  MAX_SNAPSHOT_RECORD_COUNT,
  sumCounts,
} from '../../backup/snapshot/snapshotFormat';
import type { RecordSet } from '../../logbook/records/recordSet';
import { ImportError } from '../importError';

/** The rest of each backup limit is reserved for the entries that are logged after the import. */
const MAX_CAPACITY_FRACTION = 0.95;

/** Rejects with an ImportError if `stored` and `added` together would be too large to back up. */
export async function assertBackupCapacity(
  stored: RecordSet,
  added: RecordSet,
  signal?: AbortSignal,
): Promise<void> {
  const addedCount = sumCounts(countRecords(added));
  if (addedCount === 0) return;

  const recordCount = sumCounts(countRecords(stored)) + addedCount;
  if (recordCount > MAX_SNAPSHOT_RECORD_COUNT * MAX_CAPACITY_FRACTION) {
    throw new ImportError({ kind: 'backupLimit' });
  }
  const storedBytes = await measureRecordBytes(stored, signal);
  const addedBytes = await measureRecordBytes(added, signal);
  if (storedBytes + addedBytes > MAX_SNAPSHOT_BYTES * MAX_CAPACITY_FRACTION) {
    throw new ImportError({ kind: 'backupLimit' });
  }
}
