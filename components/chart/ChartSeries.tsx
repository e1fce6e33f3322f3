import { memo, type ReactElement, type ReactNode } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';

import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { useChartGeometry } from './ChartContext';
import { type ChartGeometry, type ChartPoint, clampToDomain, isFinitePoint } from './geometry';

interface VictoryFrameProps extends Pick<ChartGeometry, 'width' | 'height' | 'padding'> {
  standalone: false;
  domain: { x: [number, number]; y: [number, number] };
  groupComponent: ReactElement;
}

// Victory's own path and group forward props that are not SVG attributes.
function SeriesPath({ d, style = {} }: { d?: string; style?: PathProps }): ReactNode {
  const { fill, fillOpacity, stroke, strokeWidth, strokeDasharray } = style;
  const paint = { fill, fillOpacity, stroke, strokeWidth, strokeDasharray };
  return <Path d={d} strokeLinejoin="round" {...paint} />;
}

function SeriesGroup({ children }: { children?: ReactNode }): ReactNode {
  return <G>{children}</G>;
}

const GROUP = <SeriesGroup />;
const CURVE = <Curve pathComponent={<SeriesPath />} />;
const AREA = <Area pathComponent={<SeriesPath />} groupComponent={GROUP} />;

const BAND_OPACITY = 0.15;

function getFrameProps(geometry: ChartGeometry): VictoryFrameProps {
  const { width, height, padding, xDomain, yDomain } = geometry;
  return {
    standalone: false,
    width,
    height,
    padding,
    domain: { x: [xDomain.min, xDomain.max], y: [yDomain.min, yDomain.max] },
    groupComponent: GROUP,
  };
}

function clampPoint({ x, y }: ChartPoint, { xDomain, yDomain }: ChartGeometry): ChartPoint {
  return { x: clampToDomain(x, xDomain), y: clampToDomain(y, yDomain) };
}

interface ChartLineProps {
  points: readonly ChartPoint[];
  color: ColorToken;
  strokeWidth?: number;
  /** Dash and gap lengths: "6 4". */
  dashPattern?: string;
  /** Holds each value until the next point, instead of interpolating. */
  isStepped?: boolean;
}

export const ChartLine = memo(function ChartLine({
  points,
  color,
  strokeWidth = 2,
  dashPattern,
  isStepped,
}: ChartLineProps): ReactNode {
  const { colors } = useTheme();
  const geometry = useChartGeometry();
  const data = points.filter(isFinitePoint).map((point) => clampPoint(point, geometry));
  if (data.length < 2) return null;
  return (
    <VictoryLine
      {...getFrameProps(geometry)}
      data={data}
      dataComponent={CURVE}
      interpolation={isStepped ? 'stepAfter' : 'linear'}
      style={{
        data: { fill: 'none', stroke: colors[color], strokeWidth, strokeDasharray: dashPattern },
      }}
    />
  );
});

export interface BandPoint {
  x: number;
  min: number;
  max: number;
}

interface ChartBandProps extends Pick<ChartLineProps, 'color' | 'isStepped'> {
  points: readonly BandPoint[];
}

/** A translucent area between two edge lines. */
export const ChartBand = memo(function ChartBand({ points, ...edge }: ChartBandProps): ReactNode {
  const { colors } = useTheme();
  const geometry = useChartGeometry();
  const data = points
    .filter(({ x, min, max }) => [x, min, max].every(Number.isFinite))
    .map(({ x, min, max }) => ({
      ...clampPoint({ x, y: max }, geometry),
      y0: clampToDomain(min, geometry.yDomain),
    }));
  if (data.length < 2) return null;
  return (
    <>
      <VictoryArea
        {...getFrameProps(geometry)}
        data={data}
        dataComponent={AREA}
        interpolation={edge.isStepped ? 'stepAfter' : 'linear'}
        style={{
          data: {
            fill: colors[edge.color],
            fillOpacity: BAND_OPACITY,
            stroke: colors[edge.color],
            strokeWidth: 1,
          },
        }}
      />
      {/* VictoryArea strokes only the upper edge. */}
      <ChartLine {...edge} points={data.map(({ x, y0 }) => ({ x, y: y0 }))} strokeWidth={1} />
    </>
  );
});
