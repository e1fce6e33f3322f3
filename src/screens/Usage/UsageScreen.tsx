import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { PeriodPicker } from '../../components/PeriodPicker';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePool, usePoolLog } from '../../hooks/usePools';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import { useStoreState } from '../../hooks/useStoreState';
import { sliceByTime } from '../../services/logbook/poolLog';
import type { GraphPeriod } from '../../services/logbook/series/periods';
import { getTotalsSpan, listProductUsage } from '../../services/logbook/usage';
import type { StackScreenProps } from '../navigation/routes';
import { TotalCost } from './TotalCost';
import { UsageRow } from './UsageRow';

export function UsageScreen({ navigation, route }: StackScreenProps<'Usage'>): ReactNode {
  const { poolId } = route.params;
  const { t } = useFormat();
  const pool = usePool(poolId);
  const catalog = useProductCatalog(pool);
  const { additions } = usePoolLog(poolId);
  const isLoading = useStoreState((state) => state.historyStatus === 'loading');
  const [period, setPeriod] = useState<GraphPeriod>('month');
  const { startTime, endTime } = getTotalsSpan(period, useNow());
  const usages = useMemo(
    () =>
      listProductUsage(catalog, sliceByTime(additions, startTime, endTime)).sort(
        (left, right) => right.additionCount - left.additionCount,
      ),
    [catalog, additions, startTime, endTime],
  );

  return (
    <StackScreen title={t('more.link.Usage')} pool={pool} layout="flush" onBack={navigation.goBack}>
      <Stack gap="lg" padding="lg">
        <PeriodPicker value={period} onChange={setPeriod} />
        {isLoading && <Notice message={t('usage.loading')} />}
        {usages.length > 0 && <TotalCost usages={usages} />}
      </Stack>
      <Divider />
      <Section footnote={t('usage.priceRule')}>
        {usages.map((usage) => (
          <UsageRow
            key={usage.lastAddition.id}
            usage={usage}
            onEditPrice={(chemicalId) =>
              navigation.navigate('ProductEditor', { poolId, chemicalId })
            }
          />
        ))}
      </Section>
      {usages.length === 0 && !isLoading && (
        <EmptyState
          icon={FlaskConical}
          title={t('usage.empty.title')}
          message={t('usage.empty.message')}
        >
          <Button
            variant="primary"
            icon={Plus}
            label={t('usage.empty.logAddition')}
            onPress={() => navigation.navigate('AdditionEditor', { poolId })}
          />
        </EmptyState>
      )}
    </StackScreen>
  );
}
