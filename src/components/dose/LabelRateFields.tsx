import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useFormat } from '../../hooks/useFormat';
import type { Adjustment } from '../../services/chemistry/products/product';
import { VOLUME_UNITS } from '../../services/chemistry/units';
import { FormNumberField } from '../form/FormNumberField';
import { listUnitOptions } from './amountForm';
import {
  getLabelChangeRule,
  getLabelVolumeRule,
  LABEL_AMOUNT_RULE,
  type LabelRateValues,
} from './labelRateForm';
import { QuantityField } from './QuantityField';

/** A rate as a label words it, for a FormProvider whose `labelRate` is LabelRateValues. */
export function LabelRateFields({ parameter, direction }: Adjustment): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { control } = useFormContext<{ labelRate: LabelRateValues }>();
  const { amount, volume } = useWatch({ control, name: 'labelRate' });
  return (
    <>
      <QuantityField
        name="labelRate.amount"
        label={t('chemicals.rate.amount')}
        rule={LABEL_AMOUNT_RULE}
        unitOptions={listUnitOptions(undefined, format, amount.unit)}
      />
      <FormNumberField
        control={control}
        name="labelRate.change"
        label={t(`chemicals.rate.change.${direction}`, {
          name: t(`parameters.inSentence.${parameter}`),
        })}
        unit={format.formatParameterUnit(parameter)}
        rule={getLabelChangeRule(parameter, format)}
      />
      <QuantityField
        name="labelRate.volume"
        label={t('chemicals.rate.volume')}
        rule={getLabelVolumeRule(volume.unit)}
        unitOptions={VOLUME_UNITS.map((value) => ({ value, label: format.formatUnit(value) }))}
      />
    </>
  );
}
