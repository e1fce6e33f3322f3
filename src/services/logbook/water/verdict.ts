import type { Parameter } from '../../chemistry/parameters';
import { DAY_MS } from '../time';
import { isEssentialParameter } from './guidance';
import type { Guidance } from './guidanceKinds';
import { getCurrentValue, type ParameterStates } from './parameterStates';
import type { WaterHistory } from './waterHistory';

type RetestReason =
  /** A full drain invalidated every reading. */
  | 'refilled'
  | 'oldTest'
  /** The retest time of a dose has passed. */
  | 'afterDose'
  /** A value that the verdict depends on is missing, stale or contradictory. */
  | 'unconfirmed';

export type Verdict =
  | { kind: 'noTests' }
  | { kind: 'retest'; reason: RetestReason; parameters: Parameter[] }
  /** `retestAt` is the earliest retest time of `parameters`. */
  | { kind: 'waitingForRetest'; retestAt: number; parameters: Parameter[] }
  /** Most urgent first. Omits parameters that are information only or await a retest. */
  | { kind: 'outOfRange'; problems: { parameter: Parameter; status: 'low' | 'high' }[] }
  /** The water is at the targets of a clean-up, which are not fit for everyday use. */
  | { kind: 'cleanup' }
  | { kind: 'inRange' };

const MAX_TEST_AGE_MS = 7 * DAY_MS;

function listParameters(guidance: Guidance[]): Parameter[] {
  return guidance.map(({ parameter }) => parameter);
}

function createRetestVerdict(reason: RetestReason, guidance: Guidance[]): Verdict {
  return { kind: 'retest', reason, parameters: listParameters(guidance) };
}

/** A stale value that was in range and moves slowly does not prevent an 'inRange' verdict. */
function isUnconfirmed(
  { parameter, kind, category }: Guidance,
  { pool }: WaterHistory,
  states: ParameterStates,
): boolean {
  if (kind === 'phUnreliable') return true;
  if (kind !== 'retestStale') return category === 'retest' && kind !== 'retestAfterDose';
  return isEssentialParameter(parameter, pool) || states[parameter].measured?.status !== 'ok';
}

/** The verdict of water that needs no treatment now. */
function getSettledVerdict(
  history: WaterHistory,
  states: ParameterStates,
  guidance: Guidance[],
): Verdict {
  const pending = guidance.filter(({ kind }) => kind === 'retestAfterDose');
  const due = pending.filter(({ parameter }) => states[parameter].pendingRetest?.isDue);
  if (due.length > 0) return createRetestVerdict('afterDose', due);

  const unconfirmed = guidance.filter((item) => isUnconfirmed(item, history, states));
  if (unconfirmed.length > 0) return createRetestVerdict('unconfirmed', unconfirmed);
  if (pending.length === 0) return { kind: 'inRange' };

  const parameters = listParameters(pending);
  const retestTimes = parameters.flatMap(
    (parameter) => states[parameter].pendingRetest?.retestAt ?? [],
  );
  return { kind: 'waitingForRetest', retestAt: Math.min(...retestTimes), parameters };
}

/** pH cannot be tested at the shock level, so a clean-up waits only for FC. */
function getCleanupVerdict(
  history: WaterHistory,
  states: ParameterStates,
  guidance: Guidance[],
): Verdict {
  const fcGuidance = guidance.filter(({ parameter }) => parameter === 'fc');
  const verdict = getSettledVerdict(history, states, fcGuidance);
  return verdict.kind === 'inRange' ? { kind: 'cleanup' } : verdict;
}

export function getVerdict(
  history: WaterHistory,
  states: ParameterStates,
  guidance: Guidance[],
): Verdict {
  const { latestTest, readings, now } = history;
  if (!latestTest) return { kind: 'noTests' };
  const retests = guidance.filter(({ category }) => category === 'retest');
  if (Object.keys(readings).length === 0) return createRetestVerdict('refilled', retests);
  if (now - latestTest.at > MAX_TEST_AGE_MS) return createRetestVerdict('oldTest', retests);

  const problems = guidance.flatMap(({ parameter, category }) => {
    const status = getCurrentValue(states[parameter])?.status ?? 'ok';
    return category === 'action' && status !== 'ok' ? [{ parameter, status }] : [];
  });
  if (problems.length > 0) return { kind: 'outOfRange', problems };
  return history.targets.fc.source.kind === 'cleanup'
    ? getCleanupVerdict(history, states, guidance)
    : getSettledVerdict(history, states, guidance);
}
