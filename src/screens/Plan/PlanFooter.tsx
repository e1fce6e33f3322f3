import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Plan } from '../../services/logbook/plan/createPlan';
import { formatStepSummary } from './stepText';
import type { PlanActions } from './usePlanActions';

/** The footer does not scroll, so larger text would leave little room for the steps. */
const MAX_CAPTION_SCALE = 1.4;

interface PlanFooterProps {
  poolId: string;
  plan: Plan;
  actions: PlanActions;
}

/** The current step's button. While there is nothing to log, it opens MaintenanceEditor. */
export function PlanFooter({ poolId, plan, actions }: PlanFooterProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const [nextStep] = plan.todaySteps;
  const canLogNextStep = nextStep !== undefined && nextStep.kind !== 'decay';
  if (canLogNextStep && nextStep.waitMinutes === 0) {
    const stepNumber = plan.completedSteps.length + 1;
    return (
      <>
        {/* A later step's card can be the one just above the button. */}
        <Text variant="captionBold" align="center" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
          {t('plan.stepTitle', { stepNumber, purpose: formatStepSummary(nextStep, format) })}
        </Text>
        <Button
          variant="action"
          label={t(`plan.log.${nextStep.kind}`)}
          isDisabled={actions.isBusy}
          onPress={() => actions.logStep(nextStep)}
        />
      </>
    );
  }

  const isTestDue = !canLogNextStep && plan.isTestDue;
  return (
    <ButtonRow>
      <Button
        variant={canLogNextStep || isTestDue ? 'outline' : 'action'}
        label={t('plan.tasks')}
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
