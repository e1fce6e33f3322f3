import type { ReactNode } from 'react';

import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Pool } from '../../services/logbook/records/pool';

interface ReplacementAmountProps {
  replacedPct: number;
  pool: Pool;
}

export function ReplacementAmount({ replacedPct, pool }: ReplacementAmountProps): ReactNode {
  const { t, formatPercent, formatVolume } = useFormat();
  return (
    <>
      <Figure
        value={formatPercent(replacedPct)}
        detail={formatVolume((pool.volumeLitres * replacedPct) / 100)}
      />
      <Text variant="label">{t(`calculator.replacement.label.${pool.kind}`)}</Text>
    </>
  );
}
