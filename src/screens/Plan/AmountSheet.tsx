import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { AMOUNT_RULE } from '../../components/dose/amountForm';
import { FormNumberField } from '../../components/form/FormNumberField';
import { useFormat } from '../../hooks/useFormat';
import { roundDose } from '../../services/chemistry/amounts/roundDose';
import type { DoseSystem } from '../../services/chemistry/unitPreferences';
import type { Amount } from '../../services/chemistry/units';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import { formatProductLabel } from '../../services/i18n/productText';
import { getMaxChosenDose } from '../../services/logbook/plan/doseStep';
import type { DoseStep } from '../../services/logbook/plan/steps';
import type { Pool } from '../../services/logbook/records/pool';

interface AmountSheetProps {
  step: DoseStep;
  pool: Pool;
  /** Undefined restores the calculated amount. */
  onChange: (amount: Amount | undefined) => void;
  onClose: () => void;
}

function getAmountRule(
  { waterBefore, product, dose }: DoseStep,
  pool: Pool,
  doseSystem: DoseSystem,
): NumberRule {
  const maxMgPerL = getMaxChosenDose(waterBefore, product);
  if (maxMgPerL === Infinity) return AMOUNT_RULE;
  const maxDose = roundDose(product, maxMgPerL, { pool, doseSystem, unit: dose.unit }, maxMgPerL);
  return { ...AMOUNT_RULE, max: maxDose.amount };
}

export function AmountSheet({ step, pool, onChange, onClose }: AmountSheetProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { amount, unit } = step.dose;
  const rule = getAmountRule(step, pool, format.units.dose);
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: format.formatNumberInput(amount) },
    resolver: zodResolver(z.object({ amount: createNumberSchema(rule, format) })),
  });

  function applyAmount(newAmount: Amount | undefined): void {
    onClose();
    onChange(newAmount);
  }

  const submitAmount = handleSubmit((values) => applyAmount({ amount: values.amount, unit }));
  const maxAmount = format.formatAmount({ amount: rule.max, unit });
  return (
    <Sheet
      title={t('plan.changeAmount')}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      actions={<Button variant="action" label={t('plan.amount.apply')} onPress={submitAmount} />}
    >
      <SheetBody>
        <FormNumberField
          autoFocus
          control={control}
          name="amount"
          label={formatProductLabel(step.product, format)}
          unit={format.formatUnit(unit)}
          hint={rule === AMOUNT_RULE ? undefined : t('plan.amount.limit', { amount: maxAmount })}
          rule={rule}
          onSubmitEditing={() => submitAmount()}
        />
        {step.amountSource === 'user' && (
          <Button
            variant="text"
            label={t('plan.amount.reset')}
            onPress={() => applyAmount(undefined)}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
