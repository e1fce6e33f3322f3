import type { Product } from '../../chemistry/products/product';
import type { Pool } from '../records/pool';
import type { ProductSettings } from '../records/productSettings';
import type { ProductCatalog } from './productCatalog';
import { canBePreferredFor } from './productSelection';

function areAlternatives(first: Product, second: Product): boolean {
  return first.adjustments.some(
    (adjustment) => canBePreferredFor(first, adjustment) && canBePreferredFor(second, adjustment),
  );
}

/** The pool to save. Preferring a product clears the preference for its alternatives. */
export function updateProductSettings(
  catalog: ProductCatalog,
  product: Product,
  changes: ProductSettings,
): Pool {
  const products = { ...catalog.pool.products };
  if (changes.preferred) {
    for (const other of catalog.productsById.values()) {
      if (other.settings.preferred && areAlternatives(product, other)) {
        products[other.id] = { ...other.settings, preferred: false };
      }
    }
  }
  products[product.id] = { ...products[product.id], ...changes };
  return { ...catalog.pool, products };
}
