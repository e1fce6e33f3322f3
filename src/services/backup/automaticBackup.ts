import type { BackupFailure } from '../logbook/records/backupState';
import { createTimestamp, getDayIndex } from '../logbook/time';
import type { BackupContext } from './backupContext';
import { getBackupState, hasLostMostEntries, runBackup, updateBackupState } from './cloudBackup';
import type { DataSummary } from './dataSummary';
import { listLocalCopies, saveLocalCopy } from './localCopies';

async function saveCopyIfChanged({ platform }: BackupContext, summary: DataSummary): Promise<void> {
  const { localFiles } = platform.backup;
  const [latestCopy] = await listLocalCopies(localFiles);
  if (latestCopy?.fingerprint === summary.fingerprint) return;
  const createdAt = platform.clock.getTime();
  await saveLocalCopy(localFiles, summary, { kind: 'automatic', createdAt });
}

/** Calendar days are compared for equality, so a clock that was once ahead suspends nothing. */
function isBackupDue(context: BackupContext, { fingerprint }: DataSummary): boolean {
  const { isAutomatic, writtenBackups } = getBackupState(context);
  const [lastBackup] = writtenBackups;
  if (!isAutomatic) return false;
  if (!lastBackup) return true;
  const todayIndex = getDayIndex(createTimestamp(context.platform.clock.getTime()));
  const backupDayIndex = getDayIndex(createTimestamp(lastBackup.createdAt));
  return lastBackup.fingerprint !== fingerprint && backupDayIndex !== todayIndex;
}

/**
 * Saves a local copy if the data changed, and a backup if one is due. Resolves to the reason of a
 * failed backup if it needs the user, which being offline does not.
 */
export async function runAutomaticTasks(context: BackupContext): Promise<BackupFailure | null> {
  const summary = await context.readSummary();
  if (summary.data.records.pools.length === 0) return null;
  // A failed copy is retried on the next run, and must not prevent the backup.
  await saveCopyIfChanged(context, summary).catch(() => undefined);
  const { lastFailure } = getBackupState(context);
  if (lastFailure === 'fewerEntries' && !hasLostMostEntries(context, summary)) {
    await updateBackupState(context, { lastFailure: null });
  }
  if (!isBackupDue(context, summary)) return null;

  const result = await runBackup(context);
  return result.status === 'failed' && result.reason !== 'offline' ? result.reason : null;
}
