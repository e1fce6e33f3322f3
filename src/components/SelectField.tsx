import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '../../components/Field';
import { OptionSheet } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import type { Option } from '../../components/Segmented';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** A field for one of many options, which are listed in a sheet. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = '',
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          closeLabel={t('common.close')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
