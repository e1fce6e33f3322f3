import { ENTRY_COLLECTIONS } from '../logbook/records/recordSet';
import type { UserData } from '../storage/actions';
import type { StoreState } from '../storage/state';
import type { StorageContext } from '../storage/storageContext';
import { computeChecksum } from './snapshot/checksum';
import { countRecords, MAX_SNAPSHOT_RECORD_COUNT, sumCounts } from './snapshot/snapshotFormat';

export interface DataSummary {
  data: UserData;
  entryCount: number;
  /** Equal for equal data, so a change is detected across restarts without a stored flag. */
  fingerprint: string;
}

export function hasUserDataChanged(state: StoreState, previous: StoreState): boolean {
  const keys = ['pools', 'chemicals', 'maintenanceItems', 'logs', 'settings'] as const;
  return keys.some((key) => state[key] !== previous[key]);
}

async function summarizeData(data: UserData): Promise<DataSummary> {
  const { records } = data;
  // Switching pools is not a change that needs a backup.
  const settings = { ...data.settings, activePoolId: null };
  // serializeSnapshot refuses data past the limit, and hashing it first would delay the refusal.
  const isTooLarge = sumCounts(countRecords(records)) > MAX_SNAPSHOT_RECORD_COUNT;
  return {
    data,
    entryCount: ENTRY_COLLECTIONS.reduce((total, name) => total + records[name].length, 0),
    fingerprint: isTooLarge ? '' : await computeChecksum({ createdAt: 0, settings, records }),
  };
}

/** Returns a function that summarizes the stored data, and rescans it only after a change. */
export function createSummaryReader({
  store,
  actions,
}: StorageContext): () => Promise<DataSummary> {
  let summary: Promise<DataSummary> | null = null;
  store.subscribe((state, previous) => {
    if (hasUserDataChanged(state, previous)) summary = null;
  });
  return () => (summary ??= actions.readUserData().then(summarizeData));
}
