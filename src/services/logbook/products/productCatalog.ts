import { BUILT_IN_PRODUCTS } from '../../chemistry/products/builtInProducts';
import { createLabelRateDefinition } from '../../chemistry/products/labelRateProduct';
import { createPhosphateRemover } from '../../chemistry/products/phosphateRemover';
import type { Product } from '../../chemistry/products/product';
import { BUILT_IN_PRODUCT_IDS, type BuiltInProductId } from '../../chemistry/products/productIds';
import type { CustomChemical } from '../records/customChemical';
import type { Pool } from '../records/pool';
import type { ProductSettings } from '../records/productSettings';

/** A product with one pool's strength, label rate and container applied. */
export interface CatalogProduct extends Product {
  settings: ProductSettings;
  isDeleted: boolean;
}

export interface ProductCatalog {
  pool: Pool;
  /** Built-ins in display order, then custom chemicals. Includes hidden and deleted ones. */
  productsById: ReadonlyMap<string, CatalogProduct>;
}

function getBuiltInProduct(id: BuiltInProductId, settings?: ProductSettings): Product {
  return id === 'phosphate-remover' && settings?.labelRate
    ? createPhosphateRemover(settings.labelRate)
    : BUILT_IN_PRODUCTS[id];
}

function createCustomProduct(chemical: CustomChemical, pool: Pool): Product {
  const { id, name: customName, strengthPct } = chemical;
  if (chemical.kind === 'builtInCopy') {
    const builtIn = getBuiltInProduct(chemical.builtInId, pool.products[id]);
    return { ...builtIn, id, customName, strengthPct };
  }
  const definition = createLabelRateDefinition(chemical, chemical.labelRate, strengthPct);
  return { ...definition, id, customName, builtInId: null };
}

function applySettings(product: Product, pool: Pool, isDeleted = false): CatalogProduct {
  const settings = pool.products[product.id] ?? {};
  const strengthPct = settings.strengthPct ?? product.strengthPct;
  return { ...product, strengthPct, container: settings.container, settings, isDeleted };
}

export function createProductCatalog(
  pool: Pool,
  chemicals: readonly CustomChemical[],
): ProductCatalog {
  const products = [
    ...BUILT_IN_PRODUCT_IDS.map((id) =>
      applySettings(getBuiltInProduct(id, pool.products[id]), pool),
    ),
    ...chemicals.map((chemical) =>
      applySettings(createCustomProduct(chemical, pool), pool, chemical.isDeleted),
    ),
  ];
  return { pool, productsById: new Map(products.map((product) => [product.id, product])) };
}

/** Every product that is not deleted, hidden ones included. */
export function listProducts(catalog: ProductCatalog): CatalogProduct[] {
  return [...catalog.productsById.values()].filter((product) => !product.isDeleted);
}
