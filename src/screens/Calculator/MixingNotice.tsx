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

/** Warns when `product` would follow a logged addition sooner than a plan allows. */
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
      tone={conflict.isToxic ? 'danger' : 'warning'}
      title={format.t('calculator.mixing.title', {
        time: format.formatTimePhrase(createTimestamp(conflict.endsAt), now),
      })}
      message={format.t(
        conflict.isToxic ? 'calculator.mixing.toxicMessage' : 'calculator.mixing.message',
        {
          name: formatAdditionName(conflict.addition, format),
        },
      )}
    />
  );
}
