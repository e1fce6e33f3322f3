import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { SelectField } from '../../components/SelectField';
import { useFormat } from '../../hooks/useFormat';
import { usePools } from '../../hooks/usePools';
import type { PoolAssignment } from '../../services/exchange/import/assignPools';
import { formatExcerpt } from './importText';
import { usePagedItems } from './usePagedItems';

/** No pool has an empty id. */
const NO_DESTINATION_ID = '';

interface PoolFieldsProps {
  assignments: readonly PoolAssignment[];
  onChoose: (sourceKey: string, destinationId: string | null) => void;
}

/** The destination of each pool in the file. */
export function PoolFields({ assignments, onChoose }: PoolFieldsProps): ReactNode {
  const { t, formatPoolLabel } = useFormat();
  const { visibleItems, showMoreButton } = usePagedItems(assignments);
  const options = usePools().map((pool) => ({ value: pool.id, label: formatPoolLabel(pool) }));
  if (assignments.length > 1)
    options.push({ value: NO_DESTINATION_ID, label: t('importing.pools.leaveOut') });
  const excludedCount = assignments.filter(({ destinationId }) => destinationId === null).length;

  return (
    <>
      {excludedCount > 0 && excludedCount < assignments.length && (
        <Notice tone="warning" message={t('importing.pools.someLeftOut')} />
      )}
      {visibleItems.map(({ key, name, destinationId, canAddPool }) => (
        <SelectField
          key={key}
          label={
            name === ''
              ? t('importing.pools.destination')
              : t('importing.pools.namedDestination', { name: formatExcerpt(name) })
          }
          options={
            canAddPool ? [{ value: key, label: t('importing.pools.newPool') }, ...options] : options
          }
          value={destinationId ?? NO_DESTINATION_ID}
          onChange={(value) => onChoose(key, value === NO_DESTINATION_ID ? null : value)}
        />
      ))}
      {showMoreButton}
    </>
  );
}
