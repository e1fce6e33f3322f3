import type { BackupFailure } from '../logbook/records/backupState';
import { BackupStoreError } from '../platform/backup';
import { TaskCancelledError } from '../scheduling/timeSlicing';
import { SnapshotError } from './snapshot/snapshotFormat';

export type BackupResult<Value = void> =
  | { status: 'done'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: BackupFailure };

/** Never rejects. Once `signal` is aborted the result is 'cancelled', even if `task` succeeds. */
export async function captureResult<Value>(
  task: () => Promise<Value>,
  defaultReason: BackupFailure,
  signal?: AbortSignal,
): Promise<BackupResult<Value>> {
  try {
    const value = await task();
    return signal?.aborted ? { status: 'cancelled' } : { status: 'done', value };
  } catch (error) {
    if (signal?.aborted || error instanceof TaskCancelledError) return { status: 'cancelled' };
    const hasReason = error instanceof BackupStoreError || error instanceof SnapshotError;
    return { status: 'failed', reason: hasReason ? error.reason : defaultReason };
  }
}
