import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Hero } from '../../../components/Hero';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Segmented } from '../../../components/Segmented';
import { RADIUS, SPACING } from '../../../components/theme/tokens';
import { PoolBar } from '../../components/PoolBar';
import { useActivePool, usePoolLog } from '../../hooks/usePools';
import { useStoreState } from '../../hooks/useStoreState';
import type { Entry } from '../../services/logbook/records/entries';
import { ENTRY_COLLECTIONS } from '../../services/logbook/records/recordSet';
import type { TabScreenProps } from '../navigation/routes';
import { HistoryList } from './HistoryList';

const EMPTY_ICONS = { tests: TestTubes, additions: FlaskConical, maintenanceEvents: ListChecks };

export function HistoryScreen({ navigation, route }: TabScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const pool = useActivePool();
  const poolId = pool.id;
  const log = usePoolLog(poolId);
  const isLoading = useStoreState((state) => state.historyStatus === 'loading');
  const [query, setQuery] = useState('');
  const collection = route.params?.collection ?? 'tests';

  /** Without `entry`, the editor creates one. */
  const openEditor = useCallback(
    (entry?: Entry) => {
      const id = entry?.id;
      if (collection === 'tests') navigation.navigate('TestEditor', { poolId, testId: id });
      else if (collection === 'additions')
        navigation.navigate('AdditionEditor', { poolId, additionId: id });
      else navigation.navigate('MaintenanceEditor', { poolId, eventId: id });
    },
    [collection, navigation, poolId],
  );

  const header = (
    <>
      <Hero>
        <PoolBar pool={pool} onPress={() => navigation.navigate('PoolSwitcher')} />
      </Hero>
      <View style={styles.collections}>
        <Segmented
          isCompact
          label={t('history.collectionLabel')}
          options={ENTRY_COLLECTIONS.map((value) => ({
            value,
            label: t(`history.collection.${value}`),
          }))}
          value={collection}
          onChange={(value) => navigation.setParams({ collection: value })}
        />
      </View>
    </>
  );
  const addLabel = t(`history.addTo.${collection}`);

  if (log[collection].length === 0 && !isLoading) {
    return (
      <Screen layout="flush" header={header}>
        <EmptyState
          icon={EMPTY_ICONS[collection]}
          title={t('history.empty.title')}
          message={t(`history.empty.${collection}`)}
        >
          <Button variant="primary" icon={Plus} label={addLabel} onPress={openEditor} />
        </EmptyState>
      </Screen>
    );
  }

  const toolbar = (
    <Row wrap style={styles.toolbar}>
      <SearchField
        label={t('history.search.label')}
        placeholder={t('history.search.placeholder')}
        clearLabel={t('history.search.clear')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <Button
        isCompact
        icon={Plus}
        label={t('history.add')}
        accessibilityLabel={addLabel}
        onPress={openEditor}
        style={styles.addButton}
      />
    </Row>
  );
  return (
    <Screen layout="fixed" header={header}>
      <HistoryList
        // Another list starts at its top, with one page.
        key={`${poolId} ${collection}`}
        pool={pool}
        log={log}
        collection={collection}
        query={query}
        isLoading={isLoading}
        header={toolbar}
        onEdit={openEditor}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  collections: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  // The button keeps its own width beside the field, and fills the line when it wraps.
  search: { flexGrow: 100, flexBasis: 170, maxWidth: '100%' },
  addButton: { flexGrow: 1, borderRadius: RADIUS.sm },
});
