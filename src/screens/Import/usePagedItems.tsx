import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { useFormat } from '../../hooks/useFormat';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

/** Paginates `items`, whose length depends on the imported file and is unbounded. */
export function usePagedItems<Item>(items: readonly Item[]): {
  visibleItems: Item[];
  showMoreButton: ReactNode;
} {
  const { t, formatNumber } = useFormat();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const showMoreButton = items.length > visibleCount && (
    <Button
      variant="text"
      label={t('importing.showMore', { number: formatNumber(items.length - visibleCount) })}
      onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
    />
  );
  return { visibleItems: items.slice(0, visibleCount), showMoreButton };
}
