import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from '../../../components/Field';
import { type Option, SegmentedField } from '../../../components/Segmented';
import type { FormFieldProps } from './FormTextField';

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> &
  FieldProps & { options: readonly Option<string>[]; isGrid?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SegmentedField<string>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
