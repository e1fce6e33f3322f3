import type { ReactNode } from 'react';

import { Deferred, useDeferredItems } from '../../../components/Deferred';
import { Stack } from '../../../components/Stack';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { usePlan } from '../../hooks/usePlan';
import { usePool } from '../../hooks/usePools';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import type { StackScreenProps } from '../navigation/routes';
import { CompletedSteps } from './CompletedSteps';
import { FinalWater } from './FinalWater';
import { LaterSteps } from './LaterSteps';
import { NoSteps } from './NoSteps';
import { PlanFooter } from './PlanFooter';
import { PlanNotice } from './PlanNotice';
import { SkippedSteps } from './SkippedSteps';
import { StepCard } from './StepCard';
import { usePlanActions } from './usePlanActions';
import { WaitRow } from './WaitRow';

export function PlanScreen({ route, navigation }: StackScreenProps<'Plan'>): ReactNode {
  const { t } = useFormat();
  const pool = usePool(route.params.poolId);
  const assessment = useWaterAssessment(pool);
  const plan = usePlan(pool, assessment);
  const actions = usePlanActions(pool.id, plan.choices.testId);
  const { todaySteps, completedSteps } = plan;
  const drainIndex = todaySteps.findIndex(
    (step) => step.kind === 'replacement' && step.replacedPct === 100,
  );

  const mountedSteps = useDeferredItems(todaySteps, 1);
  const stepCards = mountedSteps.map((step, index) => (
    <Stack key={`${step.kind} ${step.parameter}`} gap="md">
      {step.waitMinutes > 0 && <WaitRow minutes={step.waitMinutes} isCurrent={index === 0} />}
      <StepCard
        step={step}
        stepNumber={completedSteps.length + index + 1}
        isCurrent={index === 0 && step.waitMinutes === 0}
        isOffScale={assessment.states[step.parameter].measured?.offScale !== undefined}
        precedesDrain={index < drainIndex}
        pool={pool}
        actions={actions}
      />
    </Stack>
  ));

  return (
    <StackScreen
      // Remounting scrolls to the top, where the new current step is.
      key={`${plan.choices.testId} ${completedSteps.length}`}
      title={t('plan.title')}
      pool={pool}
      layout="flush"
      onBack={navigation.goBack}
      footer={<PlanFooter poolId={pool.id} plan={plan} actions={actions} />}
    >
      <Stack gap="md" padding="lg">
        {todaySteps.length === 0 && <NoSteps plan={plan} verdict={assessment.verdict} />}
        {stepCards}
        {plan.notes.map((note, index) => (
          <PlanNotice key={index} note={note} poolId={pool.id} states={assessment.states} />
        ))}
      </Stack>
      <CompletedSteps steps={completedSteps} states={assessment.states} />
      <SkippedSteps purposes={plan.choices.skippedSteps} actions={actions} />
      <Deferred>
        <LaterSteps steps={plan.laterSteps} pool={pool} />
        <FinalWater plan={plan} assessment={assessment} pool={pool} />
      </Deferred>
    </StackScreen>
  );
}
