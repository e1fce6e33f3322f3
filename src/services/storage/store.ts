import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_POOL_COUNT } from '../logbook/records/pool';
import { ENTRY_COLLECTIONS } from '../logbook/records/recordSet';
import type { Settings } from '../logbook/records/settings';
import { type Changes, parseChanges } from './changes';
import { createDatabase } from './database';
import { loadHistory, loadInitialState } from './loading';
import { omitUnchangedEntries } from './omitUnchangedEntries';
import { createOperations } from './operations';
import { RowIndex } from './rowIndex';
import { applyChanges, type StoreState } from './state';

export interface Store extends Omit<StoreApi<StoreState>, 'setState'> {
  /**
   * The only write path. `buildChanges` runs after all earlier writes, so it sees their results.
   * The changes are one transaction; after a rejection the database and the state are unchanged.
   */
  commitChanges: (buildChanges: (state: StoreState) => Changes) => Promise<void>;
  /** Resolves once the state holds every entry of every pool. */
  waitForHistory: () => Promise<void>;
}

/** Throws if the changes would exceed the pool limit or store an entry without its pool. */
function assertConsistent(state: StoreState, changes: Changes): void {
  const poolIds = new Set(state.pools.map((pool) => pool.id));
  changes.remove?.pools?.forEach((id) => poolIds.delete(id));
  changes.put?.pools?.forEach((pool) => poolIds.add(pool.id));
  if (poolIds.size > MAX_POOL_COUNT) {
    throw new RangeError(`Pool count ${poolIds.size} exceeds MAX_POOL_COUNT (${MAX_POOL_COUNT})`);
  }
  for (const collection of ENTRY_COLLECTIONS) {
    const orphan = changes.put?.[collection]?.find((entry) => !poolIds.has(entry.poolId));
    if (orphan) {
      throw new RangeError(`${collection} record ${orphan.id} has unknown poolId ${orphan.poolId}`);
    }
  }
}

/** Resolves when the dashboard's data is loaded. The remaining history loads in the background. */
export async function openStore(
  adapter: DatabaseAdapter,
  defaultSettings: Settings,
): Promise<Store> {
  const database = createDatabase(adapter);
  const rowIndex = new RowIndex();
  const initialState = await loadInitialState({ database, rowIndex }, defaultSettings);
  const memory = createStore<StoreState>(() => initialState);

  const historyLoad = loadHistory({ database, rowIndex }, memory);
  historyLoad.then(
    () => memory.setState({ historyStatus: 'loaded' }),
    () => memory.setState({ historyStatus: 'failed' }),
  );

  function commitChanges(buildChanges: (state: StoreState) => Changes): Promise<void> {
    return database.write(async () => {
      const state = memory.getState();
      const parsedChanges = await parseChanges(buildChanges(state));
      assertConsistent(state, parsedChanges);
      const changes = await omitUnchangedEntries(state, parsedChanges);
      const operations = await createOperations(changes, rowIndex);
      await database.adapter.batch(operations);
      const changedRows = await rowIndex.applyOperations(operations);
      memory.setState(await applyChanges(state, changes, changedRows));
    });
  }

  return {
    getState: memory.getState,
    getInitialState: memory.getInitialState,
    subscribe: memory.subscribe,
    commitChanges,
    waitForHistory: () => historyLoad,
  };
}
