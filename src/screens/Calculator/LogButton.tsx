import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import type { AdditionDose } from '../../components/dose/additionForm';
import { useFormat } from '../../hooks/useFormat';
import { needsReplacement } from '../../services/chemistry/dosing/adjustments';
import { REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';
import type { DoseState } from './doseState';

interface LogButtonProps {
  poolId: string;
  /** Undefined disables the button. */
  addition: AdditionDose | undefined;
}

export function LogAdditionButton({ poolId, addition }: LogButtonProps): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  return (
    <Button
      variant="action"
      label={t('calculator.logAddition')}
      isDisabled={!addition}
      onPress={() => navigation.navigate('AdditionEditor', { poolId, prefill: addition })}
    />
  );
}

/** Opens the addition form for a dose, or the maintenance form for a water replacement. */
export function LogDoseButton({ poolId, dose }: { poolId: string; dose: DoseState }): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { result } = dose;
  if (needsReplacement(dose)) {
    const replacedPct = result.kind === 'replacement' ? result.roundPct : undefined;
    return (
      <Button
        variant="action"
        label={t('calculator.logReplacement')}
        isDisabled={replacedPct === undefined}
        onPress={() =>
          navigation.navigate('MaintenanceEditor', {
            poolId,
            prefill: { itemIds: [REPLACE_WATER_ID], replacedPct },
          })
        }
      />
    );
  }
  if (result.kind !== 'dose') return <LogAdditionButton poolId={poolId} addition={undefined} />;
  const { product, part } = result;
  return (
    <LogAdditionButton
      poolId={poolId}
      addition={{
        chemicalId: product.id,
        strengthPct: product.strengthPct,
        amount: part.amount,
        unit: part.unit,
      }}
    />
  );
}
