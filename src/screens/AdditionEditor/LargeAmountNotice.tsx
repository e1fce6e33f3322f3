import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { type AdditionValues, createAdditionDoseSchema } from '../../components/dose/additionForm';
import { useFormat } from '../../hooks/useFormat';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import { exceedsLimit } from '../../services/chemistry/amounts/roundDose';
import { getDoseCap } from '../../services/chemistry/dosing/doseLimit';
import { convertAmountToDose } from '../../services/chemistry/products/concentration';
import type { CatalogProduct } from '../../services/logbook/products/productCatalog';
import type { Pool } from '../../services/logbook/records/pool';

interface LargeAmountNoticeProps {
  pool: Pool;
  product: CatalogProduct;
  values: AdditionValues;
}

/** Queries an amount above the product's single-dose cap, which is usually a wrong unit. */
export function LargeAmountNotice({ pool, product, values }: LargeAmountNoticeProps): ReactNode {
  const format = useFormat();
  const { expectedWater } = useWaterAssessment(pool);
  const addition = createAdditionDoseSchema(values, product, format).safeParse(values).data;
  // A feeder is filled for days at a time.
  if (!addition || product.method === 'feeder') return null;
  const mgPerL = convertAmountToDose(
    { ...product, strengthPct: addition.strengthPct },
    addition,
    pool.volumeLitres,
  );
  if (!exceedsLimit(mgPerL, getDoseCap(expectedWater, product))) return null;
  return (
    <Notice
      tone="warning"
      message={format.t('additions.largeAmount', {
        volume: format.formatVolume(pool.volumeLitres),
      })}
    />
  );
}
