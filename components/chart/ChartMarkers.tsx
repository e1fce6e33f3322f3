import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { useChartGeometry } from './ChartContext';
import { type ChartPoint, isFinitePoint } from './geometry';

/** Path commands relative to the point. A `bar` stands on it; the others are centered on it. */
const SHAPE_PATHS = {
  triangleUp: (size: number) => `m0 ${-size / 2}l${size / 2} ${size * 0.9}h${-size}z`,
  triangleDown: (size: number) => `m0 ${size / 2}l${size / 2} ${-size * 0.9}h${-size}z`,
  diamond: (size: number) => {
    const radius = size / 2;
    return `m0 ${-radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
  },
  bar: (size: number) => `m-2 -1v${-size}h4v${size}z`,
};

export type MarkerShape = keyof typeof SHAPE_PATHS;

interface ChartMarkersProps {
  points: readonly ChartPoint[];
  shape: MarkerShape;
  size: number;
  color: ColorToken;
}

/** Draws all of `points` as one path, since each SVG element is a native view. */
export function ChartMarkers({ points, shape, size, color }: ChartMarkersProps): ReactNode {
  const { colors } = useTheme();
  const { getPixelX, getPixelY } = useChartGeometry();
  const shapePath = SHAPE_PATHS[shape](size);
  const path = points
    .filter(isFinitePoint)
    .map(({ x, y }) => `M${getPixelX(x)} ${getPixelY(y)}${shapePath}`)
    .join('');
  if (!path) return null;
  return <Path d={path} fill={colors[color]} stroke={colors.surface} strokeLinejoin="round" />;
}
