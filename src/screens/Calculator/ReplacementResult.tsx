import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '../../../components/Figure';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ReplacementCalculation } from '../../services/chemistry/dosing/calculation';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { Pool } from '../../services/logbook/records/pool';

interface ReplacementResultProps {
  result: ReplacementCalculation;
  parameter: MeasuredParameter;
  pool: Pool;
}

export function ReplacementResult({ result, parameter, pool }: ReplacementResultProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { roundPct, roundCount, totalPct, fillValue } = result;
  const total = format.formatPercent(totalPct);
  return (
    <>
      <View>
        <Figure
          value={format.formatPercent(roundPct)}
          detail={format.formatVolume((pool.volumeLitres * roundPct) / 100)}
        />
        <Text variant="label">{t(`calculator.replacement.label.${pool.kind}`)}</Text>
      </View>
      {pool.kind === 'spa' && <Text>{t('calculator.replacement.spaShare', { total })}</Text>}
      {roundCount > 1 && <Text>{t('calculator.replacement.rounds', { roundCount, total })}</Text>}
      <Notice tone="warning" message={t(`calculator.replacement.safety.${pool.kind}`)} />
      <Text variant="caption" color="textMuted">
        {t('calculator.replacement.fillValue', {
          value: format.appendUnit(parameter, format.formatEstimate(parameter, fillValue)),
        })}
      </Text>
    </>
  );
}
