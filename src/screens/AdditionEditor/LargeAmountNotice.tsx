import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { type AdditionValues, createAdditionDoseSchema } from '../../components/dose/additionForm';
import { useFormat } from '../../hooks/useFormat';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import { isUnlikelyAmount } from '../../services/chemistry/plausibility/checkAmount';
import type { CatalogProduct } from '../../services/logbook/products/productCatalog';
import type { Pool } from '../../services/logbook/records/pool';

interface LargeAmountNoticeProps {
  pool: Pool;
  product: CatalogProduct;
  values: AdditionValues;
}

export function LargeAmountNotice({ pool, product, values }: LargeAmountNoticeProps): ReactNode {
  const format = useFormat();
  const { expectedWater } = useWaterAssessment(pool);
  const addition = createAdditionDoseSchema(values, product, format).safeParse(values).data;
  if (!addition) return null;
  const typedProduct = { ...product, strengthPct: addition.strengthPct };
  if (!isUnlikelyAmount(typedProduct, addition, expectedWater, pool.volumeLitres)) return null;
  return (
    <Notice
      tone="warning"
      message={format.t('additions.largeAmount', {
        volume: format.formatVolume(pool.volumeLitres),
      })}
    />
  );
}
