import type { Entry } from '../logbook/records/entries';
import { ENTRY_COLLECTIONS } from '../logbook/records/recordSet';
import { mapInSlices } from '../scheduling/timeSlicing';
import type { Changes } from './changes';
import { collectRecords, type StoreState } from './state';

/** `putEntries` and `removedIds`, without the entries that equal their stored versions. */
async function diffEntries(
  storedEntries: readonly Entry[],
  putEntries: readonly Entry[],
  removedIds: readonly string[],
): Promise<{ changedEntries: Entry[]; remainingIds: string[] }> {
  const storedById = new Map<string, Entry>();
  const remainingIds = new Set(removedIds);
  const changedEntries: Entry[] = [];
  await mapInSlices(storedEntries, (entry) => storedById.set(entry.id, entry));
  await mapInSlices(putEntries, (entry) => {
    const stored = storedById.get(entry.id);
    if (stored && JSON.stringify(stored) === JSON.stringify(entry)) remainingIds.delete(entry.id);
    else changedEntries.push(entry);
  });
  return { changedEntries, remainingIds: [...remainingIds] };
}

/** A restore removes every entry and puts most of them back unchanged, which needs no write. */
export async function omitUnchangedEntries(state: StoreState, changes: Changes): Promise<Changes> {
  let { put, remove } = changes;
  for (const collection of ENTRY_COLLECTIONS) {
    const putEntries = put?.[collection];
    const removedIds = remove?.[collection];
    if (!putEntries?.length || !removedIds?.length) continue;
    const diff = await diffEntries(collectRecords(state)[collection], putEntries, removedIds);
    put = { ...put, [collection]: diff.changedEntries };
    remove = { ...remove, [collection]: diff.remainingIds };
  }
  return { ...changes, put, remove };
}
