import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { ChartText } from '../../../components/chart/ChartText';
import { useTheme } from '../../../components/theme/ThemeProvider';
import type { Status } from '../../services/chemistry/targets/targetRange';
import { BAND_END, BAND_START } from '../RangeBar/rangeBarScale';
import { StatusMarker } from '../StatusMarker';

const RADIUS = 57;
const MARKER_SIZE = 22;
const CENTER = { x: RADIUS + MARKER_SIZE / 2, y: RADIUS + 26 };
const SIZE = { width: 2 * CENTER.x, height: CENTER.y + 4 };
const LABEL_RADIUS = RADIUS + 25;
const MARKER_TIMING = { duration: 600, reduceMotion: ReduceMotion.System };

interface DialMarker {
  /** From 0, the left end of the arc, to 1. */
  position: number;
  status: Status;
}

function getArcPoint(position: number, radius: number): { x: number; y: number } {
  const angle = position * Math.PI;
  return { x: CENTER.x - radius * Math.cos(angle), y: CENTER.y - radius * Math.sin(angle) };
}

function createSegmentPath(start: number, end: number, thickness: number): string {
  const outer = RADIUS + thickness / 2;
  const inner = RADIUS - thickness / 2;
  const formatPoint = (position: number, radius: number): string => {
    const { x, y } = getArcPoint(position, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return (
    `M${formatPoint(start, outer)}A${outer} ${outer} 0 0 1 ${formatPoint(end, outer)}` +
    `L${formatPoint(end, inner)}A${inner} ${inner} 0 0 0 ${formatPoint(start, inner)}z`
  );
}

const SEGMENTS = [
  { status: 'low', path: createSegmentPath(0, BAND_START, 6), strokeWidth: 1 },
  { status: 'high', path: createSegmentPath(BAND_END, 1, 6), strokeWidth: 1 },
  { status: 'ok', path: createSegmentPath(BAND_START, BAND_END, 12), strokeWidth: 2 },
] as const;

function AnimatedMarker({ position, status }: DialMarker): ReactNode {
  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(withTiming((position - 0.5) * 180, MARKER_TIMING));
  }, [degrees, position]);
  // The second rotation keeps the shape upright, since its direction is the status.
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${degrees.get()}deg` },
      { translateY: -RADIUS },
      { rotate: `${-degrees.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.marker, animatedStyle]}>
      <StatusMarker status={status} size={MARKER_SIZE} />
    </Animated.View>
  );
}

interface DialProps {
  minLabel: string;
  maxLabel: string;
  marker?: DialMarker;
  /** Shown inside the arc. */
  children: ReactNode;
}

/** A RangeBar's track, band and marker on a half circle. */
export function Dial({ minLabel, maxLabel, marker, children }: DialProps): ReactNode {
  const { colors } = useTheme();
  const labelProps = { textAnchor: 'middle', fill: colors.textMuted } as const;
  return (
    <View style={styles.dial}>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        {SEGMENTS.map(({ status, path, strokeWidth }) => (
          <Path
            key={status}
            d={path}
            fill={colors[`${status}Tint`]}
            stroke={colors[status]}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        ))}
        <ChartText {...getArcPoint(BAND_START, LABEL_RADIUS)} {...labelProps}>
          {minLabel}
        </ChartText>
        <ChartText {...getArcPoint(BAND_END, LABEL_RADIUS)} {...labelProps}>
          {maxLabel}
        </ChartText>
      </Svg>
      {children}
      {marker && <AnimatedMarker {...marker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { ...SIZE, alignItems: 'center', justifyContent: 'flex-end' },
  marker: {
    position: 'absolute',
    left: CENTER.x - MARKER_SIZE / 2,
    top: CENTER.y - MARKER_SIZE / 2,
  },
});
