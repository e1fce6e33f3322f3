import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { DeferredMount } from '../../../components/Deferred';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { usePool } from '../../hooks/usePools';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import { hasEditableStrength, isSuitableFor } from '../../services/chemistry/products/product';
import {
  formatContainer,
  formatProductDescription,
  formatProductName,
  formatStrength,
} from '../../services/i18n/productText';
import { type CatalogProduct, listProducts } from '../../services/logbook/products/productCatalog';
import { groupProducts } from '../../services/logbook/products/productGroups';
import { listOfferedProducts } from '../../services/logbook/products/productSelection';
import type { StackScreenProps } from '../navigation/routes';

export function ChemicalsScreen({ navigation, route }: StackScreenProps<'Chemicals'>): ReactNode {
  const { poolId } = route.params;
  const format = useFormat();
  const { t } = format;
  const pool = usePool(poolId);
  const catalog = useProductCatalog(pool);
  const offeredProducts = listOfferedProducts(catalog);
  const customProducts = offeredProducts.filter(({ customName }) => customName !== null);
  // The first built-in group fills the screen.
  const initialSectionCount = customProducts.length > 0 ? 2 : 1;
  const sections = [
    { title: t('chemicals.yourOwn'), products: customProducts },
    ...groupProducts(offeredProducts.filter(({ customName }) => customName === null)).map(
      ({ group, products }) => ({ title: t(`products.group.${group}`), products }),
    ),
    {
      title: t('chemicals.hiddenSection'),
      products: listProducts(catalog).filter((product) => !offeredProducts.includes(product)),
    },
  ].filter(({ products }) => products.length > 0);

  function renderProduct(product: CatalogProduct): ReactNode {
    const { id, settings, container } = product;
    const tags = [
      settings.preferred && t('chemicals.preferred'),
      container && formatContainer(container, format),
    ].filter(Boolean);
    return (
      <ListRow
        key={id}
        title={formatProductName(product, format)}
        value={
          hasEditableStrength(product)
            ? formatStrength(product.strengthPct, settings.strengthScale, format)
            : undefined
        }
        description={
          isSuitableFor(product, pool.kind)
            ? formatProductDescription(product, format)
            : t('calculator.reason.unsuitableForSpa')
        }
        onPress={() => navigation.navigate('ProductEditor', { poolId, chemicalId: id })}
      >
        {tags.length > 0 && (
          <Text variant="captionBold" color="primary">
            {tags.join(' · ')}
          </Text>
        )}
      </ListRow>
    );
  }

  const sectionElements = sections.map(({ title, products }) => (
    <Section key={title} title={title} initialRowCount={6}>
      {products.map(renderProduct)}
    </Section>
  ));
  return (
    <StackScreen
      title={t('more.link.Chemicals')}
      pool={pool}
      onBack={navigation.goBack}
      layout="flush"
      footer={
        <Button
          variant="action"
          icon={Plus}
          label={t('chemicals.add')}
          onPress={() => navigation.navigate('CustomChemicalEditor', { poolId })}
        />
      }
    >
      {sectionElements.slice(0, initialSectionCount)}
      <DeferredMount>{sectionElements.slice(initialSectionCount)}</DeferredMount>
    </StackScreen>
  );
}
