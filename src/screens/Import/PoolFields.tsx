import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { SelectField } from '../../components/SelectField';
import { useFormat } from '../../hooks/useFormat';
import { usePools } from '../../hooks/usePools';
import type { PoolAssignment } from '../../services/exchange/import/assignPools';
import { formatExcerpt } from './importText';
import { usePagedItems } from './usePagedItems';

/** No pool has an empty id. */
const LEAVE_OUT = '';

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
    options.push({ value: LEAVE_OUT, label: t('importing.pools.leaveOut') });
  const leftOutCount = assignments.filter(({ destinationId }) => destinationId === null).length;

  return (
    <>
      {leftOutCount > 0 && leftOutCount < assignments.length && (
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
          value={destinationId ?? LEAVE_OUT}
          onChange={(value) => onChoose(key, value === LEAVE_OUT ? null : value)}
        />
      ))}
      {showMoreButton}
    </>
  );
}
