import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../../components/Section';
import { SPACING } from '../../../components/theme/tokens';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import type { PoolLog } from '../../services/logbook/poolLog';
import type { Pool } from '../../services/logbook/records/pool';
import { listAdditionMarks } from '../../services/logbook/series/additionMarks';
import type { Series } from '../../services/logbook/series/series';
import { listTestReadings, type TestReading } from '../../services/logbook/testReadings';
import { SelectedTest } from './SelectedTest';
import { TrendChart } from './TrendChart';

interface SeriesViewProps {
  pool: Pool;
  log: PoolLog;
  series: Series;
  onEditTest: (testId: string) => void;
}

/** The chart and its selected test, which is the latest until the user picks another. */
export function SeriesView({ pool, log, series, onEditTest }: SeriesViewProps): ReactNode {
  const catalog = useProductCatalog(pool);
  const marks = useMemo(
    () => listAdditionMarks(log.additions, catalog, series),
    [log.additions, catalog, series],
  );
  // An id, so that the selection survives an edit and a change of parameter or period.
  const [selectedTestId, setSelectedTestId] = useState<string>();
  const selectReading = ({ test }: TestReading): void => setSelectedTestId(test.id);

  const { readings } = series;
  const foundIndex = readings.findLastIndex(({ test }) => test.id === selectedTestId);
  const index = foundIndex === -1 ? readings.length - 1 : foundIndex;
  const reading = readings[index] as TestReading;
  const otherReadings = listTestReadings(pool, log, reading.test).filter(
    ({ parameter }) => parameter !== series.parameter,
  );

  return (
    <>
      <Section>
        <View style={styles.chart}>
          <TrendChart
            series={series}
            marks={marks}
            selectedReading={reading}
            onSelect={selectReading}
          />
        </View>
      </Section>
      <SelectedTest
        reading={reading}
        previousReading={readings[index - 1]}
        nextReading={readings[index + 1]}
        otherReadings={otherReadings}
        onSelect={selectReading}
        onEdit={() => onEditTest(reading.test.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chart: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs } });
