import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { MaintenanceItemSheet } from '../../components/MaintenanceItemSheet';
import { StackScreen } from '../../components/StackScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useMaintenanceItems } from '../../hooks/useMaintenanceItems';
import { usePool } from '../../hooks/usePools';
import { useUndoToast } from '../../hooks/useUndoToast';
import { formatInterval, formatMaintenanceItem } from '../../services/i18n/maintenanceText';
import type { CustomMaintenanceItem } from '../../services/logbook/records/customMaintenanceItem';
import type { StackScreenProps } from '../navigation/routes';

export function MaintenanceItemsScreen({
  navigation,
  route,
}: StackScreenProps<'MaintenanceItems'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const actions = useActions();
  const showUndoToast = useUndoToast();
  const pool = usePool(route.params.poolId);
  const items = useMaintenanceItems(pool);
  const [sheet, setSheet] = useState<{ item?: CustomMaintenanceItem } | null>(null);

  const builtInItems = items.filter(({ name }) => name === undefined);
  const customItems = items.flatMap(({ itemId, name }) =>
    name === undefined ? [] : { id: itemId, name, isDeleted: false },
  );

  async function saveItem(item: CustomMaintenanceItem): Promise<void> {
    await actions.saveRecords({ maintenanceItems: [item] });
    if (!item.isDeleted) return;
    showUndoToast(t('maintenance.tasks.deleted'), () =>
      actions.saveRecords({ maintenanceItems: [{ ...item, isDeleted: false }] }),
    );
  }

  return (
    <StackScreen
      title={t('more.link.MaintenanceItems')}
      pool={pool}
      layout="flush"
      onBack={navigation.goBack}
      footer={
        <Button
          variant="action"
          icon={Plus}
          label={t('maintenance.tasks.add')}
          onPress={() => setSheet({})}
        />
      }
    >
      <Section>
        <ListRow
          title={t('more.link.Reminders')}
          description={t('maintenance.tasks.remindersHint')}
          onPress={() => navigation.navigate('Reminders', { poolId: pool.id })}
        />
      </Section>
      <Section
        title={t('maintenance.tasks.custom')}
        footnote={customItems.length > 0 ? t('maintenance.tasks.customHint') : undefined}
      >
        {customItems.length === 0 && (
          <ListRow
            title={t('maintenance.tasks.noneTitle')}
            description={t('maintenance.tasks.noneHint')}
          />
        )}
        {customItems.map((item) => (
          <ListRow key={item.id} title={item.name} onPress={() => setSheet({ item })} />
        ))}
      </Section>
      <Section title={t('maintenance.tasks.builtIn')} initialRowCount={5}>
        {builtInItems.map((item) => (
          <ListRow
            key={item.itemId}
            title={formatMaintenanceItem(item, format)}
            description={formatInterval(item.intervalDays, format)}
          />
        ))}
      </Section>
      {sheet && (
        <MaintenanceItemSheet
          item={sheet.item}
          existingItems={items}
          onSave={saveItem}
          onClose={() => setSheet(null)}
        />
      )}
    </StackScreen>
  );
}
