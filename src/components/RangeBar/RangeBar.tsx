import { memo, type ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { useFormat } from '../../hooks/useFormat';
import { type Parameter, PARAMETER_DEFINITIONS } from '../../services/chemistry/parameters';
import { getStatus, type TargetRange } from '../../services/chemistry/targets/targetRange';
import type { Formatter } from '../../services/i18n/formatter';
import { formatTestReadingWithUnit } from '../../services/i18n/testReadingText';
import { type DatedReading, getComparableValue } from '../../services/logbook/water/timeline';
import { StatusMarker } from '../StatusMarker';
import { BAND_END, BAND_START, getBarPosition } from './rangeBarScale';

const MARKER_SIZE = 22;

interface RangeBarProps {
  parameter: Parameter;
  range: TargetRange;
  value?: number;
  offScale?: DatedReading['offScale'];
  /** An estimate, drawn as a hollow marker. */
  expectedValue?: number;
}

function formatMeasuredSummary(
  { parameter, range, value, offScale }: RangeBarProps,
  format: Formatter,
): string {
  const { t } = format;
  const target = {
    name: t(`parameters.name.${parameter}`),
    range: format.formatRange(parameter, range),
  };
  if (value === undefined) return t('parameters.targetSummary', target);
  const status = getStatus(parameter, getComparableValue({ value, offScale }), range);
  return t('parameters.summary', {
    ...target,
    value: formatTestReadingWithUnit({ parameter, value, offScale }, format),
    status: t(`parameters.status.${status}`).toLowerCase(),
  });
}

/** "pH 8.0, high, target 7.2 to 7.8". */
export function formatRangeSummary(props: RangeBarProps, format: Formatter): string {
  const { parameter, expectedValue } = props;
  const summary = formatMeasuredSummary(props, format);
  if (expectedValue === undefined) return summary;
  return format.t('parameters.expectedSummary', {
    summary,
    value: format.formatEstimate(parameter, expectedValue),
  });
}

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Ranges are compared by value, because every assessment resolves them again. */
function arePropsEqual(
  { range, ...props }: RangeBarProps,
  { range: nextRange, ...nextProps }: RangeBarProps,
): boolean {
  return (
    shallow(props, nextProps) &&
    shallow([range.min, range.ideal, range.max], [nextRange.min, nextRange.ideal, nextRange.max])
  );
}

export const RangeBar = memo(function RangeBar(props: RangeBarProps): ReactNode {
  const { parameter, range, value, offScale, expectedValue } = props;
  const format = useFormat();
  const { background, border } = useTheme();
  const hasLowSide = range.min > PARAMETER_DEFINITIONS[parameter].possibleRange.min;

  function renderMarker(markerValue: number, isHollow: boolean): ReactNode {
    return (
      <View style={[styles.marker, { left: toPercent(getBarPosition(markerValue, range)) }]}>
        <StatusMarker
          status={getStatus(parameter, markerValue, range)}
          size={MARKER_SIZE}
          isHollow={isHollow}
        />
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={formatRangeSummary(props, format)}>
      <View style={styles.bar}>
        <View
          style={[
            styles.track,
            !hasLowSide && styles.trackWithoutLowSide,
            background.sunken,
            border.outline,
          ]}
        />
        <View style={[styles.band, background.okTint, border.ok]} />
        <View
          style={[
            styles.idealTick,
            background.ok,
            { left: toPercent(getBarPosition(range.ideal, range)) },
          ]}
        />
        {expectedValue !== undefined && renderMarker(expectedValue, true)}
        {value !== undefined && renderMarker(getComparableValue({ value, offScale }), false)}
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="textMuted" align="center" style={styles.label}>
          {format.formatBound(parameter, range.min)}
        </Text>
        <Text variant="caption" color="textMuted" align="center" style={styles.label}>
          {format.formatBound(parameter, range.max)}
        </Text>
      </View>
    </View>
  );
}, arePropsEqual);

const BAND_WIDTH = toPercent(BAND_END - BAND_START);

const styles = StyleSheet.create({
  bar: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 6, borderWidth: 1 },
  trackWithoutLowSide: { marginLeft: toPercent(BAND_START) },
  band: {
    position: 'absolute',
    top: 4,
    height: 14,
    left: toPercent(BAND_START),
    width: BAND_WIDTH,
    borderWidth: 2,
    borderRadius: 2,
  },
  idealTick: { position: 'absolute', top: 4, height: 14, width: 2, marginLeft: -1 },
  marker: { position: 'absolute', top: 0, marginLeft: -MARKER_SIZE / 2 },
  // Two cells as wide as the band, centered, put each label under one edge of the band.
  labels: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: BAND_WIDTH },
});
