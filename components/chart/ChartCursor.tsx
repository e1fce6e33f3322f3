import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import { useChartGeometry } from './ChartContext';

/** A dashed vertical line through the plot area. */
export function ChartCursor({ x }: { x: number }): ReactNode {
  const { colors } = useTheme();
  const { height, padding, getPixelX } = useChartGeometry();
  if (!Number.isFinite(x)) return null;
  return (
    <Path
      d={`M${getPixelX(x)} ${height - padding.bottom}V${padding.top}`}
      stroke={colors.text}
      strokeDasharray="3 3"
    />
  );
}
