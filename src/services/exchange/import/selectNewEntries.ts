import { MEASURED_PARAMETERS } from '../../chemistry/parameters';
import type { PoolLog } from '../../logbook/poolLog';
import type { EntryCollection, RecordTypes } from '../../logbook/records/recordSet';
import { getLocalTimeMs, MINUTE_MS } from '../../logbook/time';
import { mapInSlices, type TaskOptions } from '../../scheduling/timeSlicing';

/** Values compare to three decimals, which absorbs the rounding of an exported unit conversion. */
function roundForKey(value: number | undefined): number | '' {
  return value === undefined ? '' : Math.round(value * 1_000);
}

/** Notes are left out, so editing one does not make the entry look new. */
const CONTENT_KEYS: { [Key in EntryCollection]: (entry: RecordTypes[Key]) => string } = {
  tests: ({ values }) =>
    MEASURED_PARAMETERS.map((parameter) => roundForKey(values[parameter])).join(),
  additions: ({ chemicalId, amount, unit }) => `${chemicalId} ${roundForKey(amount)} ${unit}`,
  maintenanceEvents: ({ items }) =>
    items
      .map(({ itemId }) => itemId)
      .sort()
      .join(),
};

/** Uses the local minute: spreadsheets drop seconds, and the device's time zone can change. */
function getEntryKey<Key extends EntryCollection>(
  collection: Key,
  entry: RecordTypes[Key],
): string {
  const minute = Math.floor(getLocalTimeMs(entry) / MINUTE_MS);
  return `${entry.poolId} ${minute} ${CONTENT_KEYS[collection](entry)}`;
}

/**
 * Moves `incoming` entries to their destination pools, and drops those already `stored` under the
 * same id or with the same content. Each stored entry cancels one incoming entry, so two equal doses
 * in one minute both come in. An entry without a destination is dropped uncounted.
 */
export async function selectNewEntries(
  incoming: PoolLog,
  stored: PoolLog,
  destinationIds: ReadonlyMap<string, string | null>,
  { signal }: TaskOptions,
): Promise<{ entries: PoolLog; duplicateCount: number }> {
  let duplicateCount = 0;

  async function selectFrom<Key extends EntryCollection>(
    collection: Key,
  ): Promise<readonly RecordTypes[Key][]> {
    const incomingEntries = incoming[collection] as readonly RecordTypes[Key][];
    const storedEntries = stored[collection] as readonly RecordTypes[Key][];
    const newEntries: RecordTypes[Key][] = [];
    const storedIds = new Set<string>();
    const storedCounts = new Map<string, number>();
    const storedOffsetsByTime = new Map<number, number>();

    function indexStoredEntry(entry: RecordTypes[Key]): void {
      const key = getEntryKey(collection, entry);
      storedIds.add(entry.id);
      storedOffsetsByTime.set(entry.at, entry.utcOffsetMinutes);
      storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
    }

    function consumeEqualEntry(entry: RecordTypes[Key]): boolean {
      const key = getEntryKey(collection, entry);
      const count = storedCounts.get(key) ?? 0;
      if (count > 0) storedCounts.set(key, count - 1);
      return count > 0;
    }

    function consumeDuplicate(entry: RecordTypes[Key]): boolean {
      if (storedIds.size === 0) return false;
      if (consumeEqualEntry(entry) || storedIds.has(entry.id)) return true;
      // A UTC time keeps its instant, but gets another local time once the device changes zone.
      const utcOffsetMinutes = storedOffsetsByTime.get(entry.at);
      return utcOffsetMinutes !== undefined && consumeEqualEntry({ ...entry, utcOffsetMinutes });
    }

    function addIncomingEntry(sourceEntry: RecordTypes[Key]): void {
      const poolId = destinationIds.get(sourceEntry.poolId);
      if (!poolId) return;
      const entry = poolId === sourceEntry.poolId ? sourceEntry : { ...sourceEntry, poolId };
      if (consumeDuplicate(entry)) duplicateCount += 1;
      else newEntries.push(entry);
    }

    if (incomingEntries.length > 0) await mapInSlices(storedEntries, indexStoredEntry, { signal });
    await mapInSlices(incomingEntries, addIncomingEntry, { signal });
    // The store does not validate a snapshot's own list again.
    const isUnchanged = incomingEntries.every((entry, index) => entry === newEntries[index]);
    return isUnchanged ? incomingEntries : newEntries;
  }

  const entries = {
    tests: await selectFrom('tests'),
    additions: await selectFrom('additions'),
    maintenanceEvents: await selectFrom('maintenanceEvents'),
  };
  return { entries, duplicateCount };
}
