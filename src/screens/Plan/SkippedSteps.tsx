import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import type { StepPurpose } from '../../services/logbook/records/planChoices';
import { formatPurpose } from './stepText';
import type { PlanActions } from './usePlanActions';

interface SkippedStepsProps {
  purposes: StepPurpose[];
  actions: PlanActions;
}

export function SkippedSteps({ purposes, actions }: SkippedStepsProps): ReactNode {
  const format = useFormat();
  if (purposes.length === 0) return null;
  return (
    <Section title={format.t('plan.skipped')}>
      {purposes.map((purpose) => {
        const title = formatPurpose(purpose, format);
        return (
          <ListRow
            key={title}
            title={title}
            value={format.t('plan.restore')}
            trailing={<Icon source={Undo2} color="primary" size={20} />}
            isDisabled={actions.isBusy}
            onPress={() => actions.restoreStep(purpose)}
          />
        );
      })}
    </Section>
  );
}
