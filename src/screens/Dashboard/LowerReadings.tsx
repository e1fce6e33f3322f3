import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { groupReadings } from './readingGroups';
import { ReadingRow } from './ReadingRow';
import type { DashboardSnapshot } from './snapshot';

export function LowerReadings({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { lowerRows, unmeasured } = groupReadings(snapshot.assessment);
  return (
    <Section>
      {lowerRows.map((parameter) => (
        <ReadingRow key={parameter} snapshot={snapshot} parameter={parameter} />
      ))}
      {unmeasured.length > 0 && (
        <ListRow
          title={t('dashboard.reading.unmeasured')}
          description={unmeasured.map((parameter) => t(`parameters.name.${parameter}`)).join(' · ')}
          onPress={() =>
            navigation.navigate('TestEditor', { poolId: snapshot.pool.id, parameters: unmeasured })
          }
        />
      )}
    </Section>
  );
}
