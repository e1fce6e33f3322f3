import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet, SheetBody } from '../../components/Sheet';
import { useFormat } from '../hooks/useFormat';
import { formatMaintenanceItem, type ItemReference } from '../services/i18n/maintenanceText';
import type { CustomMaintenanceItem } from '../services/logbook/records/customMaintenanceItem';
import { createId, MAX_NAME_LENGTH } from '../services/logbook/records/fields';
import { FormTextField } from './form/FormTextField';

interface MaintenanceItemSheetProps {
  /** The item to rename. Without it the sheet adds one. */
  item?: CustomMaintenanceItem;
  existingItems: readonly ItemReference[];
  /** The sheet closes when it resolves, and shows an error when it rejects. */
  onSave: (item: CustomMaintenanceItem) => Promise<void>;
  onClose: () => void;
}

/** Adds, renames or deletes a custom maintenance item. Deleting saves it with `isDeleted`. */
export function MaintenanceItemSheet({
  item,
  existingItems,
  onSave,
  onClose,
}: MaintenanceItemSheetProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  // Created once, so that a double tap writes the same record.
  const [id] = useState(() => item?.id ?? createId());
  const takenNames = existingItems
    .filter(({ itemId }) => itemId !== id)
    .map((existingItem) => formatMaintenanceItem(existingItem, format).toLowerCase());
  const nameSchema = z
    .string()
    .trim()
    .min(1, t('validation.nameRequired'))
    .refine((name) => !takenNames.includes(name.toLowerCase()), t('maintenance.tasks.duplicate'));
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: item?.name ?? '' },
    resolver: zodResolver(z.object({ name: nameSchema })),
  });

  function saveItem(record: CustomMaintenanceItem): Promise<void> {
    // The sheet would cover a toast.
    return onSave(record).then(onClose, () =>
      setError('name', { message: t('common.saveFailed') }),
    );
  }

  const submitForm = handleSubmit(({ name }) => saveItem({ id, name, isDeleted: false }));
  const actions = (
    <ButtonRow>
      <Button variant="action" label={t('common.save')} onPress={submitForm} />
      {item && (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => saveItem({ ...item, isDeleted: true })}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet
      title={item ? t('maintenance.tasks.edit') : t('maintenance.tasks.add')}
      closeLabel={t('common.cancel')}
      actions={actions}
      onClose={onClose}
    >
      <SheetBody>
        <FormTextField
          control={control}
          name="name"
          label={t('maintenance.tasks.name')}
          autoFocus={!item}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </SheetBody>
    </Sheet>
  );
}
