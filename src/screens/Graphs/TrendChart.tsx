import { type ReactNode, useMemo } from 'react';

import { Chart } from '../../../components/chart/Chart';
import { ChartCursor } from '../../../components/chart/ChartCursor';
import { ChartMarkers } from '../../../components/chart/ChartMarkers';
import { ChartBand, ChartLine } from '../../../components/chart/ChartSeries';
import { findNearestPoint } from '../../../components/chart/geometry';
import { ChartStatusMarkers, type StatusPoint } from '../../components/ChartStatusMarkers';
import { useFormat } from '../../hooks/useFormat';
import type { AdditionMark } from '../../services/logbook/series/additionMarks';
import type { Series } from '../../services/logbook/series/series';
import type { TestReading } from '../../services/logbook/testReadings';
import { formatStatistics } from '../../services/i18n/statisticsText';
import { createTimeAxis, createValueAxis } from '../../components/trendAxes';
import { ADDITION_MARK_STYLES, TrendLegend } from './TrendLegend';

const CHART_HEIGHT = 240;
const MARKER_SIZE = 12;
const SELECTED_MARKER_SIZE = 22;
/** Above this count, markers overlap and cover the line. */
const MAX_MARKER_COUNT = 64;

interface TrendChartProps {
  series: Series;
  marks: readonly AdditionMark[];
  selectedReading: TestReading;
  onSelect: (reading: TestReading) => void;
}

function createPoint(reading: TestReading): StatusPoint & { reading: TestReading } {
  return { x: reading.at, y: reading.value, status: reading.status, reading };
}

export function TrendChart({
  series,
  marks,
  selectedReading,
  onSelect,
}: TrendChartProps): ReactNode {
  const format = useFormat();
  const { parameter } = series;
  const { xAxis, yAxis, points, band } = useMemo(
    () => ({
      xAxis: createTimeAxis(series.span, format),
      yAxis: createValueAxis(series, format),
      points: series.downsampledReadings.map(createPoint),
      band: series.band.map(({ at, min, max }) => ({ x: at, min, max })),
    }),
    [series, format],
  );
  const summary = format.t('graphs.summary', {
    name: format.t(`parameters.name.${parameter}`),
    testCount: format.formatNumber(series.readings.length),
    ...formatStatistics(series, format),
  });
  const hasMarkers = points.length <= MAX_MARKER_COUNT;

  return (
    <>
      <Chart
        summary={summary}
        height={CHART_HEIGHT}
        xAxis={xAxis}
        yAxis={yAxis}
        onPress={(pixel, geometry) => {
          const point = findNearestPoint(points, pixel, geometry);
          if (point) onSelect(point.reading);
        }}
      >
        <ChartBand isStepped points={band} color="ok" />
        {ADDITION_MARK_STYLES.map(({ kind, size, color }) => (
          <ChartMarkers
            key={kind}
            points={marks
              .filter((mark) => mark.kind === kind)
              .map(({ at }) => ({ x: at, y: yAxis.min }))}
            shape="bar"
            size={size}
            color={color}
          />
        ))}
        <ChartCursor x={selectedReading.at} />
        <ChartLine points={points} color="primary" strokeWidth={hasMarkers ? 2 : 1.5} />
        {hasMarkers && <ChartStatusMarkers points={points} size={MARKER_SIZE} />}
        <ChartStatusMarkers points={[createPoint(selectedReading)]} size={SELECTED_MARKER_SIZE} />
      </Chart>
      <TrendLegend parameter={parameter} marks={marks} />
    </>
  );
}
