import Check from 'lucide-react-native/icons/check';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { useFormat } from '../../hooks/useFormat';
import type { Plan } from '../../services/logbook/plan/createPlan';
import type { Verdict } from '../../services/logbook/water/verdict';

interface NoStepsProps {
  plan: Plan;
  verdict: Verdict;
}

function getReason({ plan, verdict }: NoStepsProps): 'inRange' | 'testDue' | 'done' | 'blocked' {
  if (verdict.kind === 'inRange') return 'inRange';
  if (plan.isTestDue) return 'testDue';
  return verdict.kind === 'waitingForRetest' || plan.completedSteps.length > 0 ? 'done' : 'blocked';
}

export function NoSteps(props: NoStepsProps): ReactNode {
  const { t } = useFormat();
  const reason = getReason(props);
  return (
    <EmptyState
      icon={reason === 'inRange' || reason === 'done' ? Check : TestTube}
      title={t(`plan.noSteps.title.${reason}`)}
      message={t(`plan.noSteps.message.${reason}`)}
    />
  );
}
