import { ADJUSTABLE_INDEX_INPUTS } from '../../chemistry/model/saturationIndex';
import { isDerivedParameter, type Parameter } from '../../chemistry/parameters';
import type { ProductCatalog } from '../products/productCatalog';
import type { Addition } from '../records/entries';
import { splitIntoBuckets } from './downsampling';
import { BUCKET_COUNT, type Series } from './series';

export interface AdditionMark {
  at: number;
  /** A `related` product is one that is dosed for the graph's parameter. */
  kind: 'related' | 'other';
}

function getRelatedProductIds(catalog: ProductCatalog, parameter: Parameter): Set<string> {
  const parameters: readonly Parameter[] = isDerivedParameter(parameter)
    ? ADJUSTABLE_INDEX_INPUTS
    : [parameter];
  const products = [...catalog.productsById.values()].filter(({ adjustments }) =>
    adjustments.some((adjustment) => parameters.includes(adjustment.parameter)),
  );
  return new Set(products.map(({ id }) => id));
}

/** At most one mark a bucket, which shows a related addition if the bucket has one. */
export function listAdditionMarks(
  additions: readonly Addition[],
  catalog: ProductCatalog,
  { parameter, span }: Pick<Series, 'parameter' | 'span'>,
): AdditionMark[] {
  const relatedIds = getRelatedProductIds(catalog, parameter);
  return splitIntoBuckets(additions, span, BUCKET_COUNT).map((bucket) => {
    const related = bucket.find(({ chemicalId }) => relatedIds.has(chemicalId));
    return { at: (related ?? bucket[0]).at, kind: related ? 'related' : 'other' };
  });
}
