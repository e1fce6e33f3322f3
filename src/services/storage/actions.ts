import type { DeviceState } from '../logbook/records/deviceState';
import type { WaterTest } from '../logbook/records/entries';
import type { Pool } from '../logbook/records/pool';
import { getRecordIds, type RecordIds, type RecordSet } from '../logbook/records/recordSet';
import type { Settings } from '../logbook/records/settings';
import { collectRecords } from './state';
import type { Store } from './store';

/** Everything that a backup holds. */
export interface UserData {
  records: RecordSet;
  settings: Settings;
}

/** Each action is one transaction, and rejects if it is not stored. */
export interface Actions {
  /** Inserts or replaces by id. Undoing a delete saves the same record again. */
  saveRecords: (records: Partial<RecordSet>) => Promise<void>;
  deleteRecords: (ids: Omit<RecordIds, 'pools'>) => Promise<void>;
  /** Saves the pool and makes it the active one. */
  addPool: (pool: Pool) => Promise<void>;
  updatePool: (poolId: string, getUpdate: (pool: Pool) => Partial<Pool>) => Promise<void>;
  /** Also deletes the pool's entries and its test draft. */
  deletePool: (poolId: string) => Promise<void>;
  /** Saves the test and discards its pool's draft, so a crash cannot keep both. */
  saveDraftedTest: (test: WaterTest) => Promise<void>;
  updateSettings: (update: Partial<Settings>) => Promise<void>;
  updateDeviceState: (getUpdate: (state: DeviceState) => Partial<DeviceState>) => Promise<void>;
  readUserData: () => Promise<UserData>;
  replaceUserData: (data: UserData) => Promise<void>;
}

export function createActions(store: Store): Actions {
  const { commitChanges } = store;
  return {
    saveRecords: (records) => commitChanges(() => ({ put: records })),

    deleteRecords: (ids) => commitChanges(() => ({ remove: ids })),

    addPool: (pool) =>
      commitChanges(({ settings }) => ({
        put: { pools: [pool] },
        settings: { ...settings, activePoolId: pool.id },
      })),

    updatePool: (poolId, getUpdate) =>
      commitChanges(({ pools }) => {
        const pool = pools.find(({ id }) => id === poolId);
        if (!pool) throw new RangeError(`Unknown poolId ${poolId}`);
        return { put: { pools: [{ ...pool, ...getUpdate(pool) }] } };
      }),

    async deletePool(poolId) {
      await store.waitForHistory();
      await commitChanges(({ logs, settings, deviceState }) => ({
        remove: { ...getRecordIds(logs[poolId] ?? {}), pools: [poolId] },
        settings:
          settings.activePoolId === poolId ? { ...settings, activePoolId: null } : undefined,
        deviceState: removeTestDraft(deviceState, poolId),
      }));
    },

    saveDraftedTest: (test) =>
      commitChanges(({ deviceState }) => ({
        put: { tests: [test] },
        deviceState: removeTestDraft(deviceState, test.poolId),
      })),

    updateSettings: (update) =>
      commitChanges(({ settings }) => ({ settings: { ...settings, ...update } })),

    updateDeviceState: (getUpdate) =>
      commitChanges(({ deviceState }) => ({
        deviceState: { ...deviceState, ...getUpdate(deviceState) },
      })),

    async readUserData() {
      await store.waitForHistory();
      const state = store.getState();
      return { records: collectRecords(state), settings: state.settings };
    },

    async replaceUserData({ records, settings }) {
      await store.waitForHistory();
      await commitChanges((state) => ({
        put: records,
        remove: getRecordIds(collectRecords(state)),
        settings,
      }));
    },
  };
}

function removeTestDraft(deviceState: DeviceState, poolId: string): DeviceState {
  const testDrafts = { ...deviceState.testDrafts };
  delete testDrafts[poolId];
  return { ...deviceState, testDrafts };
}
