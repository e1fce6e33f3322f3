import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/FieldRow';
import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import { listAssumptions } from '../../services/chemistry/dosing/doseOutcome';
import type { SaturationIndex } from '../../services/chemistry/model/saturationIndex';
import { DERIVED_PARAMETERS, type DerivedParameter } from '../../services/chemistry/parameters';
import { getStatus } from '../../services/chemistry/targets/targetRange';
import { formatAssumptions } from '../../services/i18n/assumptionText';
import { formatNoIndexReason } from '../../services/i18n/waterText';
import { computeIndex, createPoolWater } from '../../services/logbook/water/indices';
import type { WaterInputs } from './useWaterInputs';

/** LSI and CSI of the water as it is typed. */
export function IndexCard({
  water: { pool, readings, targets, hasInvalidInput },
}: {
  water: WaterInputs;
}): ReactNode {
  const format = useFormat();
  const { t } = format;
  const indices = DERIVED_PARAMETERS.map((parameter) => ({
    parameter,
    index: computeIndex(parameter, readings, pool, targets),
  }));
  const hasValue = !hasInvalidInput && indices.some(({ index }) => index.kind === 'value');
  const assumptionText = hasValue
    ? formatAssumptions(listAssumptions(createPoolWater(readings, pool, targets), pool), format)
    : undefined;

  function renderValue(parameter: DerivedParameter, index: SaturationIndex): ReactNode {
    if (hasInvalidInput)
      return <Text color="textMuted">{t('calculator.reason.invalidInput')}</Text>;
    if (index.kind !== 'value')
      return (
        <Text variant="caption" color="textMuted">
          {formatNoIndexReason(index, format)}
        </Text>
      );
    return (
      <>
        <Figure value={format.formatEstimate(parameter, index.value)} />
        <StatusBadge status={getStatus(parameter, index.value, targets[parameter])} />
      </>
    );
  }

  return (
    <Card aria-live="polite" testID="calculator-answer" style={styles.card}>
      <FieldRow>
        {indices.map(({ parameter, index }) => (
          <View key={parameter}>
            <Text variant="label">{t(`parameters.abbreviation.${parameter}`)}</Text>
            {renderValue(parameter, index)}
          </View>
        ))}
      </FieldRow>
      <Text variant="caption" color="textMuted">
        {t('calculator.indexMeaning')} {assumptionText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: SPACING.lg, marginBottom: 0 } });
