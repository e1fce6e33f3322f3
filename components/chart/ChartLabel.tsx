import type { ReactNode } from 'react';
import type { TextAnchor } from 'react-native-svg';

import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES } from '../theme/typography';
import { useChartGeometry } from './ChartContext';
import { ChartText } from './ChartText';
import { type ChartPoint, isFinitePoint } from './geometry';

interface ChartLabelProps {
  point: ChartPoint;
  pixelOffset: ChartPoint;
  color: ColorToken;
  anchor?: TextAnchor;
  children: string;
}

/** Names a line or a marker in place. A halo keeps it legible over other marks. */
export function ChartLabel({
  point,
  pixelOffset,
  color,
  anchor = 'start',
  children,
}: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  const { getPixelX, getPixelY } = useChartGeometry();
  if (!isFinitePoint(point)) return null;
  const text = {
    x: getPixelX(point.x) + pixelOffset.x,
    y: getPixelY(point.y) + pixelOffset.y,
    textAnchor: anchor,
    fontFamily: FONT_FAMILIES.bold,
    children,
  };
  return (
    <>
      <ChartText {...text} stroke={colors.surface} strokeWidth={4} strokeLinejoin="round" />
      <ChartText {...text} fill={colors[color]} />
    </>
  );
}
