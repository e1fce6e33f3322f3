import { type ReactNode, useEffect } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { FormNumberField } from '../../components/form/FormNumberField';
import { useFormat } from '../../hooks/useFormat';
import type { Parameter } from '../../services/chemistry/parameters';
import type { TargetRange } from '../../services/chemistry/targets/targetRange';
import { getReadingRule } from '../../services/i18n/numberRules';
import { BOUNDS, type TargetFormOutput, type TargetFormValues } from './targetForm';

interface BoundFieldsProps {
  form: UseFormReturn<TargetFormValues, unknown, TargetFormOutput>;
  parameter: Parameter;
  recommended: TargetRange;
}

export function BoundFields({
  form: { control, trigger },
  parameter,
  recommended,
}: BoundFieldsProps): ReactNode {
  const format = useFormat();
  const { isSubmitted } = useFormState({ control });
  const { min, ideal, max } = useWatch({ control });
  // Editing one bound can resolve the order error on another.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, min, ideal, max]);

  return BOUNDS.map((bound) => (
    <FormNumberField
      key={bound}
      control={control}
      name={bound}
      rule={getReadingRule(parameter, format.units)}
      label={format.t(`targets.bound.${bound}`)}
      unit={format.formatParameterUnit(parameter)}
      hint={format.t('targets.recommended', {
        value: format.formatBound(parameter, recommended[bound]),
      })}
    />
  ));
}
