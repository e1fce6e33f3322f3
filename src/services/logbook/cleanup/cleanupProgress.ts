import type { MeasuredParameter } from '../../chemistry/parameters';
import type { DoseSystem } from '../../chemistry/unitPreferences';
import { createProductCatalog } from '../products/productCatalog';
import { countDaysBetween, DAY_MS, HOUR_MS } from '../time';
import { assessWater } from '../water/assessWater';
import { getCurrentValue, type MeasuredValue, type ParameterState } from '../water/parameterStates';
import { createWaterHistory, type WaterInput } from '../water/waterHistory';
import type { CleanupContext, CleanupStep } from './cleanupStep';
import { createAdjustmentStep, findRetestStep } from './doseSteps';
import { type ExitConditions, getExitConditions } from './exitConditions';
import { getMorningWindow } from './overnightTest';
import { findFirstShockDose, findPreparationStep } from './preparation';

export interface CleanupProgress {
  phase: 'preparation' | 'slam' | 'mustard';
  /** 1 on the day that the clean-up started. */
  dayNumber: number;
  step: CleanupStep;
  fc: ParameterState;
  conditions: ExitConditions;
  /** Set once the first dose of the mustard day is logged. */
  mustardEndsAt?: number;
}

/** Algae consume chlorine within hours, so an older reading is no basis for a top-up. */
const MAX_ROUND_AGE_MS = 2 * HOUR_MS;

/** A smaller deficit, in ppm, is within a drop kit's error at shock level. */
const MIN_TOP_UP = 1;

/** Most strips show no more FC than this. */
const STRIP_MAX_FC = 10;

function isAtScaleEnd({ history }: CleanupContext, { value, offScale }: MeasuredValue): boolean {
  return (
    offScale === 'above' || (history.pool.testEntry.method === 'strip' && value === STRIP_MAX_FC)
  );
}

function createRoundTest({ assessment }: CleanupContext, conditions: ExitConditions): CleanupStep {
  const parameters: MeasuredParameter[] = ['fc'];
  if (conditions.clearWater.isMet && !conditions.combinedChlorine.isMet) parameters.push('cc');
  if (assessment.states.cya.pendingRetest?.isDue) parameters.push('cya');
  return { kind: 'roundTest', parameters };
}

function getRoundStep(context: CleanupContext, conditions: ExitConditions): CleanupStep {
  const { fc } = context.assessment.states;
  const testStep = createRoundTest(context, conditions);
  const retestStep = findRetestStep(context, 'fc', testStep);
  if (retestStep) return retestStep;
  if (!fc.measured || context.history.now - fc.measured.at > MAX_ROUND_AGE_MS) return testStep;

  const deficit = fc.target.ideal - (getCurrentValue(fc) ?? fc.measured).value;
  if (deficit < MIN_TOP_UP) return { kind: 'holdLevel' };
  // The true value may already be at the shock level, so repeated top-ups would overdose.
  if (isAtScaleEnd(context, fc.measured)) return { kind: 'dilutedTest', parameters: ['fc'] };
  return createAdjustmentStep(context, { parameter: 'fc', direction: 'up' }, fc.target.ideal);
}

/** Once the water is clear, an evening test at shock level starts the overnight test. */
function findOvernightStep(
  { history, assessment }: CleanupContext,
  { clearWater, overnightLoss }: ExitConditions,
): CleanupStep | undefined {
  const { measured, pendingRetest } = assessment.states.fc;
  if (!clearWater.isMet || overnightLoss.isMet || !measured || pendingRetest) return undefined;
  const morningWindow = getMorningWindow(history, measured.test);
  if (!morningWindow || history.now > morningWindow.endTime) return undefined;
  return history.now < morningWindow.startTime
    ? { kind: 'waitOvernight' }
    : { kind: 'morningTest', parameters: ['fc', 'cc'] };
}

function getSlamStep(context: CleanupContext, conditions: ExitConditions): CleanupStep {
  if (Object.values(conditions).every(({ isMet }) => isMet)) return { kind: 'finish' };
  return findOvernightStep(context, conditions) ?? getRoundStep(context, conditions);
}

function getMustardProgress(
  context: CleanupContext,
  conditions: ExitConditions,
): Pick<CleanupProgress, 'step' | 'mustardEndsAt'> {
  const { cleanup, history } = context;
  const firstDose = findFirstShockDose(history, cleanup.mustardStartedAt ?? cleanup.startedAt);
  const mustardEndsAt = firstDose && firstDose.at + DAY_MS;
  const isOver = mustardEndsAt !== undefined && history.now >= mustardEndsAt;
  return { mustardEndsAt, step: isOver ? { kind: 'finish' } : getRoundStep(context, conditions) };
}

/** Undefined unless a clean-up is running. */
export function getCleanupProgress(
  input: WaterInput,
  doseSystem: DoseSystem,
): CleanupProgress | undefined {
  const { cleanup, sanitizer } = input.pool;
  if (!cleanup || sanitizer === 'bromine') return undefined;
  const context = {
    cleanup,
    doseSystem,
    history: createWaterHistory(input),
    assessment: assessWater(input),
    catalog: createProductCatalog(input.pool, input.customChemicals),
  };
  const conditions = getExitConditions(context);
  const dayNumber = Math.max(countDaysBetween(cleanup.startedAt, input.now), 0) + 1;
  const progress = { conditions, dayNumber, fc: context.assessment.states.fc };

  const preparationStep = findPreparationStep(context);
  if (preparationStep) return { ...progress, phase: 'preparation', step: preparationStep };
  return cleanup.level === 'mustard'
    ? { ...progress, phase: 'mustard', ...getMustardProgress(context, conditions) }
    : { ...progress, phase: 'slam', step: getSlamStep(context, conditions) };
}
