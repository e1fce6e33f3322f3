import { createChartGeometry } from '../../../../components/chart/geometry';
import { BAND_END, BAND_START, getBarPosition } from '../../../components/RangeBar/rangeBarScale';
import { MARKER_PATHS } from '../../../components/statusMarkerPaths';
import { createTimeAxis, createValueAxis } from '../../../components/trendAxes';
import type { Status } from '../../../services/chemistry/targets/targetRange';
import type { Formatter } from '../../../services/i18n/formatter';
import type { Series } from '../../../services/logbook/series/series';
import type { ReportReading } from '../../../services/report/report';
import { createHtml, type Html } from './html';
import { PRINT_COLORS } from './pageStyle';

const BAR_WIDTH = 110;
const BAR_HEIGHT = 14;
const CHART_LAYOUT = {
  width: 340,
  height: 112,
  padding: { top: 8, right: 20, bottom: 18, left: 38 },
};
const CHART_MARKER_SIZE = 8;
/** Above this count, markers overlap and cover the line. */
const MAX_MARKER_COUNT = 40;

interface Marker {
  status: Status;
  size: number;
  /** The marker's center within its parent SVG. */
  x?: number;
  y?: number;
  /** Marks an estimate. */
  isHollow?: boolean;
}

export function renderMarker({ status, size, x = size / 2, y = size / 2, isHollow }: Marker): Html {
  const fill = isHollow ? PRINT_COLORS.surface : PRINT_COLORS[status];
  return createHtml`<svg x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}" viewBox="0 0 22 22">
<path d="${MARKER_PATHS[status]}" fill="${fill}" stroke="${PRINT_COLORS[status]}" stroke-width="2" stroke-linejoin="round"/></svg>`;
}

export function renderRangeBar(reading: ReportReading): Html {
  const { value, expected, target, status } = reading;
  const { sunken, ok, okTint } = PRINT_COLORS;
  const getPlacement = (markerValue: number): Pick<Marker, 'x' | 'size'> => ({
    x: BAR_WIDTH * getBarPosition(markerValue, target),
    size: BAR_HEIGHT,
  });
  const expectedMarker =
    expected &&
    renderMarker({ ...getPlacement(expected.value), status: expected.status, isHollow: true });
  return createHtml`<svg width="${BAR_WIDTH}" height="${BAR_HEIGHT}" aria-hidden="true">
<rect y="5" width="${BAR_WIDTH}" height="4" fill="${sunken}"/>
<rect x="${BAR_WIDTH * BAND_START}" y="2.5" width="${BAR_WIDTH * (BAND_END - BAND_START)}" height="9" fill="${okTint}" stroke="${ok}"/>
${expectedMarker}${renderMarker({ ...getPlacement(value), status })}</svg>`;
}

export function renderTrendChart(series: Series, format: Formatter): Html | undefined {
  const xAxis = createTimeAxis(series.span, format);
  const yAxis = createValueAxis(series, format);
  const geometry = createChartGeometry({ ...CHART_LAYOUT, xDomain: xAxis, yDomain: yAxis });
  if (!geometry) return undefined;
  const { width, height, padding, getPixelX, getPixelY } = geometry;
  const { band, downsampledReadings } = series;
  const formatPoint = (time: number, value: number): string =>
    `${getPixelX(time)},${getPixelY(value)}`;
  const listEdgePoints = (edge: 'min' | 'max'): string[] =>
    band.flatMap((step, index) => [
      formatPoint(step.at, step[edge]),
      formatPoint((band[index + 1] ?? step).at, step[edge]),
    ]);

  const bandPoints = [...listEdgePoints('max'), ...listEdgePoints('min').reverse()];
  const linePoints = downsampledReadings.map(({ at, value }) => formatPoint(at, value));
  const valueTicks = yAxis.ticks.map(
    ({ value, label }) => createHtml`
<path d="M${formatPoint(xAxis.min, value)}H${getPixelX(xAxis.max)}" stroke="${PRINT_COLORS.sunken}" stroke-width="0.75"/>
<text x="${padding.left - 6}" y="${getPixelY(value)}" dy="3" text-anchor="end">${label}</text>`,
  );
  const timeTicks = xAxis.ticks.map(
    ({ value, label }) =>
      createHtml`<text x="${getPixelX(value)}" y="${height - 3}" text-anchor="middle">${label}</text>`,
  );
  const markers =
    downsampledReadings.length <= MAX_MARKER_COUNT &&
    downsampledReadings.map(({ at, value, status }) =>
      renderMarker({ status, size: CHART_MARKER_SIZE, x: getPixelX(at), y: getPixelY(value) }),
    );
  return createHtml`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" aria-hidden="true">
${valueTicks}${timeTicks}
<polygon points="${bandPoints.join(' ')}" fill="${PRINT_COLORS.okTint}" stroke="${PRINT_COLORS.ok}" stroke-width="0.5"/>
<polyline points="${linePoints.join(' ')}" fill="none" stroke="${PRINT_COLORS.primary}" stroke-width="1.2" stroke-linejoin="round"/>
${markers}</svg>`;
}
