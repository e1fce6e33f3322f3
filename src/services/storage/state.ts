import { shallow } from 'zustand/vanilla/shallow';

import { EMPTY_POOL_LOG, mergeEntries, type PoolLog } from '../logbook/poolLog';
import type { DeviceState } from '../logbook/records/deviceState';
import type {
  Collection,
  EntryCollection,
  RecordSet,
  RecordTypes,
} from '../logbook/records/recordSet';
import type { Settings } from '../logbook/records/settings';
import { mapInSlices } from '../scheduling/timeSlicing';
import type { Changes } from './changes';
import type { RowIndex } from './rowIndex';
import { TABLE_NAMES } from './schema';

/** The in-memory copy of the database. An unchanged array keeps its identity across writes. */
export interface StoreState extends Omit<RecordSet, EntryCollection> {
  settings: Settings;
  deviceState: DeviceState;
  /** Keyed by pool id. Holds only recent entries while `historyStatus` is 'loading'. */
  logs: Readonly<Record<string, PoolLog>>;
  historyStatus: 'loading' | 'loaded' | 'failed';
}

interface CollectionChanges<T> {
  putRecords: readonly T[];
  /** The ids of the stored records that are replaced or removed. */
  changedIds: ReadonlySet<string>;
}

function getCollectionChanges<Key extends Collection>(
  changes: Changes,
  collection: Key,
  changedRows: RowIndex,
): CollectionChanges<RecordTypes[Key]> {
  return {
    putRecords: changes.put?.[collection] ?? [],
    changedIds: changedRows.getIds(TABLE_NAMES[collection]),
  };
}

function omitRecords<T extends { id: string }>(
  records: readonly T[],
  ids: ReadonlySet<string>,
): readonly T[] {
  if (ids.size === 0 || !records.some((record) => ids.has(record.id))) return records;
  return records.filter((record) => !ids.has(record.id));
}

function applyToRecords<T extends { id: string }>(
  records: readonly T[],
  { putRecords, changedIds }: CollectionChanges<T>,
  compare: (left: T, right: T) => number,
): readonly T[] {
  if (changedIds.size === 0 && putRecords.length === 0) return records;
  return [...omitRecords(records, changedIds), ...putRecords].sort(compare);
}

function applyToEntries<T extends RecordTypes[EntryCollection]>(
  entries: readonly T[],
  { putRecords, changedIds }: CollectionChanges<T>,
  poolId: string,
): readonly T[] {
  const addedEntries = putRecords.filter((entry) => entry.poolId === poolId);
  return mergeEntries(omitRecords(entries, changedIds), addedEntries);
}

export function comparePools(left: RecordTypes['pools'], right: RecordTypes['pools']): number {
  return left.sortOrder - right.sortOrder || compareIds(left, right);
}

export function compareIds(left: { id: string }, right: { id: string }): number {
  return left.id < right.id ? -1 : 1;
}

/** `changedRows` omits new ids, so that saving a new entry does not scan the logs. */
export async function applyChanges(
  state: StoreState,
  changes: Changes,
  changedRows: RowIndex,
): Promise<Omit<StoreState, 'historyStatus'>> {
  const pools = applyToRecords(
    state.pools,
    getCollectionChanges(changes, 'pools', changedRows),
    comparePools,
  );
  const testChanges = getCollectionChanges(changes, 'tests', changedRows);
  const additionChanges = getCollectionChanges(changes, 'additions', changedRows);
  const eventChanges = getCollectionChanges(changes, 'maintenanceEvents', changedRows);

  const logs: Record<string, PoolLog> = {};
  await mapInSlices(pools, ({ id }) => {
    const log = state.logs[id] ?? EMPTY_POOL_LOG;
    const tests = applyToEntries(log.tests, testChanges, id);
    const additions = applyToEntries(log.additions, additionChanges, id);
    const maintenanceEvents = applyToEntries(log.maintenanceEvents, eventChanges, id);
    const isUnchanged =
      tests === log.tests &&
      additions === log.additions &&
      maintenanceEvents === log.maintenanceEvents;
    logs[id] = isUnchanged ? log : { tests, additions, maintenanceEvents };
  });

  const chemicalChanges = getCollectionChanges(changes, 'chemicals', changedRows);
  const itemChanges = getCollectionChanges(changes, 'maintenanceItems', changedRows);
  return {
    pools,
    logs: shallow(logs, state.logs) ? state.logs : logs,
    chemicals: applyToRecords(state.chemicals, chemicalChanges, compareIds),
    maintenanceItems: applyToRecords(state.maintenanceItems, itemChanges, compareIds),
    settings: changes.settings ?? state.settings,
    deviceState: changes.deviceState ?? state.deviceState,
  };
}

/** Every record in `state`. Complete only once the history is loaded. */
export function collectRecords({
  pools,
  chemicals,
  maintenanceItems,
  logs,
}: StoreState): RecordSet {
  // `concat` copies a long array many times faster than `flatMap`.
  const joinEntries = <T>(getEntries: (log: PoolLog) => readonly T[]): T[] =>
    ([] as T[]).concat(...pools.map((pool) => getEntries(logs[pool.id] ?? EMPTY_POOL_LOG)));
  return {
    pools,
    chemicals,
    maintenanceItems,
    tests: joinEntries((log) => log.tests),
    additions: joinEntries((log) => log.additions),
    maintenanceEvents: joinEntries((log) => log.maintenanceEvents),
  };
}
