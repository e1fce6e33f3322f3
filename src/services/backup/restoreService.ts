import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entry } from '../logbook/records/entries';
import { ENTRY_COLLECTIONS } from '../logbook/records/recordSet';
import { type BackupInfo, parseBackupFileName } from '../platform/backupFileName';
import { mapInSlices, TaskCancelledError } from '../scheduling/timeSlicing';
import type { UserData } from '../storage/actions';
import type { BackupContext } from './backupContext';
import { type BackupResult, captureResult } from './backupResult';
import { listLocalCopies, type LocalCopy, saveLocalCopy } from './localCopies';
import { parseSnapshot } from './snapshot/parseSnapshot';
import { assertSizeWithinLimit, type Snapshot } from './snapshot/snapshotFormat';

export type RestoreSource = { kind: 'cloud' | 'localCopy'; name: string } | { kind: 'pickedFile' };

export interface RestorePreview {
  snapshot: Snapshot;
  currentData: UserData;
  /** The number of current entries that `snapshot` lacks. */
  removedEntryCount: number;
}

export interface RestoreService {
  /** False where backups are found through the file picker only. */
  canListBackups: boolean;
  /** Newest first. */
  listBackups: (signal?: AbortSignal) => Promise<BackupResult<BackupInfo[]>>;
  listLocalCopies: () => Promise<BackupResult<LocalCopy[]>>;
  /** Reads and validates `source`, and changes nothing. */
  previewRestore: (
    source: RestoreSource,
    signal?: AbortSignal,
  ) => Promise<BackupResult<RestorePreview>>;
  /** Replaces all data in one transaction. The value is the replaced data, also kept as a copy. */
  restoreData: (data: UserData) => Promise<BackupResult<UserData>>;
  /** The number of restores since launch. */
  restoreCount: StoreApi<number>;
}

async function countRemovedEntries(current: UserData, restored: UserData): Promise<number> {
  let removedCount = 0;
  for (const collection of ENTRY_COLLECTIONS) {
    const ids = new Set<string>();
    await mapInSlices<Entry, unknown>(current.records[collection], ({ id }) => ids.add(id));
    await mapInSlices<Entry, unknown>(restored.records[collection], ({ id }) => ids.delete(id));
    removedCount += ids.size;
  }
  return removedCount;
}

export function createRestoreService(context: BackupContext): RestoreService {
  const { actions, platform } = context;
  const { store: backupStore, localFiles } = platform.backup;
  const restoreCount = createStore(() => 0);

  async function listBackups(signal?: AbortSignal): Promise<BackupInfo[]> {
    const names = (await backupStore.list?.(signal)) ?? [];
    return names
      .flatMap((name) => parseBackupFileName(name) ?? [])
      .sort((left, right) => right.createdAt - left.createdAt);
  }

  async function readSource(source: RestoreSource, signal?: AbortSignal): Promise<string> {
    if (source.kind === 'cloud') return backupStore.read(source.name, signal);
    if (source.kind === 'localCopy') return localFiles.read(source.name);
    const file = await platform.files.pickFile();
    if (!file) throw new TaskCancelledError();
    assertSizeWithinLimit(file.sizeBytes);
    return file.readText();
  }

  async function createPreview(
    source: RestoreSource,
    signal?: AbortSignal,
  ): Promise<RestorePreview> {
    const snapshot = await parseSnapshot(await readSource(source, signal), signal);
    const currentData = await actions.readUserData();
    const removedEntryCount = await countRemovedEntries(currentData, snapshot);
    return { snapshot, currentData, removedEntryCount };
  }

  async function replaceData(data: UserData): Promise<UserData> {
    const summary = await context.readSummary();
    if (summary.data.records.pools.length > 0) {
      const createdAt = platform.clock.getTime();
      await saveLocalCopy(localFiles, summary, { kind: 'beforeRestore', createdAt });
    }
    await actions.replaceUserData(data);
    restoreCount.setState((count) => count + 1);
    return summary.data;
  }

  return {
    canListBackups: backupStore.list !== undefined,
    listBackups: (signal) => captureResult(() => listBackups(signal), 'readFailed', signal),
    listLocalCopies: () => captureResult(() => listLocalCopies(localFiles), 'readFailed'),
    previewRestore: (source, signal) =>
      captureResult(() => createPreview(source, signal), 'readFailed', signal),
    restoreData: (data) =>
      context.enqueueTask(() => captureResult(() => replaceData(data), 'restoreFailed')),
    restoreCount,
  };
}
