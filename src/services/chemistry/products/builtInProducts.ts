import { ACID_AND_BASE_DEFINITIONS } from './acidsAndBases';
import { BALANCER_DEFINITIONS } from './balancers';
import { createPhosphateRemover } from './phosphateRemover';
import type { Product, ProductDefinition } from './product';
import { BUILT_IN_PRODUCT_IDS, type BuiltInProductId } from './productIds';
import { SANITIZER_DEFINITIONS } from './sanitizers';

const DEFINITIONS: Record<BuiltInProductId, ProductDefinition> = {
  ...SANITIZER_DEFINITIONS,
  ...ACID_AND_BASE_DEFINITIONS,
  ...BALANCER_DEFINITIONS,
  'phosphate-remover': createPhosphateRemover(),
};

/** Each built-in at its default strength. */
export const BUILT_IN_PRODUCTS = Object.fromEntries(
  BUILT_IN_PRODUCT_IDS.map((id) => [
    id,
    { ...DEFINITIONS[id], id, builtInId: id, customName: null },
  ]),
) as Record<BuiltInProductId, Product>;
