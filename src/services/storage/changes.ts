import type { DeviceState } from '../logbook/records/deviceState';
import { deviceStateSchema } from '../logbook/records/deviceState';
import {
  type Collection,
  RECORD_SCHEMAS,
  type RecordIds,
  type RecordSet,
  type RecordTypes,
} from '../logbook/records/recordSet';
import { type Settings, settingsSchema } from '../logbook/records/settings';
import { mapInSlices } from '../scheduling/timeSlicing';

/** One atomic write. `put` inserts or replaces by id, and wins over `remove` for the same id. */
export interface Changes {
  put?: Partial<RecordSet>;
  remove?: RecordIds;
  settings?: Settings;
  deviceState?: DeviceState;
}

/** The lists that parseRecords returned. Lists and records are immutable, so they stay valid. */
const collectionsByParsedList = new WeakMap<readonly unknown[], Collection>();

/** Rejects with a ZodError for an invalid record. Its own result is not parsed a second time. */
export async function parseRecords<Key extends Collection>(
  collection: Key,
  rawRecords: readonly unknown[] = [],
  signal?: AbortSignal,
): Promise<readonly RecordTypes[Key][]> {
  if (collectionsByParsedList.get(rawRecords) === collection) {
    return rawRecords as readonly RecordTypes[Key][];
  }
  const schema = RECORD_SCHEMAS[collection];
  const records = await mapInSlices(rawRecords, (record) => schema.parse(record), { signal });
  collectionsByParsedList.set(records, collection);
  return records;
}

/** Throws a ZodError for any record that a restore would reject, so none is ever stored. */
export async function parseChanges(changes: Changes): Promise<Changes> {
  const { put = {} } = changes;
  return {
    put: {
      pools: await parseRecords('pools', put.pools),
      chemicals: await parseRecords('chemicals', put.chemicals),
      maintenanceItems: await parseRecords('maintenanceItems', put.maintenanceItems),
      tests: await parseRecords('tests', put.tests),
      additions: await parseRecords('additions', put.additions),
      maintenanceEvents: await parseRecords('maintenanceEvents', put.maintenanceEvents),
    },
    remove: changes.remove,
    settings: changes.settings && settingsSchema.parse(changes.settings),
    deviceState: changes.deviceState && deviceStateSchema.parse(changes.deviceState),
  };
}
