import Decimal from 'decimal.js';

import { convertAmount } from '../../chemistry/products/concentration';
import type { Amount } from '../../chemistry/units';
import type { Addition, Entry } from '../records/entries';
import type { CatalogProduct, ProductCatalog } from './productCatalog';

/** The addition's product at its logged strength, or undefined for an unknown `chemicalId`. */
export function resolveAdditionProduct(
  catalog: ProductCatalog,
  { chemicalId, strengthPct }: Pick<Addition, 'chemicalId' | 'strengthPct'>,
): CatalogProduct | undefined {
  const product = catalog.productsById.get(chemicalId);
  return product && { ...product, strengthPct };
}

/** The unrounded cost of `amount`, or undefined when the product has no pack price. */
export function computeCost(product: CatalogProduct, amount: Amount): number | undefined {
  const { pack } = product.settings;
  if (!pack) return undefined;
  const amountInPackUnit = convertAmount(product, amount, pack.size.unit);
  return new Decimal(pack.price).times(amountInPackUnit).div(pack.size.amount).toNumber();
}

/** `name` is the product's display name, which the caller translates for a built-in. */
export function createAddition(
  entry: Entry,
  product: CatalogProduct,
  amount: Amount,
  name: string,
): Addition {
  return {
    ...entry,
    chemicalId: product.id,
    name,
    strengthPct: product.strengthPct,
    amount: amount.amount,
    unit: amount.unit,
    cost: computeCost(product, amount),
  };
}
