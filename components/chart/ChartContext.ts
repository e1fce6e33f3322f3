import { createContext, useContext } from 'react';

import type { ChartGeometry } from './geometry';

export const ChartContext = createContext<ChartGeometry | null>(null);

export function useChartGeometry(): ChartGeometry {
  const geometry = useContext(ChartContext);
  if (!geometry) throw new Error('useChartGeometry requires a Chart ancestor');
  return geometry;
}
