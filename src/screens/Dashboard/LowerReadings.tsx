import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { CareRow } from '../../components/CareRow';
import { useFormat } from '../../hooks/useFormat';
import type { TabScreenProps } from '../navigation/routes';
import { isUnavailableForecast } from './Agenda';
import { openCareItem } from './openCareItem';
import { groupReadings } from './readingGroups';
import { ReadingRow } from './ReadingRow';
import type { DashboardSnapshot } from './snapshot';

export function LowerReadings({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>();
  const forecast = snapshot.careItems.find(isUnavailableForecast);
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
      {forecast && (
        <CareRow
          item={forecast}
          now={snapshot.now}
          onPress={() => openCareItem(navigation, snapshot.pool.id, forecast)}
        />
      )}
    </Section>
  );
}
