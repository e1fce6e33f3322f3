import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { CALCULATOR_DIRECTIONS } from '../../services/chemistry/dosing/adjustments';
import { MAX_SANITIZER_FOR_PH_TEST } from '../../services/chemistry/dosing/phTestValidity';
import { getSanitizerParameter } from '../../services/chemistry/targets/presets';
import type { Formatter } from '../../services/i18n/formatter';
import { formatAdjustment } from '../../services/i18n/productText';
import {
  formatBoundWithUnit,
  formatEstimateWithUnit,
  formatPendingRetest,
} from '../../services/i18n/waterText';
import type { DoseChoices, DoseResult, DoseState } from './doseState';
import type { WaterInputs } from './useWaterInputs';

type NoDose = Exclude<DoseResult, { kind: 'dose' | 'replacement' }>;

interface NoDoseResultProps {
  result: NoDose;
  dose: DoseState;
  water: WaterInputs;
  onChange: (choices: DoseChoices) => void;
}

function formatReason(
  { result, dose, water }: NoDoseResultProps,
  format: Formatter,
  now: number,
): string {
  const { t } = format;
  const { parameter, pendingRetest } = dose;
  const sanitizer = getSanitizerParameter(water.pool.sanitizer);
  switch (result.kind) {
    case 'awaitingRetest':
      return pendingRetest ? formatPendingRetest(pendingRetest, format, now) : '';
    case 'missingReading':
      return t('calculator.reason.missingReading', {
        name: t(`parameters.inSentence.${result.parameter}`),
      });
    case 'invalidPhTest':
      return t('calculator.reason.invalidPhTest', {
        name: t(`parameters.inSentence.${sanitizer}`),
        limit: formatBoundWithUnit(sanitizer, MAX_SANITIZER_FOR_PH_TEST[sanitizer], format),
      });
    case 'fillWaterTooHigh':
      return t('calculator.reason.fillWaterTooHigh', {
        value: formatEstimateWithUnit(parameter, result.fillValue, format),
      });
    case 'blockedByPh':
      return t(`calculator.reason.blockedByPh.${result.requiredPhDirection}`, {
        limit: format.formatBound('ph', result.limitPh),
      });
    case 'pastTarget':
      return t(`calculator.reason.pastTarget.${dose.direction}`);
    default:
      return t(`calculator.reason.${result.kind}`);
  }
}

/** The calculation that the user needs instead, if there is one. */
function getAlternative({ result, dose }: NoDoseResultProps): DoseChoices | undefined {
  if (result.kind === 'blockedByPh')
    return { parameter: 'ph', direction: result.requiredPhDirection };
  const { parameter, targetText } = dose;
  const direction = dose.direction === 'up' ? 'down' : 'up';
  return result.kind === 'pastTarget' && CALCULATOR_DIRECTIONS[parameter]?.includes(direction)
    ? { parameter, direction, targetText }
    : undefined;
}

/** Why there is no amount, and the next step. */
export function NoDoseResult(props: NoDoseResultProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const navigation = useNavigation();
  const {
    result,
    dose: { product },
    water,
    onChange,
  } = props;
  const poolId = water.pool.id;
  const alternative = getAlternative(props);
  return (
    <>
      <Stack gap="xs">
        <Text variant="title">{t(`calculator.noDose.${result.kind}`)}</Text>
        <Text color="textMuted">{formatReason(props, format, now)}</Text>
      </Stack>
      {alternative && (
        <Button
          label={formatAdjustment(alternative, format)}
          onPress={() => onChange(alternative)}
        />
      )}
      {result.kind === 'unconfirmedLabelRate' && product && (
        <Button
          variant="primary"
          label={t('calculator.confirmRate')}
          onPress={() => navigation.navigate('ProductEditor', { poolId, chemicalId: product.id })}
        />
      )}
      {result.kind === 'awaitingRetest' && (
        <Button
          label={t('common.newTest')}
          onPress={() => navigation.navigate('TestEditor', { poolId })}
        />
      )}
    </>
  );
}
