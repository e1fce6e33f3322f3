import type { PoolLog } from '../../logbook/poolLog';
import type { Entry } from '../../logbook/records/entries';
import type { Pool } from '../../logbook/records/pool';
import { ENTRY_COLLECTIONS, type RecordSet } from '../../logbook/records/recordSet';
import type { Timestamp } from '../../logbook/time';
import { mapInSlices, type TaskOptions } from '../../scheduling/timeSlicing';
import { type LogChoices, type LogQuestion, type LogResult, readLog } from '../reader/readLog';
import type { ReadContext } from '../reader/rows/readEntries';
import { createPhaseOptions } from '../taskPhase';
import {
  assignPools,
  type DestinationChoices,
  type PoolAssignment,
  type SourcePool,
} from './assignPools';
import { assertBackupCapacity } from './backupCapacity';
import { omitById } from './omitById';
import type { ImportSource } from './readImportFile';
import { selectNewEntries } from './selectNewEntries';

export interface ImportChoices extends LogChoices {
  destinations?: DestinationChoices;
}

export interface ImportContext extends ReadContext {
  storedRecords: RecordSet;
  /** The pool from which the import was opened. */
  currentPoolId: string;
}

export type ImportQuestion =
  LogQuestion | { kind: 'pools'; names: string[] } | { kind: 'poolLimit' };

export interface ImportPreview extends Pick<LogResult, 'columns' | 'skippedCells'> {
  dateSettings?: LogResult['dateSettings'];
  /** While it is set, `records` is empty. */
  question?: ImportQuestion;
  poolAssignments: PoolAssignment[];
  /** What the import adds. None of their ids is stored yet. */
  records: RecordSet;
  duplicateCount: number;
  /** The times of the oldest and the newest entry of `records`. */
  period?: { start: Timestamp; end: Timestamp };
}

function listEntries(log: PoolLog): Entry[] {
  return ([] as Entry[]).concat(...ENTRY_COLLECTIONS.map((collection) => log[collection]));
}

async function listNamedPools(entries: PoolLog, signal?: AbortSignal): Promise<SourcePool[]> {
  const names = new Set<string>();
  await mapInSlices(listEntries(entries), ({ poolId }) => names.add(poolId), { signal });
  return [...names].map((name) => ({ key: name, name }));
}

function getPeriod(log: PoolLog): ImportPreview['period'] {
  const entries = listEntries(log);
  if (entries.length === 0) return undefined;
  return {
    start: entries.reduce((oldest, entry) => (entry.at < oldest.at ? entry : oldest)),
    end: entries.reduce((newest, entry) => (entry.at > newest.at ? entry : newest)),
  };
}

function findPoolQuestion(assignments: readonly PoolAssignment[]): ImportQuestion | undefined {
  const [first] = assignments;
  if (!first || assignments.some(({ destinationId }) => destinationId !== null)) return undefined;
  const isBlockedByLimit = assignments.every(({ record, canAddPool }) => record && !canAddPool);
  if (isBlockedByLimit) return { kind: 'poolLimit' };
  return { kind: 'pools', names: assignments.map(({ name }) => name).filter(Boolean) };
}

function listNewPools(
  assignments: readonly PoolAssignment[],
  storedPools: readonly Pool[],
): Pool[] {
  const firstSortOrder = Math.max(-1, ...storedPools.map((pool) => pool.sortOrder)) + 1;
  return assignments
    .flatMap(({ key, record, destinationId, canAddPool }) =>
      record && canAddPool && destinationId === key ? record : [],
    )
    .map((pool, index) => ({ ...pool, sortOrder: firstSortOrder + index }));
}

async function previewRecords(
  incoming: Omit<RecordSet, 'pools'>,
  sourcePools: SourcePool[],
  { destinations }: ImportChoices,
  { storedRecords: stored, currentPoolId }: ImportContext,
  options: TaskOptions,
): Promise<Omit<ImportPreview, 'columns' | 'skippedCells'>> {
  const poolAssignments = assignPools(sourcePools, destinations, {
    pools: stored.pools,
    currentPoolId,
  });
  const question = findPoolQuestion(poolAssignments);
  const destinationIds = new Map(poolAssignments.map((pool) => [pool.key, pool.destinationId]));
  const { entries, duplicateCount } = await selectNewEntries(
    incoming,
    stored,
    destinationIds,
    options,
  );
  const records = {
    ...entries,
    pools: listNewPools(poolAssignments, stored.pools),
    chemicals: question ? [] : omitById(incoming.chemicals, stored.chemicals),
    maintenanceItems: question ? [] : omitById(incoming.maintenanceItems, stored.maintenanceItems),
  };
  await assertBackupCapacity(stored, records, options.signal);
  return { question, poolAssignments, records, duplicateCount, period: getPeriod(entries) };
}

/** Computes what importing `source` would add, or rejects with an ImportError. It stores nothing. */
export async function previewImport(
  source: ImportSource,
  choices: ImportChoices,
  context: ImportContext,
  options: TaskOptions,
): Promise<ImportPreview> {
  if (source.kind === 'snapshot') {
    const { records } = source;
    const pools = records.pools.map((record) => ({ key: record.id, name: record.name, record }));
    const preview = await previewRecords(records, pools, choices, context, options);
    return { ...preview, columns: [], skippedCells: [] };
  }
  const { entries, ...log } = await readLog(
    source.table,
    choices,
    context,
    createPhaseOptions(options, 0, 0.9),
  );
  const records = { ...entries, chemicals: [], maintenanceItems: [] };
  const pools = await listNamedPools(entries, options.signal);
  const preview = await previewRecords(records, pools, choices, context, options);
  return { ...preview, ...log, question: log.question ?? preview.question };
}
