import { useMemo } from 'react';

import {
  createProductCatalog,
  type ProductCatalog,
} from '../services/logbook/products/productCatalog';
import type { Pool } from '../services/logbook/records/pool';
import { useStoreState } from './useStoreState';

/** The built-in and custom chemicals, with this pool's strengths and containers. */
export function useProductCatalog(pool: Pool): ProductCatalog {
  const chemicals = useStoreState((state) => state.chemicals);
  return useMemo(() => createProductCatalog(pool, chemicals), [pool, chemicals]);
}
