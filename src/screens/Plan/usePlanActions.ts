import { useFormat } from '../../hooks/useFormat';
import { useLogDose } from '../../hooks/useLogDose';
import { useServices } from '../../hooks/useServices';
import { useStepWrite } from '../../hooks/useStepWrite';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import {
  createMaintenanceEvent,
  formatMaintenanceEvent,
} from '../../services/i18n/maintenanceText';
import { AERATE_ID, REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';
import {
  chooseDose,
  getPlanChoices,
  restoreStep,
  skipStep,
} from '../../services/logbook/plan/choices';
import type { AerationStep, DoseStep, ReplacementStep } from '../../services/logbook/plan/steps';
import { createEntry } from '../../services/logbook/records/entries';
import type {
  DoseChoice,
  PlanChoices,
  StepPurpose,
} from '../../services/logbook/records/planChoices';
import { formatPurpose } from './stepText';

export interface PlanActions {
  /** True during a write and the double-tap interval after it. Controls are disabled meanwhile. */
  isBusy: boolean;
  logStep: (step: DoseStep | ReplacementStep | AerationStep) => void;
  skipStep: (purpose: StepPurpose) => void;
  restoreStep: (purpose: StepPurpose) => void;
  chooseDose: (parameter: MeasuredParameter, choice: DoseChoice) => void;
}

export function usePlanActions(poolId: string, testId: string): PlanActions {
  const { actions, clock } = useServices();
  const format = useFormat();
  const showUndoToast = useUndoToast();
  const { logDose, isLogging } = useLogDose(poolId);
  const { runWrite, isWriting } = useStepWrite();

  function updateChoices(getUpdated: (choices: PlanChoices) => PlanChoices): Promise<void> {
    return actions.updatePool(poolId, (pool) => ({
      planChoices: getUpdated(getPlanChoices(pool, testId)),
    }));
  }

  async function saveMaintenance(step: ReplacementStep | AerationStep): Promise<void> {
    const work =
      step.kind === 'replacement'
        ? { items: [{ itemId: REPLACE_WATER_ID }], replacedPct: step.replacedPct }
        : { items: [{ itemId: AERATE_ID }] };
    const event = createMaintenanceEvent(createEntry(poolId, clock.getTime()), work, format);
    await actions.saveRecords({ maintenanceEvents: [event] });
    showUndoToast(
      format.t('plan.loggedToast', { name: formatMaintenanceEvent(event, format) }),
      () => actions.deleteRecords({ maintenanceEvents: [event.id] }),
    );
  }

  function deleteSkip(purpose: StepPurpose): Promise<void> {
    return updateChoices((choices) => restoreStep(choices, purpose));
  }

  async function saveSkip(purpose: StepPurpose): Promise<void> {
    await updateChoices((choices) => skipStep(choices, purpose));
    const name = formatPurpose(purpose, format);
    showUndoToast(format.t('plan.skippedToast', { name }), () => deleteSkip(purpose));
  }

  return {
    isBusy: isLogging || isWriting,
    logStep: (step) =>
      step.kind === 'dose'
        ? logDose(step.product, step.dose)
        : runWrite(() => saveMaintenance(step)),
    skipStep: (purpose) => runWrite(() => saveSkip(purpose)),
    restoreStep: (purpose) => runWrite(() => deleteSkip(purpose)),
    chooseDose: (parameter, choice) =>
      runWrite(() => updateChoices((choices) => chooseDose(choices, parameter, choice))),
  };
}
