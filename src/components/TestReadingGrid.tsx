import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { useFormat } from '../hooks/useFormat';
import { getDisplayUnit } from '../services/chemistry/unitPreferences';
import { formatTestReading } from '../services/i18n/testReadingText';
import type { TestReading } from '../services/logbook/testReadings';
import { StatusMarker } from './StatusMarker';

type ReadingCellProps = Pick<TestReading, 'parameter' | 'value' | 'offScale' | 'status'>;

const ReadingCell = memo(function ReadingCell(reading: ReadingCellProps): ReactNode {
  const { parameter, status } = reading;
  const format = useFormat();
  const name = format.t(`parameters.abbreviation.${parameter}`);
  const unit = getDisplayUnit(parameter, format.units);
  const isUnitImplied = unit === 'ppm' || unit === 'none';
  const valueText = formatTestReading(reading, format);
  return (
    <View style={styles.cell}>
      <Text variant="caption" color="textMuted">
        {isUnitImplied ? name : `${name} ${format.formatUnit(unit)}`}
      </Text>
      {status === 'ok' ? (
        <Text variant="title">{valueText}</Text>
      ) : (
        <View style={styles.value}>
          <Text variant="title" color={status}>
            {valueText}
          </Text>
          <StatusMarker status={status} size={13} />
        </View>
      )}
    </View>
  );
});

/** One test's values in aligned columns. A value out of range has a triangle beside it. */
export function TestReadingGrid({ readings }: { readings: readonly TestReading[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {readings.map(({ parameter, value, offScale, status }) => (
        <ReadingCell
          key={parameter}
          parameter={parameter}
          value={value}
          offScale={offScale}
          status={status}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { minWidth: '23%', paddingRight: SPACING.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
