import type { LocalFiles } from '../platform/backup';
import type { BackupInfo } from '../platform/backupFileName';
import type { DataSummary } from './dataSummary';
import { selectExpiredBackups, selectExpiredCopies } from './retention';
import { serializeSnapshot } from './snapshot/serializeSnapshot';

const NAME_PATTERN = /^copy-(\d+)-(automatic|beforeRestore)-(\d+)-(\d+)-(\w+)\.json$/;

/** A snapshot in the app's private files. Its name holds all that is known without reading it. */
export interface LocalCopy extends BackupInfo {
  sequenceNumber: number;
  kind: 'automatic' | 'beforeRestore';
  fingerprint: string;
}

function parseCopyName(name: string): LocalCopy | null {
  const [, sequenceNumber, kind, createdAt, entryCount, fingerprint] =
    NAME_PATTERN.exec(name) ?? [];
  if (fingerprint === undefined) return null;
  return {
    name,
    sequenceNumber: Number(sequenceNumber),
    kind: kind as LocalCopy['kind'],
    createdAt: Number(createdAt),
    entryCount: Number(entryCount),
    fingerprint,
  };
}

/** Most recently written first, whatever the clock did in between. */
export async function listLocalCopies(localFiles: LocalFiles): Promise<LocalCopy[]> {
  return (await localFiles.list())
    .flatMap((name) => parseCopyName(name) ?? [])
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

async function pruneCopies(localFiles: LocalFiles, kind: LocalCopy['kind']): Promise<void> {
  const copies = (await listLocalCopies(localFiles)).filter((copy) => copy.kind === kind);
  // Several restores on one day must not discard the data from before the first.
  const selectExpired = kind === 'beforeRestore' ? selectExpiredBackups : selectExpiredCopies;
  await Promise.allSettled(selectExpired(copies).map((copy) => localFiles.remove(copy.name)));
}

/** Older copies are pruned only after the new one has read back identically. */
export async function saveLocalCopy(
  localFiles: LocalFiles,
  { data, entryCount, fingerprint }: DataSummary,
  { kind, createdAt }: Pick<LocalCopy, 'kind' | 'createdAt'>,
): Promise<void> {
  const content = await serializeSnapshot({ ...data, createdAt });
  const [latestCopy] = await listLocalCopies(localFiles);
  const sequenceNumber = (latestCopy?.sequenceNumber ?? 0) + 1;
  const name = `copy-${sequenceNumber}-${kind}-${createdAt}-${entryCount}-${fingerprint}.json`;
  await localFiles.write({ name, content });
  if ((await localFiles.read(name)) !== content) {
    await localFiles.remove(name);
    throw new Error(`${name} did not read back as written`);
  }
  await pruneCopies(localFiles, kind);
}
