import { type ReactNode, useMemo } from 'react';

import { Chart } from '../../../components/chart/Chart';
import { ChartLabel } from '../../../components/chart/ChartLabel';
import { ChartBand, ChartLine } from '../../../components/chart/ChartSeries';
import { estimateLabelWidth, useChartFontSize } from '../../../components/chart/ChartText';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import type { PoolTraits } from '../../services/chemistry/poolTraits';
import {
  getChlorineRange,
  getShockFc,
  MAX_MANAGEABLE_CYA,
} from '../../services/chemistry/targets/chlorineLevels';
import type { Formatter } from '../../services/i18n/formatter';
import { formatTestReadingWithUnit } from '../../services/i18n/testReadingText';
import type { TestReading } from '../../services/logbook/testReadings';
import { ChartStatusMarkers, type StatusPoint } from '../ChartStatusMarkers';
import { createChlorineCurveData, scaleFc } from './chlorineCurveData';

const CHART_HEIGHT = 250;
const MARKER_SIZE = 20;
const DEFAULT_LIMITS = { cya: MAX_MANAGEABLE_CYA, fc: 60 };

/** The two lower lines end close together, so their labels are moved apart. */
const LINE_LABELS = [
  { line: 'mustard', color: 'high', offsetY: 0 },
  { line: 'slam', color: 'primary', offsetY: 0 },
  { line: 'target', color: 'ok', offsetY: -3 },
  { line: 'minimum', color: 'low', offsetY: 8 },
] as const;

interface ChlorineCurveProps {
  pool: Pick<PoolTraits, 'kind' | 'sanitizer'>;
  /** The latest values in ppm, and the status and off-scale mark of `fc`. */
  reading?: { cya: number; fc: number } & Pick<TestReading, 'status' | 'offScale'>;
}

function formatLevels({ pool, reading }: ChlorineCurveProps, format: Formatter): string {
  if (!reading) return format.t('graphs.curve.noReading');
  const range = getChlorineRange(reading.cya, pool);
  const variant = reading.cya > MAX_MANAGEABLE_CYA ? 'withoutShock' : 'withShock';
  return format.t(`graphs.curve.levels.${variant}`, {
    cya: format.formatReadingWithUnit('cya', reading.cya),
    fc: formatTestReadingWithUnit({ ...reading, parameter: 'fc', value: reading.fc }, format),
    minimum: format.formatBound('fc', range.min),
    ideal: format.formatBound('fc', range.ideal),
    slam: format.formatBound('fc', getShockFc('slam', reading.cya)),
    mustard: format.formatBound('fc', getShockFc('mustard', reading.cya)),
  });
}

function ReadingMarker({ point, maxCya }: { point: StatusPoint; maxCya: number }): ReactNode {
  const { t } = useFormat();
  const isLabelOnLeft = point.x > maxCya / 2;
  return (
    <>
      <ChartStatusMarkers points={[point]} size={MARKER_SIZE} />
      <ChartLabel
        point={point}
        pixelOffset={{ x: isLabelOnLeft ? -SPACING.md : SPACING.md, y: 0 }}
        anchor={isLabelOnLeft ? 'end' : 'start'}
        color="text"
      >
        {t('graphs.curve.you')}
      </ChartLabel>
    </>
  );
}

/** Free chlorine levels against CYA, with the pool's own position. */
export function ChlorineCurve({ pool, reading }: ChlorineCurveProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const fontSize = useChartFontSize();
  const { kind, sanitizer } = pool;
  // An ordinary reading leaves the limits unchanged, so a new test redraws only the marker.
  const maxCya = Math.max(reading?.cya ?? 0, DEFAULT_LIMITS.cya);
  const maxFc = Math.max(reading?.fc ?? 0, DEFAULT_LIMITS.fc);
  const { xAxis, yAxis, band, lines } = useMemo(
    () => createChlorineCurveData({ kind, sanitizer }, maxCya, maxFc),
    [kind, sanitizer, maxCya, maxFc],
  );
  const labels = LINE_LABELS.map((label) => ({
    ...label,
    text: t(`graphs.curve.line.${label.line}`),
    point: { x: xAxis.max, y: lines[label.line].at(-1)?.y ?? 0 },
  }));
  const labelTexts = labels.map(({ text }) => text);

  return (
    <Stack gap="md">
      <Stack>
        <Text variant="caption" color="textMuted">
          {t('graphs.curve.fcAxis')}
        </Text>
        <Chart
          summary={t('graphs.curve.summary')}
          height={CHART_HEIGHT}
          xAxis={xAxis}
          yAxis={yAxis}
          paddingRight={estimateLabelWidth(labelTexts, fontSize) + SPACING.md}
        >
          <ChartBand points={band} color="ok" />
          <ChartLine points={lines.minimum} color="low" />
          <ChartLine points={lines.slam} color="primary" dashPattern="7 4" />
          <ChartLine points={lines.mustard} color="high" dashPattern="2 3" />
          {labels.map(({ line, color, offsetY, text, point }) => (
            <ChartLabel
              key={line}
              point={point}
              pixelOffset={{ x: SPACING.sm, y: offsetY }}
              color={color}
            >
              {text}
            </ChartLabel>
          ))}
          {reading && (
            <ReadingMarker
              point={{ x: reading.cya, y: scaleFc(reading.fc), status: reading.status }}
              maxCya={xAxis.max}
            />
          )}
        </Chart>
        <Text variant="caption" color="textMuted" align="center">
          {t('graphs.curve.cyaAxis')}
        </Text>
      </Stack>
      <Text variant="caption">{formatLevels({ pool, reading }, format)}</Text>
    </Stack>
  );
}
