import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_TARGET, SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { formatRangeSummary, RangeBar } from '../../components/RangeBar/RangeBar';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { isAdvisedParameter } from '../../services/chemistry/targets/presets';
import { formatTestReading } from '../../services/i18n/testReadingText';
import { formatAdvice } from './advice';
import { GuideButton } from './GuideButton';
import type { DashboardSnapshot } from './snapshot';
import { useOpenReading } from './useOpenReading';

interface ReadingRowProps {
  snapshot: DashboardSnapshot;
  parameter: MeasuredParameter;
}

export function ReadingRow({ snapshot, parameter }: ReadingRowProps): ReactNode {
  const { pool, assessment, now } = snapshot;
  const { measured, expected, target } = assessment.states[parameter];
  const format = useFormat();
  const openReading = useOpenReading(snapshot);
  const isAdvised = isAdvisedParameter(parameter, pool.sanitizer);
  const isReliable = parameter !== 'ph' || !assessment.isPhUnreliable;
  const age = measured && format.formatAge(measured, now);
  const advice = formatAdvice(snapshot, parameter, format);
  const unit = format.formatParameterUnit(parameter);
  const bar = {
    parameter,
    range: target,
    value: measured?.value,
    offScale: measured?.offScale,
    expectedValue: expected?.value,
  };
  const summary = [formatRangeSummary(bar, format), age, advice].filter(Boolean).join(', ');

  return (
    <View>
      <Touchable
        aria-label={isAdvised ? summary : undefined}
        onPress={() => openReading(parameter)}
        style={styles.row}
      >
        <View style={styles.heading}>
          <View style={styles.name}>
            <Text variant="label">{format.t(`parameters.name.${parameter}`)}</Text>
            {measured && (
              <Row wrap style={styles.status}>
                {isAdvised && isReliable && <StatusBadge status={measured.status} />}
                <Text variant="caption" color="textMuted">
                  {age}
                </Text>
              </Row>
            )}
          </View>
          <Row gap="xs" align="baseline">
            {measured && (
              <Text variant="headline">
                {formatTestReading({ ...measured, parameter }, format)}
              </Text>
            )}
            {unit !== '' && (
              <Text variant="caption" color="textMuted">
                {unit}
              </Text>
            )}
          </Row>
        </View>
        {isAdvised && <RangeBar {...bar} />}
        {isAdvised && measured && expected && (
          <Text variant="caption">
            {format.t('dashboard.reading.expected', {
              measured: formatTestReading({ ...measured, parameter }, format),
              expected: format.formatEstimate(parameter, expected.value),
            })}
          </Text>
        )}
        {advice !== undefined && (
          <Row justify="space-between">
            <Text variant="captionBold" color="primary">
              {advice}
            </Text>
            <Icon source={ChevronRight} color="primary" size={20} />
          </Row>
        )}
      </Touchable>
      <View style={styles.guideButton}>
        <GuideButton poolId={pool.id} parameter={parameter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm, gap: 2 },
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginRight: MIN_TOUCH_TARGET - SPACING.md,
  },
  name: { maxWidth: '100%' },
  status: { rowGap: 0 },
  // A sibling of the row, because a screen reader cannot reach a button inside another.
  guideButton: { position: 'absolute', top: 6, right: SPACING.xs },
});
