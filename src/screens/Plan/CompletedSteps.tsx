import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { formatMaintenanceEvent } from '../../services/i18n/maintenanceText';
import { formatAdditionName } from '../../services/i18n/productText';
import { formatParameterList } from '../../services/i18n/waterText';
import {
  type CompletedStep,
  getStepKey,
  mergePendingSteps,
} from '../../services/logbook/plan/completedSteps';
import { createTimestamp } from '../../services/logbook/time';
import type { ParameterStates } from '../../services/logbook/water/parameterStates';

function CompletedRow({ step }: { step: CompletedStep }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const description = format.t(
    now < step.retestAt ? 'plan.done.retestLater' : 'plan.done.retestNow',
    {
      doneAt: format.formatDayAndTime(step.entry, now),
      retestAt: format.formatTimePhrase(createTimestamp(step.retestAt), now),
    },
  );
  return step.kind === 'addition' ? (
    <ListRow
      icon={CircleCheck}
      title={formatAdditionName(step.entry, format)}
      value={format.formatAmount(step.entry)}
      description={description}
    />
  ) : (
    <ListRow
      icon={CircleCheck}
      title={formatMaintenanceEvent(step.entry, format)}
      description={description}
    />
  );
}

interface CompletedStepsProps {
  steps: CompletedStep[];
  states: ParameterStates;
}

/** The steps since the latest test, after any earlier dose that still awaits its retest. */
export function CompletedSteps({ steps, states }: CompletedStepsProps): ReactNode {
  const format = useFormat();
  const pendingStates = Object.values(states).filter(
    ({ pendingRetest, target }) => pendingRetest && target.enabled,
  );
  const mergedSteps = mergePendingSteps(steps, pendingStates);
  if (mergedSteps.length === 0) return null;

  const names = formatParameterList(
    pendingStates.map(({ parameter }) => parameter),
    format,
  );
  return (
    <Section
      title={format.t('plan.done.title')}
      footnote={names ? format.t('plan.done.pending', { names }) : undefined}
    >
      {mergedSteps.map((step) => (
        <CompletedRow key={getStepKey(step)} step={step} />
      ))}
    </Section>
  );
}
