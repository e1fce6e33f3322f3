import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useFormat } from '../../hooks/useFormat';
import type { ScheduledStep } from '../../services/logbook/plan/steps';
import type { WaterAssessment } from '../../services/logbook/water/assessWater';
import type { PlanActions } from './usePlanActions';

interface PlanFooterProps {
  poolId: string;
  nextStep: ScheduledStep | undefined;
  assessment: WaterAssessment;
  actions: PlanActions;
}

/** The current step's button. While there is nothing to log, it leads on to the chores. */
export function PlanFooter({ poolId, nextStep, assessment, actions }: PlanFooterProps): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const canLogNextStep = nextStep !== undefined && nextStep.kind !== 'decay';
  if (canLogNextStep && nextStep.waitMinutes === 0) {
    return (
      <Button
        variant="action"
        label={t(`plan.log.${nextStep.kind}`)}
        isDisabled={actions.isBusy}
        onPress={() => actions.logStep(nextStep)}
      />
    );
  }

  const { kind } = assessment.verdict;
  const isTestDue = !canLogNextStep && (kind === 'retest' || kind === 'noTests');
  return (
    <ButtonRow>
      <Button
        variant={canLogNextStep || isTestDue ? 'outline' : 'action'}
        label={t('plan.chores')}
        isDisabled={actions.isBusy}
        onPress={() => navigation.navigate('MaintenanceEditor', { poolId, isVisit: true })}
      />
      {isTestDue && (
        <Button
          variant="action"
          label={t('plan.testNow')}
          isDisabled={actions.isBusy}
          onPress={() => navigation.navigate('TestEditor', { poolId })}
        />
      )}
    </ButtonRow>
  );
}
