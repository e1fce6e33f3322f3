import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import type { SkippedCell } from '../../services/exchange/reader/rows/skippedCell';
import { formatExcerpt, formatSkipReason } from './importText';
import { usePagedItems } from './usePagedItems';

export function SkippedList({ skippedCells }: { skippedCells: readonly SkippedCell[] }): ReactNode {
  const format = useFormat();
  const { t, formatNumber } = format;
  const { visibleItems, showMoreButton } = usePagedItems(skippedCells);
  return (
    <Section title={t('importing.skipped.title', { number: formatNumber(skippedCells.length) })}>
      {visibleItems.map((cell, index) => (
        <ListRow
          key={index}
          title={t('importing.skipped.row', { number: cell.rowNumber })}
          value={formatExcerpt(cell.columnTitle)}
          description={formatSkipReason(cell, format)}
        />
      ))}
      {showMoreButton}
    </Section>
  );
}
