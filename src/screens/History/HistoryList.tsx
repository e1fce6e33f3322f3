import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { Spinner } from '../../../components/Spinner';
import { Stack } from '../../../components/Stack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useExclusiveWrite } from '../../hooks/useWrite';
import type { HistoryItem, LogEntry } from '../../services/logbook/history/historyItems';
import type { PoolLog } from '../../services/logbook/poolLog';
import type { Pool } from '../../services/logbook/records/pool';
import type { EntryCollection } from '../../services/logbook/records/recordSet';
import { listTestReadings } from '../../services/logbook/testReadings';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';
import { useDrawDistance } from './useDrawDistance';
import { useHistoryItems } from './useHistoryItems';

/** In screen heights, so that a fling does not reach the end of a page. */
const END_REACHED_THRESHOLD = 4;
/** With FlashList's default, a new or restored top row would land above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

interface HistoryListProps {
  pool: Pool;
  log: PoolLog;
  collection: EntryCollection;
  query: string;
  /** Whether older entries are still being read from the database. */
  isLoading: boolean;
  header: ReactElement;
  onEdit: (entry: LogEntry) => void;
}

function getItemKey({ entry }: HistoryItem): string {
  return entry.id;
}

function getItemType({ hasDayHeading }: HistoryItem): string {
  return hasDayHeading ? 'headedEntry' : 'entry';
}

export function HistoryList(props: HistoryListProps): ReactNode {
  const { pool, log, collection, query, isLoading, header, onEdit } = props;
  const { t } = useTranslation();
  const { items, loadMore } = useHistoryItems(log[collection], query);
  // FlashList stores `data` while it renders, so it crashes if React then discards that render.
  // An unfocused screen's renders can be discarded, so its items change in a later one that cannot.
  const committedItems = useDebouncedValue(items, 0);
  const isFocused = useIsFocused();
  const drawDistance = useDrawDistance(query, isFocused);
  const deleteEntry = useDeleteEntry();
  const { runWrite } = useExclusiveWrite();

  const onDelete = useCallback(
    (entry: LogEntry) => void runWrite(() => deleteEntry(collection, entry)),
    [collection, deleteEntry, runWrite],
  );
  const renderItem = useCallback(
    ({ item: { entry, hasDayHeading } }: { item: HistoryItem }) => (
      <>
        {hasDayHeading && <DayHeading day={entry} />}
        <EntryRow
          entry={entry}
          pool={pool}
          readings={'values' in entry ? listTestReadings(pool, log, entry) : []}
          onEdit={onEdit}
          onDelete={onDelete}
        />
      </>
    ),
    [pool, log, onEdit, onDelete],
  );

  return (
    <List
      testID="history-list"
      data={isFocused ? items : committedItems}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={drawDistance}
      onEndReached={loadMore}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        isLoading ? null : (
          <EmptyState
            icon={SearchX}
            title={t('history.noResults.title')}
            message={t('history.noResults.message')}
          />
        )
      }
      ListFooterComponent={
        isLoading ? (
          <Stack padding="xl">
            <Spinner label={t('history.loading')} />
          </Stack>
        ) : null
      }
    />
  );
}
