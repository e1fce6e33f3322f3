import Decimal from 'decimal.js';

import { convertAmount } from '../../chemistry/products/concentration';
import type { Amount } from '../../chemistry/units';
import type { Addition, Entry } from '../records/entries';
import type { CatalogProduct, ProductCatalog } from './productCatalog';

const RECENT_SEARCH_COUNT = 30;
const MAX_RECENT_COUNT = 3;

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

/** Scales the cost of `original` to an edited `amount`, so that it keeps the price of its day. */
export function rescaleCost(
  original: Addition,
  product: CatalogProduct | undefined,
  amount: Amount,
): number | undefined {
  if (original.cost === undefined) return product && computeCost(product, amount);
  if (!product && amount.unit !== original.unit) return undefined;
  const amountInOriginalUnit = product
    ? convertAmount(product, amount, original.unit)
    : amount.amount;
  return new Decimal(amountInOriginalUnit).div(original.amount).times(original.cost).toNumber();
}

/** The latest addition of each of the few most recently used `products`, newest first. */
export function listRecentAdditions(
  additions: readonly Addition[],
  products: readonly CatalogProduct[],
): Addition[] {
  const remainingIds = new Set(products.map(({ id }) => id));
  const recentAdditions: Addition[] = [];
  for (const addition of additions.slice(-RECENT_SEARCH_COUNT).reverse()) {
    if (remainingIds.delete(addition.chemicalId)) recentAdditions.push(addition);
  }
  return recentAdditions.slice(0, MAX_RECENT_COUNT);
}
