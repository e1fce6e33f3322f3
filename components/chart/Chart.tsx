import { type ReactNode, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SPACING } from '../theme/tokens';
import type { Axis } from './axis';
import { ChartAxes } from './ChartAxes';
import { ChartContext } from './ChartContext';
import { estimateLabelWidth, useChartFontSize } from './ChartText';
import { type ChartGeometry, type ChartPoint, createChartGeometry } from './geometry';

interface ChartProps {
  /** The chart's accessible name. */
  summary: string;
  height: number;
  xAxis: Axis;
  yAxis: Axis;
  /** Increase it for labels at the ends of lines. */
  paddingRight?: number;
  /** For touch only: give screen readers and keyboards buttons that do the same. */
  onPress?: (pixel: ChartPoint, geometry: ChartGeometry) => void;
  /** ChartBand, ChartLine, ChartMarkers and ChartLabel elements, back to front. */
  children: ReactNode;
}

function PressOverlay({ onPress }: { onPress: (pixel: ChartPoint) => void }): ReactNode {
  // The location is read on touch-down, because it drifts before touch-up.
  const pixelRef = useRef<ChartPoint>({ x: 0, y: 0 });
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={({ nativeEvent }) => {
        pixelRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={() => onPress(pixelRef.current)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A plot area with axes, as wide as its parent. */
export function Chart({
  summary,
  height,
  xAxis,
  yAxis,
  paddingRight = SPACING.lg,
  onPress,
  children,
}: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const fontSize = useChartFontSize();
  const left =
    estimateLabelWidth(
      yAxis.ticks.map(({ label }) => label),
      fontSize,
    ) + SPACING.md;
  const bottom = fontSize + SPACING.lg;
  const geometry = useMemo(() => {
    const padding = { top: SPACING.lg, right: paddingRight, bottom, left };
    return createChartGeometry({ width, height, padding, xDomain: xAxis, yDomain: yAxis });
  }, [width, height, paddingRight, bottom, left, xAxis, yAxis]);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {geometry && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <ChartContext value={geometry}>
            <ChartAxes xTicks={xAxis.ticks} yTicks={yAxis.ticks} />
            {children}
          </ChartContext>
        </Svg>
      )}
      {geometry && onPress && <PressOverlay onPress={(pixel) => onPress(pixel, geometry)} />}
    </View>
  );
}
