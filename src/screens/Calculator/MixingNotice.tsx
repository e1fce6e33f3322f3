import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePoolLog } from '../../hooks/usePools';
import type { Product } from '../../services/chemistry/products/product';
import { formatAdditionName } from '../../services/i18n/productText';
import { findMixingConflict } from '../../services/logbook/products/mixingConflict';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import { createTimestamp } from '../../services/logbook/time';

/** Warns when acid would follow chlorine, or chlorine acid, before the first has mixed in. */
export function MixingNotice({
  catalog,
  product,
}: {
  catalog: ProductCatalog;
  product: Product;
}): ReactNode {
  const format = useFormat();
  const log = usePoolLog(catalog.pool.id);
  const now = useNow();
  const conflict = findMixingConflict(catalog, log, product, now);
  if (!conflict) return null;
  return (
    <Notice
      tone="danger"
      title={format.t('calculator.mixing.title', {
        time: format.formatTime(createTimestamp(conflict.endsAt)),
      })}
      message={format.t('calculator.mixing.message', {
        name: formatAdditionName(conflict.addition, format),
      })}
    />
  );
}
