import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { ReplacementAmount } from '../../components/dose/ReplacementAmount';
import { useFormat } from '../../hooks/useFormat';
import type { ReplacementCalculation } from '../../services/chemistry/dosing/calculation';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { formatEstimateWithUnit } from '../../services/i18n/waterText';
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
        <ReplacementAmount replacedPct={roundPct} pool={pool} />
      </View>
      {pool.kind === 'spa' && <Text>{t('calculator.replacement.spaShare', { total })}</Text>}
      {roundCount > 1 && <Text>{t('calculator.replacement.rounds', { roundCount, total })}</Text>}
      <Notice tone="warning" message={t(`calculator.replacement.safety.${pool.kind}`)} />
      <Text variant="caption" color="textMuted">
        {t('calculator.replacement.fillValue', {
          value: formatEstimateWithUnit(parameter, fillValue, format),
        })}
      </Text>
    </>
  );
}
