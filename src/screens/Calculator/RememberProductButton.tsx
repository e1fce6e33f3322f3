import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useToast } from '../../../components/toast/ToastProvider';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useWrite } from '../../hooks/useWrite';
import type { Readings } from '../../services/chemistry/parameters';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import {
  canBePreferred,
  canBePreferredFor,
  getDefaultProduct,
} from '../../services/logbook/products/productSelection';
import { updateProductSettings } from '../../services/logbook/products/updateProductSettings';
import type { ProductSettings } from '../../services/logbook/records/productSettings';
import type { DoseState } from './doseState';

interface RememberProductButtonProps {
  catalog: ProductCatalog;
  dose: DoseState;
  readings: Readings;
}

/** Stores the chosen product and strength for the pool. Hidden while they are its defaults. */
export function RememberProductButton({
  catalog,
  dose,
  readings,
}: RememberProductButtonProps): ReactNode {
  const { t } = useFormat();
  const actions = useActions();
  const runWrite = useWrite();
  const { showToast } = useToast();
  const { product, catalogProduct } = dose;
  if (!product) return null;

  const changes: ProductSettings = {};
  if (product.strengthPct !== catalogProduct?.strengthPct)
    changes.strengthPct = product.strengthPct;
  const isDefault = product.id === getDefaultProduct(catalog, dose, readings)?.id;
  if (!isDefault && canBePreferred(product) && canBePreferredFor(product, dose))
    changes.preferred = true;
  if (Object.keys(changes).length === 0) return null;

  const saveChanges = async (): Promise<void> => {
    const { products } = updateProductSettings(catalog, product, changes);
    const isStored = await runWrite(() =>
      actions.updatePool(catalog.pool.id, () => ({ products })),
    );
    if (isStored) showToast({ message: t('calculator.remembered') });
  };
  return <Button variant="text" label={t('calculator.remember')} onPress={saveChanges} />;
}
