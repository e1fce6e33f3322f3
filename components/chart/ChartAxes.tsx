import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import type { Tick } from './axis';
import { useChartGeometry } from './ChartContext';
import { ChartText, estimateLabelWidth, useChartFontSize } from './ChartText';
import { type ChartGeometry, clampToDomain } from './geometry';

const TICK_LENGTH = 5;
/** At full opacity, grid lines have the same contrast as the series. */
const HIGH_CONTRAST_GRID_OPACITY = 0.3;

interface ChartAxesProps {
  xTicks: readonly Tick[];
  yTicks: readonly Tick[];
}

function isFiniteTick({ value }: Tick): boolean {
  return Number.isFinite(value);
}

/** Every nth tick, with the smallest n at which the labels do not overlap. */
function selectFittingTicks(
  ticks: readonly Tick[],
  { getPixelX }: ChartGeometry,
  fontSize: number,
): readonly Tick[] {
  const [first, second] = ticks;
  if (!first || !second) return ticks;
  const labelWidth = estimateLabelWidth(
    ticks.map(({ label }) => label),
    fontSize,
  );
  const stride = Math.ceil(labelWidth / (getPixelX(second.value) - getPixelX(first.value)));
  return ticks.filter((_, index) => (ticks.length - 1 - index) % stride === 0);
}

export const ChartAxes = memo(function ChartAxes(props: ChartAxesProps): ReactNode {
  const { colors, divider, isHighContrast } = useTheme();
  const fontSize = useChartFontSize();
  const geometry = useChartGeometry();
  const { width, height, padding, getPixelX, getPixelY } = geometry;
  const right = width - padding.right;
  const bottom = height - padding.bottom;
  const xTicks = selectFittingTicks(props.xTicks.filter(isFiniteTick), geometry, fontSize);
  const yTicks = props.yTicks.filter(isFiniteTick);
  const gridLines = yTicks.map(({ value }) => `M${padding.left} ${getPixelY(value)}H${right}`);
  const tickLines = xTicks.map(({ value }) => `M${getPixelX(value)} ${bottom}v${TICK_LENGTH}`);

  function getLabelCenter({ value, label }: Tick): number {
    const halfWidth = estimateLabelWidth([label], fontSize) / 2;
    return clampToDomain(getPixelX(value), { min: halfWidth, max: width - halfWidth });
  }

  return (
    <>
      <Path
        d={gridLines.join('')}
        stroke={divider.color}
        strokeOpacity={isHighContrast ? HIGH_CONTRAST_GRID_OPACITY : 1}
      />
      <Path
        d={`M${padding.left} ${bottom}H${right}${tickLines.join('')}`}
        stroke={colors.outline}
      />
      {yTicks.map(({ value, label }, index) => (
        <ChartText
          key={index}
          x={padding.left - SPACING.sm}
          y={getPixelY(value)}
          textAnchor="end"
          fill={colors.textMuted}
        >
          {label}
        </ChartText>
      ))}
      {xTicks.map((tick, index) => (
        <ChartText
          key={index}
          x={getLabelCenter(tick)}
          y={bottom + SPACING.md + fontSize / 2}
          textAnchor="middle"
          fill={colors.textMuted}
        >
          {tick.label}
        </ChartText>
      ))}
    </>
  );
});
