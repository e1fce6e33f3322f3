import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useLogDose } from '../../hooks/useLogDose';
import type { CleanupStep } from '../../services/logbook/cleanup/cleanupStep';
import { REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';

interface StepButtonProps {
  poolId: string;
  step: CleanupStep;
  onFinish: () => void;
}

/** The screen's main button, which carries out `step`. */
export function StepButton({ poolId, step, onFinish }: StepButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logDose, isLogging } = useLogDose(poolId);

  function renderAction(label: string, onPress: () => void): ReactNode {
    return <Button variant="action" label={label} isDisabled={isLogging} onPress={onPress} />;
  }

  switch (step.kind) {
    case 'preparationTest':
    case 'roundTest':
    case 'dilutedTest':
    case 'morningTest':
      return renderAction(t('cleanup.action.test'), () =>
        navigation.navigate('TestEditor', { poolId, parameters: step.parameters }),
      );
    case 'dose':
      return renderAction(t('plan.log.dose'), () => logDose(step.product, step.dose.part));
    case 'replaceWater':
      return renderAction(t('cleanup.action.logReplacement'), () =>
        navigation.navigate('MaintenanceEditor', {
          poolId,
          prefill: { itemIds: [REPLACE_WATER_ID], replacedPct: step.replacedPct },
        }),
      );
    case 'noDose':
      return renderAction(t('more.link.Calculator'), () =>
        navigation.navigate('Calculator', {
          poolId,
          parameter: step.parameter,
          direction: step.direction,
        }),
      );
    case 'finish':
      return renderAction(t('cleanup.action.finish'), onFinish);
    default:
      return (
        <Button
          label={t('cleanup.action.leave')}
          isDisabled={isLogging}
          onPress={navigation.goBack}
        />
      );
  }
}
