import { useMemo, useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { formatMaintenanceItem } from '../../services/i18n/maintenanceText';
import { formatAdditionName } from '../../services/i18n/productText';
import { createEntrySearch } from '../../services/logbook/history/entrySearch';
import {
  type HistoryItem,
  listHistoryItems,
  type LogEntry,
} from '../../services/logbook/history/historyItems';

/** FlashList lays out every item that it is given, so a long log is paginated. */
const FIRST_PAGE_SIZE = 100;
const PAGE_SIZE = 500;

export function useHistoryItems(
  entries: readonly LogEntry[],
  query: string,
): { items: HistoryItem[]; loadMore: () => void } {
  const format = useFormat();
  const [maxEntryCount, setMaxEntryCount] = useState(FIRST_PAGE_SIZE);
  const createFilter = useMemo(() => {
    const { t } = format;
    return createEntrySearch({
      getParameterName: (parameter) =>
        [t(`parameters.name.${parameter}`), t(`parameters.abbreviation.${parameter}`)].join(' '),
      getAdditionName: (addition) => formatAdditionName(addition, format),
      getItemName: (item) => formatMaintenanceItem(item, format),
    });
  }, [format]);
  const { items, hasMore } = useMemo(
    () => listHistoryItems(entries, maxEntryCount, createFilter(query)),
    [entries, maxEntryCount, createFilter, query],
  );

  function loadMore(): void {
    if (hasMore) setMaxEntryCount(maxEntryCount + PAGE_SIZE);
  }

  return { items, loadMore };
}
