import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SPACING } from '../../../components/theme/tokens';
import { PeriodPicker } from '../../components/PeriodPicker';
import { PoolBar } from '../../components/PoolBar';
import { useNow } from '../../hooks/useNow';
import { useActivePool, usePoolLog } from '../../hooks/usePools';
import { REQUIRED_INDEX_INPUTS } from '../../services/chemistry/model/saturationIndex';
import { isDerivedParameter } from '../../services/chemistry/parameters';
import { getSanitizerParameter } from '../../services/chemistry/targets/presets';
import { getPeriodSpan, type GraphPeriod } from '../../services/logbook/series/periods';
import type { TabScreenProps } from '../navigation/routes';
import { GraphHeader } from './GraphHeader';
import { SeriesView } from './SeriesView';
import { useSeries } from './useSeries';

const MIN_READING_COUNT = 2;

export function GraphsScreen({ navigation, route }: TabScreenProps<'Graphs'>): ReactNode {
  const { t } = useTranslation();
  const pool = useActivePool();
  const log = usePoolLog(pool.id);
  const [period, setPeriod] = useState<GraphPeriod>('month');
  const parameter = route.params?.parameter ?? getSanitizerParameter(pool.sanitizer);
  const span = getPeriodSpan(period, useNow());
  const series = useSeries(pool, parameter, span);

  function renderEmptyState(): ReactNode {
    const isIndex = isDerivedParameter(parameter);
    const parameters = isIndex ? [...REQUIRED_INDEX_INPUTS] : [parameter];
    const hasOlderTests = (log.tests[0]?.at ?? Infinity) < span.startTime;
    return (
      <EmptyState
        icon={ChartLine}
        title={series ? t('graphs.empty.oneReading') : t('graphs.empty.noReadings')}
        message={isIndex ? t('graphs.empty.indexMessage') : t('graphs.empty.message')}
      >
        <Button
          variant="primary"
          icon={Plus}
          label={t('graphs.empty.testNow')}
          onPress={() => navigation.navigate('TestEditor', { poolId: pool.id, parameters })}
        />
        {hasOlderTests && (
          <Button label={t('graphs.empty.showAll')} onPress={() => setPeriod('all')} />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen
      layout="flush"
      header={<PoolBar pool={pool} onPress={() => navigation.navigate('PoolSwitcher')} />}
    >
      <GraphHeader
        pool={pool}
        parameter={parameter}
        series={series}
        onChangeParameter={(value) => navigation.setParams({ parameter: value })}
      />
      <View style={styles.periods}>
        <PeriodPicker value={period} onChange={setPeriod} />
      </View>
      <Divider />
      {series && series.readings.length >= MIN_READING_COUNT ? (
        <SeriesView
          pool={pool}
          log={log}
          series={series}
          onEditTest={(testId) => navigation.navigate('TestEditor', { poolId: pool.id, testId })}
        />
      ) : (
        renderEmptyState()
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
