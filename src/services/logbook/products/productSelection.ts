import type { Direction, MeasuredParameter, Readings } from '../../chemistry/parameters';
import {
  type Adjustment,
  canAdjust,
  isSuitableFor,
  type Product,
} from '../../chemistry/products/product';
import type { BuiltInProductId } from '../../chemistry/products/productIds';
import { resolveTargets } from '../../chemistry/targets/resolveTargets';
import type { Pool } from '../records/pool';
import { type CatalogProduct, listProducts, type ProductCatalog } from './productCatalog';

const DEFAULT_PRODUCT_IDS: Partial<
  Record<MeasuredParameter, Partial<Record<Direction, BuiltInProductId>>>
> = {
  fc: { up: 'sodium-hypochlorite', down: 'sodium-thiosulfate' },
  bromine: { up: 'bromine-blend', down: 'sodium-thiosulfate' },
  ph: { up: 'sodium-carbonate', down: 'hydrochloric-acid' },
  ta: { up: 'sodium-bicarbonate', down: 'hydrochloric-acid' },
  ch: { up: 'calcium-chloride' },
  cya: { up: 'cyanuric-acid' },
  salt: { up: 'salt' },
  borate: { up: 'boric-acid' },
  phosphate: { down: 'phosphate-remover' },
};

function getDefaultProductId(
  pool: Pool,
  { parameter, direction }: Adjustment,
  { cya }: Readings,
): BuiltInProductId | undefined {
  const id = DEFAULT_PRODUCT_IDS[parameter]?.[direction];
  const isSpa = pool.kind === 'spa';
  if (id === 'hydrochloric-acid' && (isSpa || pool.unitSystemAtCreation === 'metric'))
    return 'sodium-bisulfate';
  if (id === 'sodium-hypochlorite' && isSpa && (cya ?? 0) < resolveTargets(pool, cya).cya.ideal)
    return 'dichlor';
  return id;
}

/** Preferring a strong base for pH must not make it replace bicarbonate for TA. */
export function canBePreferredFor(product: Product, adjustment: Adjustment): boolean {
  const raisesPh = canAdjust(product, { parameter: 'ph', direction: 'up' });
  return canAdjust(product, adjustment) && !(raisesPh && adjustment.parameter === 'ta');
}

/** A feeder product takes days to dissolve, so it is never the default for a dose. */
export function canBePreferred(product: Product): boolean {
  return product.adjustments.length > 0 && product.method !== 'feeder';
}

/** The products that a picker offers in this pool. */
export function listOfferedProducts(catalog: ProductCatalog): CatalogProduct[] {
  return listProducts(catalog).filter(
    (product) => !product.settings.hidden && isSuitableFor(product, catalog.pool.kind),
  );
}

/** The offered products that make `adjustment`, in display order. */
export function listProductsFor(catalog: ProductCatalog, adjustment: Adjustment): CatalogProduct[] {
  return listOfferedProducts(catalog).filter((product) => canAdjust(product, adjustment));
}

/**
 * The user's preferred product, else the usual one for this pool, else any that is offered.
 * `readings.cya` decides whether a spa still takes dichlor.
 */
export function getDefaultProduct(
  catalog: ProductCatalog,
  adjustment: Adjustment,
  readings: Readings,
): CatalogProduct | undefined {
  const products = listProductsFor(catalog, adjustment).filter(canBePreferred);
  const defaultId = getDefaultProductId(catalog.pool, adjustment, readings);
  return (
    products.find(
      (product) => product.settings.preferred && canBePreferredFor(product, adjustment),
    ) ??
    products.find((product) => product.id === defaultId) ??
    products[0]
  );
}
