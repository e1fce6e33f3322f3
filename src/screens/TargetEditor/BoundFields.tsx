import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormNumberField } from '../../components/form/FormNumberField';
import { useFormat } from '../../hooks/useFormat';
import type { Parameter } from '../../services/chemistry/parameters';
import type { TargetRange } from '../../services/chemistry/targets/targetRange';
import { getReadingRule } from '../../services/i18n/numberRules';
import { BOUNDS, type TargetFormOutput, type TargetFormValues } from './targetForm';

interface BoundFieldsProps {
  control: Control<TargetFormValues, unknown, TargetFormOutput>;
  parameter: Parameter;
  recommended: TargetRange;
}

export function BoundFields({ control, parameter, recommended }: BoundFieldsProps): ReactNode {
  const format = useFormat();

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
