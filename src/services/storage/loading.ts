import type { Database } from '@nozbe/watermelondb';
import type { StoreApi } from 'zustand/vanilla';

import { findActivePool } from '../logbook/activePool';
import { EMPTY_POOL_LOG, mergeEntries, type PoolLog } from '../logbook/poolLog';
import { deviceStateSchema } from '../logbook/records/deviceState';
import type { Collection, EntryCollection, RecordTypes } from '../logbook/records/recordSet';
import { type Settings, settingsSchema } from '../logbook/records/settings';
import { yieldToEventLoop } from '../scheduling/timeSlicing';
import {
  fetchEntryPage,
  fetchRecentLog,
  fetchRecords,
  fetchSettingsRow,
  PAGE_SIZE,
  type SettingsRowId,
} from './queries';
import type { RowIndex } from './rowIndex';
import { TABLE_NAMES } from './schema';
import { compareIds, comparePools, type StoreState } from './state';

export interface Connection {
  database: Database;
  rowIndex: RowIndex;
}

async function loadSettingsRow(
  { database, rowIndex }: Connection,
  id: SettingsRowId,
): Promise<unknown> {
  const row = await fetchSettingsRow(database, id);
  if (row !== undefined) rowIndex.addNewRecords(TABLE_NAMES.settings, [{ id }]);
  return row;
}

async function loadRecords<Key extends Collection>(
  { database, rowIndex }: Connection,
  collection: Key,
): Promise<RecordTypes[Key][]> {
  return rowIndex.addNewRecords(TABLE_NAMES[collection], await fetchRecords(database, collection));
}

async function loadRecentEntries(
  { database, rowIndex }: Connection,
  poolId: string,
): Promise<PoolLog> {
  const log = await fetchRecentLog(database, poolId);
  return {
    tests: rowIndex.addNewRecords(TABLE_NAMES.tests, log.tests),
    additions: rowIndex.addNewRecords(TABLE_NAMES.additions, log.additions),
    maintenanceEvents: rowIndex.addNewRecords(TABLE_NAMES.maintenanceEvents, log.maintenanceEvents),
  };
}

/** The pool's entries that are not in memory yet. */
async function loadRemainingEntries<Key extends EntryCollection>(
  { database, rowIndex }: Connection,
  collection: Key,
  poolId: string,
): Promise<RecordTypes[Key][]> {
  const entries: RecordTypes[Key][] = [];
  let page: RecordTypes[Key][] = [];
  do {
    await yieldToEventLoop();
    // A reader excludes writers, so the page and the row index agree.
    await database.read(async () => {
      page = await fetchEntryPage(database, collection, poolId, page.at(-1));
      entries.push(...rowIndex.addNewRecords(TABLE_NAMES[collection], page));
    });
  } while (page.length === PAGE_SIZE);
  return entries.reverse();
}

function addEntries(state: StoreState, poolId: string, entries: PoolLog): StoreState {
  if (Object.values(entries).every((collection) => collection.length === 0)) return state;
  const log = state.logs[poolId] ?? EMPTY_POOL_LOG;
  const mergedLog = {
    tests: mergeEntries(log.tests, entries.tests),
    additions: mergeEntries(log.additions, entries.additions),
    maintenanceEvents: mergeEntries(log.maintenanceEvents, entries.maintenanceEvents),
  };
  return { ...state, logs: { ...state.logs, [poolId]: mergedLog } };
}

/** Loads what the dashboard needs: the small tables and the active pool's recent entries. */
export async function loadInitialState(
  connection: Connection,
  defaultSettings: Settings,
): Promise<StoreState> {
  const state: StoreState = {
    settings: settingsSchema.parse(
      (await loadSettingsRow(connection, 'settings')) ?? defaultSettings,
    ),
    deviceState: deviceStateSchema.parse((await loadSettingsRow(connection, 'deviceState')) ?? {}),
    pools: (await loadRecords(connection, 'pools')).sort(comparePools),
    chemicals: (await loadRecords(connection, 'chemicals')).sort(compareIds),
    maintenanceItems: (await loadRecords(connection, 'maintenanceItems')).sort(compareIds),
    logs: {},
    historyStatus: 'loading',
  };
  const activePool = findActivePool(state.pools, state.settings);
  if (!activePool) return state;
  return addEntries(state, activePool.id, await loadRecentEntries(connection, activePool.id));
}

/** Loads the other pools' recent entries, then every older entry, starting with the active pool. */
export async function loadHistory(
  connection: Connection,
  memory: StoreApi<StoreState>,
): Promise<void> {
  const { pools, settings } = memory.getState();
  const activePool = findActivePool(pools, settings);
  if (!activePool) return;
  const otherPools = pools.filter((pool) => pool !== activePool);

  /** A reader waits for the current writer, which derives its state over several time slices. */
  function publishEntries(poolId: string, entries: PoolLog): Promise<void> {
    return connection.database.read(async () =>
      memory.setState((state) => addEntries(state, poolId, entries)),
    );
  }

  for (const { id } of otherPools) {
    await yieldToEventLoop();
    const entries = await connection.database.read(() => loadRecentEntries(connection, id));
    await publishEntries(id, entries);
  }
  for (const { id } of [activePool, ...otherPools]) {
    const entries = {
      tests: await loadRemainingEntries(connection, 'tests', id),
      additions: await loadRemainingEntries(connection, 'additions', id),
      maintenanceEvents: await loadRemainingEntries(connection, 'maintenanceEvents', id),
    };
    await publishEntries(id, entries);
  }
}
