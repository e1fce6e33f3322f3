import type { ReactNode } from 'react';

import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { DoseAmount } from '../../components/dose/DoseAmount';
import { DoseSafety } from '../../components/dose/DoseSafety';
import { useFormat } from '../../hooks/useFormat';
import type { DoseCalculation } from '../../services/chemistry/dosing/calculation';
import type { Formatter } from '../../services/i18n/formatter';
import { formatDoseAmount } from '../../services/i18n/productText';
import type { Pool } from '../../services/logbook/records/pool';

interface DoseInstructionsProps {
  result: DoseCalculation;
  pool: Pool;
}

function formatSplitReason({ limit }: DoseCalculation, format: Formatter): string | undefined {
  if (!limit) return undefined;
  return limit.kind === 'ph'
    ? format.t('calculator.split.ph', { limit: format.formatBound('ph', limit.ph) })
    : format.t(`calculator.split.${limit.kind}`);
}

function formatWaits({ product, retestMinutes }: DoseCalculation, format: Formatter): string {
  const retest = format.formatDuration(retestMinutes);
  return product.swimWaitMinutes > 0
    ? format.t('calculator.waitAndRetest', {
        wait: format.formatDuration(product.swimWaitMinutes),
        retest,
      })
    : format.t('calculator.retest', { retest });
}

/** How to add a dose, why it is split, and what must follow it. */
export function DoseInstructions({ result, pool }: DoseInstructionsProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { product, phCorrection } = result;
  const splitReason = formatSplitReason(result, format);
  return (
    <>
      <DoseSafety product={product} poolKind={pool.kind} />
      {phCorrection?.kind === 'acid' && phCorrection.part && (
        <>
          <Divider />
          <Text variant="label">
            {t('calculator.thenAcid', {
              wait: format.formatDuration(phCorrection.waitMinutes),
              ph: format.formatEstimate('ph', phCorrection.phAfter),
            })}
          </Text>
          <DoseAmount product={phCorrection.product} amount={phCorrection.part} pool={pool} />
          {result.partCount > 1 && (
            <Text color="textMuted">
              {t('calculator.acidInAll', { amount: formatDoseAmount(phCorrection.whole, format) })}
            </Text>
          )}
          <DoseSafety product={phCorrection.product} poolKind={pool.kind} />
          <Text>{t('calculator.logAcid')}</Text>
        </>
      )}
      <Divider />
      {splitReason !== undefined && <Text>{splitReason}</Text>}
      {phCorrection?.kind === 'aeration' && (
        <Text>
          {t('calculator.thenAerate', { ph: format.formatEstimate('ph', phCorrection.phAfter) })}
        </Text>
      )}
      <Text>{formatWaits(result, format)}</Text>
    </>
  );
}
