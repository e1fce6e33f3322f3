import type { BackupState, WrittenBackup } from '../logbook/records/backupState';
import { type BackupFile, BackupStoreError } from '../platform/backup';
import { createBackupFileName } from '../platform/backupFileName';
import { TaskCancelledError } from '../scheduling/timeSlicing';
import type { BackupContext } from './backupContext';
import { type BackupResult, captureResult } from './backupResult';
import type { DataSummary } from './dataSummary';
import { selectExpiredBackups } from './retention';
import { serializeSnapshot } from './snapshot/serializeSnapshot';

/** Deleting a few entries from a short log needs no confirmation. */
const MIN_SUSPICIOUS_ENTRY_LOSS = 10;
/** Keeps the device state small. Older backups are monthly ones, which are never pruned. */
const MAX_RECORDED_BACKUP_COUNT = 15;

export function getBackupState({ store }: BackupContext): BackupState {
  return store.getState().deviceState.backup;
}

export function updateBackupState(
  { actions }: BackupContext,
  update: Partial<BackupState>,
): Promise<void> {
  return actions.updateDeviceState(({ backup }) => ({ backup: { ...backup, ...update } }));
}

export async function pickDirectory(context: BackupContext): Promise<void> {
  const directoryUri = await context.platform.backup.store.pickDirectory?.();
  if (!directoryUri) throw new TaskCancelledError();
  await updateBackupState(context, { directoryUri, lastFailure: null });
}

export async function createBackupFile(
  { platform }: BackupContext,
  { data, entryCount }: DataSummary,
  createdAt: number,
): Promise<BackupFile> {
  if (data.records.pools.length === 0) throw new RangeError('A backup needs at least one pool');
  return {
    name: createBackupFileName({ createdAt, entryCount }, await platform.backup.getInstallId()),
    content: await serializeSnapshot({ ...data, createdAt }),
  };
}

/** Records `backup`, then prunes. A failed deletion is ignored. */
async function recordBackup(context: BackupContext, backup: WrittenBackup): Promise<void> {
  // The system can copy the device state to a new install, which must not prune the old files.
  const ownBackups = [backup, ...getBackupState(context).writtenBackups].filter(
    (other) => other.installId === backup.installId && other.directoryUri === backup.directoryUri,
  );
  const expiredBackups = selectExpiredBackups(ownBackups);
  const writtenBackups = ownBackups
    .filter((other) => !expiredBackups.includes(other))
    .slice(0, MAX_RECORDED_BACKUP_COUNT);
  await updateBackupState(context, { writtenBackups, lastFailure: null });
  const { remove } = context.platform.backup.store;
  await Promise.allSettled(expiredBackups.map(({ fileId }) => remove(fileId)));
}

async function writeBackup(context: BackupContext, summary: DataSummary): Promise<void> {
  const { backup, clock } = context.platform;
  const { directoryUri } = getBackupState(context);
  const availability = await backup.store.isAvailable(directoryUri);
  if (availability !== true) throw new BackupStoreError(availability);

  const createdAt = clock.getTime();
  const file = await createBackupFile(context, summary, createdAt);
  await recordBackup(context, {
    fileId: await backup.store.write(file, directoryUri),
    installId: await backup.getInstallId(),
    directoryUri,
    createdAt,
    entryCount: summary.entryCount,
    fingerprint: summary.fingerprint,
  });
}

export function hasLostMostEntries(context: BackupContext, { entryCount }: DataSummary): boolean {
  const lostCount = (getBackupState(context).writtenBackups[0]?.entryCount ?? 0) - entryCount;
  return lostCount > entryCount && lostCount >= MIN_SUSPICIOUS_ENTRY_LOSS;
}

export interface BackupOptions {
  /** Without it, data with under half of the last backup's entries fails with 'fewerEntries'. */
  allowsFewerEntries?: boolean;
}

/** Writes a new backup. A failure is also stored, so that the Backup screen can explain it later. */
export async function runBackup(
  context: BackupContext,
  { allowsFewerEntries }: BackupOptions = {},
): Promise<BackupResult> {
  const summary = await context.readSummary();
  const result: BackupResult =
    !allowsFewerEntries && hasLostMostEntries(context, summary)
      ? { status: 'failed', reason: 'fewerEntries' }
      : await captureResult(() => writeBackup(context, summary), 'writeFailed');
  if (result.status === 'failed') {
    // A full disk fails this write too, and `result` still reports the failure.
    await updateBackupState(context, { lastFailure: result.reason }).catch(() => undefined);
  }
  return result;
}
