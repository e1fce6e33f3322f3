import type { Direction, MeasuredParameter } from '../../chemistry/parameters';
import { MAX_MANAGEABLE_CYA } from '../../chemistry/targets/chlorineLevels';
import { isOutdoorPool } from '../../chemistry/targets/presets';
import { DAY_MS } from '../time';
import { getCurrentValue } from '../water/parameterStates';
import { getCorrectionDirection } from '../water/pendingRetests';
import { type DatedReading, getComparableValue, getReadingsAsOf } from '../water/timeline';
import type { Treatment } from '../water/treatments';
import type { WaterHistory } from '../water/waterHistory';
import type { CleanupContext, CleanupStep } from './cleanupStep';
import { createAdjustmentStep, findRetestStep } from './doseSteps';

/** How long before the start of the clean-up each reading may have been taken. */
const MAX_AGE_DAYS = { fc: 1, ph: 1, ta: 14, cya: 14 };

/** Between the highest everyday ideal and the lowest shock level, so rounding crosses neither. */
const MIN_SHOCK_FC = 9.5;

function isCyaTooHigh(reading: DatedReading | undefined): boolean {
  return reading !== undefined && getComparableValue(reading) > MAX_MANAGEABLE_CYA;
}

function isSkipped({ cleanup }: CleanupContext, parameter: 'ph' | 'cya'): boolean {
  return cleanup.skippedParameters?.includes(parameter) ?? false;
}

/** False for the everyday dose that is given at an excessive CYA or between two pH doses. */
function isShockDose(
  { treatments, log }: WaterHistory,
  orderTime: number,
  fcRise: number,
): boolean {
  const { fc, cya } = getReadingsAsOf(log, orderTime);
  if (isCyaTooHigh(cya)) return false;
  const isPhPending = treatments.some(
    (treatment) =>
      treatment.orderTime < orderTime &&
      orderTime < treatment.retestAt &&
      getCorrectionDirection(treatment, 'ph'),
  );
  return !isPhPending || (fc?.value ?? 0) + fcRise >= MIN_SHOCK_FC;
}

/** The first dose towards the shock level from `startTime` on. */
export function findFirstShockDose(
  history: WaterHistory,
  startTime: number,
): Treatment | undefined {
  return history.treatments.find(
    (treatment) =>
      treatment.orderTime >= startTime &&
      treatment.kind === 'addition' &&
      treatment.product.method !== 'feeder' &&
      getCorrectionDirection(treatment, 'fc') === 'up' &&
      isShockDose(
        history,
        treatment.orderTime,
        treatment.mgPerL * (treatment.product.effect.yields.fc ?? 0),
      ),
  );
}

function findTestStep(context: CleanupContext, isShockStarted: boolean): CleanupStep | undefined {
  const { cleanup, history, assessment } = context;
  const needsPh = !isShockStarted && !isSkipped(context, 'ph');
  const isRequired = {
    fc: !isShockStarted,
    ph: needsPh,
    ta: needsPh,
    // An indoor pool that never had a CYA test is taken to have none.
    cya: isOutdoorPool(history.pool) || history.readings.cya !== undefined,
  };
  const parameters = (['fc', 'ph', 'ta', 'cya'] as const).filter((parameter) => {
    const { measured } = assessment.states[parameter];
    const oldestTime = cleanup.startedAt - MAX_AGE_DAYS[parameter] * DAY_MS;
    return isRequired[parameter] && (!measured || measured.isStale || measured.at < oldestTime);
  });
  return parameters.length > 0 ? createTestStep(parameters) : undefined;
}

function createTestStep(parameters: MeasuredParameter[]): CleanupStep {
  return { kind: 'preparationTest', parameters };
}

/** Preparation can take days, so low chlorine is meanwhile raised to its everyday target. */
function findLowChlorineStep(context: CleanupContext): CleanupStep | undefined {
  const { fc } = context.assessment.states;
  const { min, ideal } = fc.target.recommended;
  const isFcLow = (getCurrentValue(fc)?.value ?? min) < min;
  const isRaiseAdvised = context.assessment.guidance.some(
    ({ parameter, kind }) => parameter === 'fc' && kind === 'raise',
  );
  if (!isFcLow || !isRaiseAdvised) return undefined;
  return createAdjustmentStep(context, { parameter: 'fc', direction: 'up' }, ideal);
}

function findDilutionStep(context: CleanupContext): CleanupStep | undefined {
  const { cya } = context.assessment.states;
  if (!isCyaTooHigh(cya.measured)) return undefined;
  return (
    findLowChlorineStep(context) ??
    findRetestStep(context, 'cya', createTestStep(['fc', 'ph', 'cya'])) ??
    createAdjustmentStep(context, { parameter: 'cya', direction: 'down' }, cya.target.max)
  );
}

/** Stabilizer takes days to dissolve, so the clean-up does not wait for its retest. */
function findStabilizerStep(context: CleanupContext): CleanupStep | undefined {
  const { cya } = context.assessment.states;
  if (isSkipped(context, 'cya') || cya.pendingRetest) return undefined;
  if (getCurrentValue(cya)?.status !== 'low') return undefined;
  return createAdjustmentStep(context, { parameter: 'cya', direction: 'up' }, cya.target.min);
}

/** A dose that is expected to bring pH into range needs no retest before the shock. */
function findPhStep(context: CleanupContext, direction: Direction): CleanupStep | undefined {
  const { states, isPhUnreliable } = context.assessment;
  if (isSkipped(context, 'ph') || isPhUnreliable) return undefined;
  const status = direction === 'up' ? 'low' : 'high';
  if (states.ph.measured?.status !== status || getCurrentValue(states.ph)?.status !== status) {
    return undefined;
  }
  const retestStep = findRetestStep(context, 'ph', createTestStep(['fc', 'ph']));
  if (retestStep?.kind === 'waitForRetest') return findLowChlorineStep(context) ?? retestStep;
  return (
    retestStep ??
    createAdjustmentStep(context, { parameter: 'ph', direction }, states.ph.target.ideal)
  );
}

/** Once the shock has started, pH cannot be tested and only CYA can interrupt the rounds. */
export function findPreparationStep(context: CleanupContext): CleanupStep | undefined {
  const isShockStarted =
    findFirstShockDose(context.history, context.cleanup.startedAt) !== undefined;
  const requiredStep = findTestStep(context, isShockStarted) ?? findDilutionStep(context);
  if (requiredStep || isShockStarted) return requiredStep;
  // Stabilizer is acidic: a low pH blocks it, and a high pH needs less acid after it.
  return findPhStep(context, 'up') ?? findStabilizerStep(context) ?? findPhStep(context, 'down');
}
