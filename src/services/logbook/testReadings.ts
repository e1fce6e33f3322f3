import { isDerivedParameter, type Parameter, PARAMETERS } from '../chemistry/parameters';
import { getStatus, type Status, type TargetRange } from '../chemistry/targets/targetRange';
import type { PoolLog } from './poolLog';
import type { WaterTest } from './records/entries';
import type { Pool } from './records/pool';
import { getSnapshotValue, getTestSnapshot, type TestSnapshot } from './water/testSnapshots';
import { type DatedReading, getComparableValue } from './water/timeline';

/** One value of a past test, with its status against the target of that time. */
export interface TestReading extends Omit<DatedReading, 'utcOffsetMinutes'> {
  parameter: Parameter;
  target: TargetRange;
  status: Status;
}

export function getTestReading(
  pool: Pool,
  snapshot: TestSnapshot,
  parameter: Parameter,
): TestReading | undefined {
  const value = getSnapshotValue(pool, snapshot, parameter);
  if (value === undefined) return undefined;
  const { test, targets } = snapshot;
  const offScale = isDerivedParameter(parameter) ? undefined : test.offScale?.[parameter];
  const target = targets[parameter];
  const status = getStatus(parameter, getComparableValue({ value, offScale }), target);
  return { parameter, value, offScale, target, status, test, at: test.at };
}

/** Everything that `test` measured, then the pool's enabled indices, in display order. */
export function listTestReadings(pool: Pool, log: PoolLog, test: WaterTest): TestReading[] {
  const snapshot = getTestSnapshot(pool, log, test);
  return PARAMETERS.filter(
    (parameter) => !isDerivedParameter(parameter) || snapshot.targets[parameter].enabled,
  ).flatMap((parameter) => getTestReading(pool, snapshot, parameter) ?? []);
}
