import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { DoseAmount } from '../../components/dose/DoseAmount';
import { DoseSafety } from '../../components/dose/DoseSafety';
import { useFormat } from '../../hooks/useFormat';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import type { Product } from '../../services/chemistry/products/product';
import { listStepProducts } from '../../services/logbook/plan/selectProduct';
import type { DoseStep } from '../../services/logbook/plan/steps';
import type { Pool } from '../../services/logbook/records/pool';
import { StepChanges } from './StepChanges';
import { formatDoseReasons } from './stepText';

interface DoseDetailsProps {
  step: DoseStep;
  pool: Pool;
  isCurrent: boolean;
  onSelectProduct: (product: Product) => void;
}

export function DoseDetails({
  step,
  pool,
  isCurrent,
  onSelectProduct,
}: DoseDetailsProps): ReactNode {
  const catalog = useProductCatalog(pool);
  const reasons = formatDoseReasons(step, useFormat());

  return (
    <>
      <View>
        <DoseAmount
          product={step.product}
          amount={step.dose}
          pool={pool}
          picker={{ products: listStepProducts(catalog, step), onSelect: onSelectProduct }}
        />
        <StepChanges step={step} pool={pool} />
      </View>
      {reasons !== '' && <Text variant="caption">{reasons}</Text>}
      {isCurrent && <DoseSafety product={step.product} poolKind={pool.kind} />}
    </>
  );
}
