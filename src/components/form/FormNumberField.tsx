import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from '../../../components/NumberField';
import { useFormat } from '../../hooks/useFormat';
import { formatInterpretation } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import type { FormFieldProps } from './FormTextField';

interface FormNumberFieldProps extends Omit<
  NumberFieldProps,
  'value' | 'onChangeText' | 'signToggleLabel'
> {
  /** The rule that the form's schema validates this field with. */
  rule: NumberRule;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  rule,
  hint,
  ...props
}: FormFieldProps<Values, Output> & FormNumberFieldProps): ReactNode {
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <NumberField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      hint={formatInterpretation(value, rule, format) ?? hint}
      signToggleLabel={
        rule.min < 0 ? format.t('common.toggleSign', { label: props.label }) : undefined
      }
    />
  );
}
