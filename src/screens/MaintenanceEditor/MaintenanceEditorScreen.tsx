import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { DeferredMount } from '../../../components/Deferred';
import { FieldError } from '../../../components/Field';
import { Stack } from '../../../components/Stack';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { EntryFields } from '../../components/form/EntryFields';
import { StackScreen } from '../../components/StackScreen';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { useMaintenanceItems } from '../../hooks/useMaintenanceItems';
import { useNow } from '../../hooks/useNow';
import { usePool, usePoolLog, usePools } from '../../hooks/usePools';
import { useSaveEntry } from '../../hooks/useSaveEntry';
import { useServices } from '../../hooks/useServices';
import { createMaintenanceEvent } from '../../services/i18n/maintenanceText';
import { applyEntryDetails } from '../../services/logbook/entryDetails';
import { listLastRoutineItems } from '../../services/logbook/maintenanceItems';
import type { StackScreenProps } from '../navigation/routes';
import {
  createMaintenanceFormSchema,
  getInitialValues,
  listChecklistItems,
  type MaintenanceFormOutput,
  type MaintenanceFormValues,
} from './maintenanceForm';
import { TaskChecklist } from './TaskChecklist';

export function MaintenanceEditorScreen({
  navigation,
  route,
}: StackScreenProps<'MaintenanceEditor'>): ReactNode {
  const { poolId, eventId, isVisit } = route.params;
  const format = useFormat();
  const { t } = format;
  const { clock } = useServices();
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  const now = useNow();
  const pools = usePools();
  const pool = usePool(poolId);
  const poolItems = useMaintenanceItems(pool);
  const events = usePoolLog(poolId).maintenanceEvents;
  // Read once, so that saving does not rearrange the form during its closing transition.
  const [event] = useState(() =>
    eventId ? events.findLast(({ id }) => id === eventId) : undefined,
  );
  const [initialValues] = useState(() => getInitialValues(route.params, poolItems, event, format));
  const [lastItems] = useState(() =>
    initialValues.itemIds.length === 0 ? listLastRoutineItems(poolItems, events) : [],
  );
  const items = listChecklistItems(poolItems, initialValues.itemIds, event);

  const form = useCrossFieldForm<MaintenanceFormValues, MaintenanceFormOutput>({
    defaultValues: initialValues,
    mode: 'onTouched',
    createSchema: (values) => createMaintenanceFormSchema(values, event, format),
  });
  const { control, formState } = form;
  const { isSaving, saveAndExit } = useFormExit(formState.isDirty);
  const hasSelection = useWatch({ control, name: 'itemIds' }).length > 0;
  const selectionError = formState.errors.itemIds?.message;

  function openReport(): void {
    navigation.replace('Report', { poolId });
  }

  function saveEvent({ itemIds, replacedPct, details }: MaintenanceFormOutput): Promise<void> {
    const record = createMaintenanceEvent(
      applyEntryDetails(details, event, clock.getTime()),
      { items: items.filter(({ itemId }) => itemIds.includes(itemId)), replacedPct },
      format,
    );
    return saveAndExit(
      () => saveEntry('maintenanceEvents', record, event),
      isVisit ? openReport : undefined,
    );
  }

  const footer =
    isVisit && !hasSelection ? (
      <Button variant="action" label={t('maintenance.skipToReport')} onPress={openReport} />
    ) : (
      <>
        {selectionError !== undefined && <FieldError>{selectionError}</FieldError>}
        <Button
          variant="action"
          label={isVisit ? t('maintenance.saveAndReport') : t('common.save')}
          isBusy={isSaving}
          onPress={form.handleSubmit(saveEvent)}
        />
      </>
    );

  return (
    <StackScreen
      avoidsKeyboard
      title={event ? t('maintenance.editTitle') : t('maintenance.newTitle')}
      pool={pool}
      layout="flush"
      onClose={navigation.goBack}
      footer={footer}
    >
      <TaskChecklist form={form} items={items} lastItems={lastItems} />
      <DeferredMount>
        <Stack gap="lg" padding="lg">
          <EntryFields control={control} now={now} pools={event && pools} />
          {event && (
            <Button
              variant="danger"
              label={t('maintenance.delete')}
              onPress={() => saveAndExit(() => deleteEntry('maintenanceEvents', event))}
            />
          )}
        </Stack>
      </DeferredMount>
    </StackScreen>
  );
}
