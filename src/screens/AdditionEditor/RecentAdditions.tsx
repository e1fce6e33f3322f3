import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Stack } from '../../../components/Stack';
import { useFormat } from '../../hooks/useFormat';
import { usePoolLog } from '../../hooks/usePools';
import { formatAdditionName } from '../../services/i18n/productText';
import { listRecentAdditions } from '../../services/logbook/products/additions';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import { listOfferedProducts } from '../../services/logbook/products/productSelection';
import type { Addition } from '../../services/logbook/records/entries';

interface RecentAdditionsProps {
  catalog: ProductCatalog;
  onSelect: (addition: Addition) => void;
}

/** One tap fills the form with a recent addition's chemical, strength and amount. */
export function RecentAdditions({ catalog, onSelect }: RecentAdditionsProps): ReactNode {
  const format = useFormat();
  const { additions } = usePoolLog(catalog.pool.id);
  const recentAdditions = listRecentAdditions(additions, listOfferedProducts(catalog));
  if (recentAdditions.length === 0) return null;
  return (
    <Field label={format.t('additions.recent')}>
      <Stack gap="sm">
        {recentAdditions.map((addition) => (
          <Button
            key={addition.id}
            label={`${formatAdditionName(addition, format)} · ${format.formatAmount(addition)}`}
            onPress={() => onSelect(addition)}
          />
        ))}
      </Stack>
    </Field>
  );
}
