import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FieldRow } from '../../../components/FieldRow';
import type { Option } from '../../../components/Segmented';
import { useFormat } from '../../hooks/useFormat';
import type { NumberRule } from '../../services/i18n/parseNumber';
import { FormNumberField } from '../form/FormNumberField';
import { SelectField } from '../SelectField';

interface QuantityFieldProps {
  /** The path of a QuantityValues object in the surrounding FormProvider. */
  name: string;
  label: string;
  hint?: string;
  rule: NumberRule;
  unitOptions: readonly Option<string>[];
}

/** A number beside its unit. */
export function QuantityField({
  name,
  unitOptions,
  ...numberProps
}: QuantityFieldProps): ReactNode {
  const { t } = useFormat();
  const { control } = useFormContext();
  const { field } = useController({ control, name: `${name}.unit` });
  return (
    <FieldRow>
      <FormNumberField control={control} name={`${name}.text`} {...numberProps} />
      <SelectField<string>
        label={t('additions.unit')}
        options={unitOptions}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldRow>
  );
}
