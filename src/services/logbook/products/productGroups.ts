import type { MeasuredParameter } from '../../chemistry/parameters';
import type { Product } from '../../chemistry/products/product';

const PRODUCT_GROUPS = ['sanitizer', 'ph', 'minerals', 'other'] as const;
type ProductGroup = (typeof PRODUCT_GROUPS)[number];

const PARAMETER_GROUPS: Partial<Record<MeasuredParameter, ProductGroup>> = {
  fc: 'sanitizer',
  bromine: 'sanitizer',
  ph: 'ph',
  ta: 'ph',
  ch: 'minerals',
  cya: 'minerals',
  salt: 'minerals',
};

/** Only bromide reserve and non-chlorine shock have no adjustment. */
function getProductGroup({ adjustments: [mainAdjustment] }: Product): ProductGroup {
  return mainAdjustment ? (PARAMETER_GROUPS[mainAdjustment.parameter] ?? 'other') : 'sanitizer';
}

/** Groups `products` by their main purpose, in display order. Empty groups are omitted. */
export function groupProducts<T extends Product>(
  products: readonly T[],
): { group: ProductGroup; products: T[] }[] {
  return PRODUCT_GROUPS.map((group) => ({
    group,
    products: products.filter((product) => getProductGroup(product) === group),
  })).filter((entry) => entry.products.length > 0);
}
