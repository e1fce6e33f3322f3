import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { FormNumberField } from '../../components/form/FormNumberField';
import { useFormat } from '../../hooks/useFormat';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';

interface NumberSheetProps {
  title: string;
  label: string;
  hint?: string;
  rule: NumberRule;
  value: number;
  /** Resolves to true once the value is stored, which closes the sheet. */
  onSave: (value: number) => Promise<boolean>;
  onClose: () => void;
  /** Under the field. */
  children?: ReactNode;
}

export function NumberSheet({
  title,
  value,
  onSave,
  onClose,
  children,
  ...fieldProps
}: NumberSheetProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { value: format.formatNumberInput(value) },
    resolver: zodResolver(z.object({ value: createNumberSchema(fieldProps.rule, format) })),
  });

  async function saveValue(values: { value: number }): Promise<void> {
    if (await onSave(values.value)) onClose();
    // The sheet covers the toast that reports a failed write.
    else setError('value', { message: t('common.saveFailed') });
  }

  return (
    <Sheet
      title={title}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      actions={
        <Button variant="action" label={t('common.save')} onPress={handleSubmit(saveValue)} />
      }
    >
      <SheetBody>
        <FormNumberField control={control} name="value" {...fieldProps} />
        {children}
      </SheetBody>
    </Sheet>
  );
}
