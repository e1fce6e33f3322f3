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

function parseRecords<Key extends Collection>(
  collection: Key,
  changes: Changes,
): Promise<RecordTypes[Key][]> {
  const records: readonly unknown[] = changes.put?.[collection] ?? [];
  return mapInSlices(records, (record) => RECORD_SCHEMAS[collection].parse(record));
}

/** Throws a ZodError for any record that a restore would reject, so none is ever stored. */
export async function parseChanges(changes: Changes): Promise<Changes> {
  return {
    put: {
      pools: await parseRecords('pools', changes),
      chemicals: await parseRecords('chemicals', changes),
      maintenanceItems: await parseRecords('maintenanceItems', changes),
      tests: await parseRecords('tests', changes),
      additions: await parseRecords('additions', changes),
      maintenanceEvents: await parseRecords('maintenanceEvents', changes),
    },
    remove: changes.remove,
    settings: changes.settings && settingsSchema.parse(changes.settings),
    deviceState: changes.deviceState && deviceStateSchema.parse(changes.deviceState),
  };
}
