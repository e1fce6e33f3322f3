import type { Parameter } from '../../chemistry/parameters';
import {
  EMPTY_POOL_LOG,
  findIndexAfter,
  findLatestEntry,
  getCommonPrefixLength,
  type PoolLog,
  sliceByTime,
} from '../poolLog';
import type { Entry } from '../records/entries';
import type { Pool } from '../records/pool';
import { getTestReading, type TestReading } from '../testReadings';
import { DAY_MS } from '../time';
import { getTestSnapshot, listTestSnapshots, type TestSnapshot } from '../water/testSnapshots';
import type { TimeSpan } from './periods';

/** At two tests a day, a slow phone computes one block in about a frame. */
const BLOCK_MS = 48 * DAY_MS;

interface Block {
  snapshots: TestSnapshot[];
  readings: Partial<Record<Parameter, TestReading[]>>;
}

type BlocksByStartTime = Map<number, Block>;

const latestBlocksByPool = new WeakMap<Pool, { log: PoolLog; blocks: BlocksByStartTime }>();

/** Computes a log's snapshots and readings on demand, in blocks of time, and keeps them. */
export interface ReadingCache {
  /** The blocks that have a test within `span`, oldest first. Computes nothing. */
  listBlockSpans: (span: TimeSpan) => TimeSpan[];
  listReadings: (parameter: Parameter, span: TimeSpan) => TestReading[];
  /** The snapshots within `span`, preceded by that of the last test before it. */
  listSnapshotsInEffect: (span: TimeSpan) => TestSnapshot[];
}

/** Several times faster than `flat` on Hermes. */
function concatArrays<T>(arrays: T[][]): T[] {
  return ([] as T[]).concat(...arrays);
}

/** The time of the oldest entry that only one of the arrays has, or Infinity if there is none. */
function findFirstChangeTime(left: readonly Entry[], right: readonly Entry[]): number {
  const index = getCommonPrefixLength(left, right);
  return Math.min(left[index]?.at ?? Infinity, right[index]?.at ?? Infinity);
}

/** A block depends on no later entry, so a changed log keeps the blocks before its first change. */
function getBlocks(pool: Pool, log: PoolLog): BlocksByStartTime {
  const latest = latestBlocksByPool.get(pool) ?? { log: EMPTY_POOL_LOG, blocks: new Map() };
  if (latest.log === log) return latest.blocks;
  const changeTime = Math.min(
    findFirstChangeTime(latest.log.tests, log.tests),
    findFirstChangeTime(latest.log.maintenanceEvents, log.maintenanceEvents),
  );
  const blocks = new Map(
    [...latest.blocks].filter(([startTime]) => startTime + BLOCK_MS <= changeTime),
  );
  latestBlocksByPool.set(pool, { log, blocks });
  return blocks;
}

export function getReadingCache(pool: Pool, log: PoolLog): ReadingCache {
  const { tests } = log;
  const blocksByStartTime = getBlocks(pool, log);

  function listBlockSpans(span: TimeSpan): TimeSpan[] {
    const blockSpans = [];
    let test = tests[findIndexAfter(tests, span.startTime - 1)];
    while (test && test.at <= span.endTime) {
      const startTime = Math.floor(test.at / BLOCK_MS) * BLOCK_MS;
      const endTime = startTime + BLOCK_MS - 1;
      blockSpans.push({ startTime, endTime });
      test = tests[findIndexAfter(tests, endTime)];
    }
    return blockSpans;
  }

  function getBlock({ startTime, endTime }: TimeSpan): Block {
    let block = blocksByStartTime.get(startTime);
    if (!block) {
      block = { snapshots: listTestSnapshots(pool, log, startTime, endTime), readings: {} };
      blocksByStartTime.set(startTime, block);
    }
    return block;
  }

  function getBlockReadings({ snapshots, readings }: Block, parameter: Parameter): TestReading[] {
    readings[parameter] ??= snapshots
      .map((snapshot) => getTestReading(pool, snapshot, parameter))
      .filter((reading) => reading !== undefined);
    return readings[parameter];
  }

  return {
    listBlockSpans,

    listReadings(parameter, span) {
      const blocks = listBlockSpans(span).map(getBlock);
      const readings = concatArrays(blocks.map((block) => getBlockReadings(block, parameter)));
      return sliceByTime(readings, span.startTime, span.endTime);
    },

    listSnapshotsInEffect(span) {
      const blocks = listBlockSpans(span).map(getBlock);
      const snapshots = concatArrays(blocks.map((block) => block.snapshots)).filter(
        ({ test }) => test.at >= span.startTime && test.at <= span.endTime,
      );
      const earlierTest = findLatestEntry(tests, span.startTime - 1);
      return earlierTest ? [getTestSnapshot(pool, log, earlierTest)].concat(snapshots) : snapshots;
    },
  };
}
