import { z } from 'zod';

import { UNIT_PAIRS } from '../../services/chemistry/amounts/amountUnits';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { LabelRate } from '../../services/chemistry/products/labelRate';
import { convertToStoredValue } from '../../services/chemistry/unitPreferences';
import { convertUnit, VOLUME_UNITS, type VolumeUnit } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import { getReadingRule, getVolumeRule } from '../../services/i18n/numberRules';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import { MAX_AMOUNT } from '../../services/logbook/records/fields';
import { createAmountSchema, getAmountValues, type QuantityValues } from './amountForm';

export interface LabelRateValues {
  amount: QuantityValues;
  change: string;
  volume: QuantityValues<VolumeUnit>;
}

/** In any display unit, this is above the smallest value that a stored label rate allows. */
const MIN_TYPED_VALUE = 0.01;

export const LABEL_AMOUNT_RULE: NumberRule = { min: MIN_TYPED_VALUE, max: MAX_AMOUNT };

export function getLabelChangeRule(parameter: MeasuredParameter, format: Formatter): NumberRule {
  return { min: MIN_TYPED_VALUE, max: getReadingRule(parameter, format.units).max };
}

export function getLabelVolumeRule(unit: VolumeUnit): NumberRule {
  return { ...getVolumeRule('pool', unit), min: MIN_TYPED_VALUE, isMinExclusive: false };
}

export function getLabelRateValues(
  rate: LabelRate | undefined,
  parameter: MeasuredParameter,
  format: Formatter,
): LabelRateValues {
  const { dose: doseSystem, volume: volumeUnit } = format.units;
  return {
    amount: rate
      ? getAmountValues(rate, format)
      : { text: '', unit: UNIT_PAIRS[doseSystem].solid.small },
    change: rate ? format.formatReadingInput(parameter, rate.change) : '',
    volume: { text: rate ? format.formatVolumeInput(rate.volumeLitres) : '', unit: volumeUnit },
  };
}

/** The fields show rounded conversions of `storedRate`, so an unedited one keeps its stored value. */
export function createLabelRateSchema(
  values: LabelRateValues,
  parameter: MeasuredParameter,
  storedRate: LabelRate | undefined,
  format: Formatter,
): z.ZodType<LabelRate, LabelRateValues> {
  const storedValues = getLabelRateValues(storedRate, parameter, format);
  const isChangeEdited = values.change !== storedValues.change;
  const isVolumeEdited =
    values.volume.text !== storedValues.volume.text ||
    values.volume.unit !== storedValues.volume.unit;
  return z
    .object({
      amount: createAmountSchema(format, LABEL_AMOUNT_RULE),
      change: createNumberSchema(getLabelChangeRule(parameter, format), format),
      volume: z.object({
        text: createNumberSchema(getLabelVolumeRule(values.volume.unit), format),
        unit: z.enum(VOLUME_UNITS),
      }),
    })
    .transform(({ amount, change, volume }) => ({
      ...amount,
      change:
        storedRate && !isChangeEdited
          ? storedRate.change
          : convertToStoredValue(parameter, change, format.units),
      volumeLitres:
        storedRate && !isVolumeEdited
          ? storedRate.volumeLitres
          : convertUnit(volume.text, volume.unit, 'L'),
    }));
}
