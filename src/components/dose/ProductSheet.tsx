import type { ReactNode } from 'react';

import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import type { Product } from '../../services/chemistry/products/product';
import { formatProductDescription, formatProductLabel } from '../../services/i18n/productText';
import { groupProducts } from '../../services/logbook/products/productGroups';

const MAX_UNGROUPED_COUNT = 10;

interface ProductSheetProps<T> {
  products: readonly T[];
  selectedId: string | undefined;
  onSelect: (product: T) => void;
  onClose: () => void;
}

/** The product picker, open while it is mounted. Choosing a product closes it. */
export function ProductSheet<T extends Product>({
  products,
  selectedId,
  onSelect,
  onClose,
}: ProductSheetProps<T>): ReactNode {
  const format = useFormat();
  const { t } = format;

  function renderProduct(product: T): ReactNode {
    return (
      <OptionRow
        key={product.id}
        role="radio"
        title={formatProductLabel(product, format)}
        description={formatProductDescription(product, format)}
        isChecked={product.id === selectedId}
        onPress={() => {
          onClose();
          onSelect(product);
        }}
      />
    );
  }

  return (
    <Sheet title={t('products.choose')} closeLabel={t('common.close')} onClose={onClose}>
      {products.length > MAX_UNGROUPED_COUNT ? (
        groupProducts(products).map((entry) => (
          <Section key={entry.group} title={t(`products.group.${entry.group}`)}>
            {entry.products.map(renderProduct)}
          </Section>
        ))
      ) : (
        <Section>{products.map(renderProduct)}</Section>
      )}
    </Sheet>
  );
}
