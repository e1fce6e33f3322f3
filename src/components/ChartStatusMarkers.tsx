import type { ReactNode } from 'react';

import { ChartMarkers, type MarkerShape } from '../../components/chart/ChartMarkers';
import type { ChartPoint } from '../../components/chart/geometry';
import type { Status } from '../services/chemistry/targets/targetRange';

const STATUS_SHAPES: [Status, MarkerShape][] = [
  ['ok', 'diamond'],
  ['low', 'triangleDown'],
  ['high', 'triangleUp'],
];

export interface StatusPoint extends ChartPoint {
  status: Status;
}

interface ChartStatusMarkersProps {
  points: readonly StatusPoint[];
  size: number;
}

/** StatusMarker's shapes and colours, inside a Chart. */
export function ChartStatusMarkers({ points, size }: ChartStatusMarkersProps): ReactNode {
  return STATUS_SHAPES.map(([status, shape]) => (
    <ChartMarkers
      key={status}
      points={points.filter((point) => point.status === status)}
      shape={shape}
      size={size}
      color={status}
    />
  ));
}
