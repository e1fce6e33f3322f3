import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { formatParameterList, formatPendingRetest } from '../../services/i18n/waterText';
import { findNextRetest } from '../../services/logbook/water/nextRetest';
import type { DashboardSnapshot } from './snapshot';

/** What is running, pending or due. It is empty on most days. */
export function Agenda({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { pool, assessment, now } = snapshot;
  const poolId = pool.id;
  const format = useFormat();
  const navigation = useNavigation();
  const nextRetest = findNextRetest(assessment);
  return (
    <Section>
      {nextRetest && (
        <ListRow
          icon={Timer}
          title={format.t('dashboard.pendingRetest', {
            names: formatParameterList(nextRetest.parameters, format),
          })}
          description={formatPendingRetest(nextRetest.retest, format, now)}
          onPress={() =>
            navigation.navigate('TestEditor', { poolId, parameters: nextRetest.parameters })
          }
        />
      )}
    </Section>
  );
}
