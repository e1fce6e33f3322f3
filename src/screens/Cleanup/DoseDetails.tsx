import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { DoseAmount } from '../../components/dose/DoseAmount';
import { DoseChanges } from '../../components/dose/DoseChanges';
import { DoseSafety } from '../../components/dose/DoseSafety';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import type { CleanupDoseStep } from '../../services/logbook/cleanup/cleanupStep';
import { listCleanupProducts } from '../../services/logbook/cleanup/doseSteps';
import type { Pool } from '../../services/logbook/records/pool';
import { useCleanupActions } from './useCleanupActions';

export function DoseDetails({ pool, step }: { pool: Pool; step: CleanupDoseStep }): ReactNode {
  const { t } = useTranslation();
  const catalog = useProductCatalog(pool);
  const { selectProduct } = useCleanupActions(pool);
  const { product, dose, parameter } = step;
  return (
    <>
      <DoseAmount
        product={product}
        amount={dose.part}
        pool={pool}
        picker={{
          products: listCleanupProducts(catalog, step),
          onSelect: ({ id }) => selectProduct(parameter, id),
        }}
      />
      <DoseChanges changes={dose.changes.readings} parameter={parameter} />
      {dose.limit && <Text>{t('plan.amountSource.cap')}</Text>}
      <DoseSafety product={product} poolKind={pool.kind} />
    </>
  );
}
