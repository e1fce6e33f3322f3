import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { MaintenanceItemSheet } from '../../components/MaintenanceItemSheet';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import {
  formatMaintenanceEvent,
  formatMaintenanceItem,
  type ItemReference,
} from '../../services/i18n/maintenanceText';
import { REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';
import type { CustomMaintenanceItem } from '../../services/logbook/records/customMaintenanceItem';
import type { MaintenanceForm } from './maintenanceForm';
import { ReplacedPctFields } from './ReplacedPctFields';

interface TaskChecklistProps {
  form: MaintenanceForm;
  items: readonly ItemReference[];
  /** The items that "Same as last time" selects. */
  lastItems: readonly ItemReference[];
}

export function TaskChecklist({ form, items, lastItems }: TaskChecklistProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const actions = useActions();
  const [isAddingItem, setIsAddingItem] = useState(false);
  const { field } = useController({ control: form.control, name: 'itemIds' });
  const selectedIds = field.value;

  function selectItems(itemIds: string[]): void {
    field.onChange([...new Set([...selectedIds, ...itemIds])]);
  }

  function toggleItem(itemId: string): void {
    if (selectedIds.includes(itemId)) field.onChange(selectedIds.filter((id) => id !== itemId));
    else selectItems([itemId]);
  }

  async function addItem(item: CustomMaintenanceItem): Promise<void> {
    await actions.saveRecords({ maintenanceItems: [item] });
    selectItems([item.id]);
  }

  return (
    <>
      {lastItems.length > 0 && (
        <>
          <Stack gap="sm" padding="lg">
            <Button
              icon={Repeat}
              label={t('maintenance.repeat')}
              onPress={() => selectItems(lastItems.map(({ itemId }) => itemId))}
            />
            <Text variant="caption" color="textMuted" align="center">
              {formatMaintenanceEvent({ items: lastItems }, format)}
            </Text>
          </Stack>
          <Divider />
        </>
      )}
      <Section initialRowCount={10}>
        {items.map((item) => {
          const isChecked = selectedIds.includes(item.itemId);
          return (
            <Fragment key={item.itemId}>
              <OptionRow
                role="checkbox"
                title={formatMaintenanceItem(item, format)}
                isChecked={isChecked}
                onPress={() => toggleItem(item.itemId)}
              />
              {isChecked && item.itemId === REPLACE_WATER_ID && <ReplacedPctFields form={form} />}
            </Fragment>
          );
        })}
      </Section>
      <Stack padding="lg" style={{ paddingBottom: 0 }}>
        <Button
          icon={Plus}
          label={t('maintenance.tasks.add')}
          onPress={() => setIsAddingItem(true)}
        />
      </Stack>
      {isAddingItem && (
        <MaintenanceItemSheet
          existingItems={items}
          onSave={addItem}
          onClose={() => setIsAddingItem(false)}
        />
      )}
    </>
  );
}
