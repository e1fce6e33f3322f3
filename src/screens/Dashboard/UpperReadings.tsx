import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { isAlgaeLikely } from '../../services/logbook/water/guidance';
import { groupReadings } from './readingGroups';
import { ReadingRow } from './ReadingRow';
import type { DashboardSnapshot } from './snapshot';

export function UpperReadings({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { pool, assessment } = snapshot;
  const { t } = useFormat();
  const navigation = useNavigation();
  const [firstRow, ...otherRows] = groupReadings(assessment).upperRows.map((parameter) => (
    <ReadingRow key={parameter} snapshot={snapshot} parameter={parameter} />
  ));
  return (
    <Section title={assessment.latestTest ? undefined : t('dashboard.targetsTitle')}>
      {firstRow}
      {/* Whenever this applies, the first row is FC. */}
      {isAlgaeLikely(pool, assessment.states) && (
        <ListRow
          title={t('dashboard.reading.cleanupOffer')}
          description={t('dashboard.reading.cleanupOfferHint')}
          onPress={() => navigation.navigate('Cleanup', { poolId: pool.id })}
        />
      )}
      {otherRows}
    </Section>
  );
}
