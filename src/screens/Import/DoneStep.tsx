import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/toast/ToastProvider';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { usePools } from '../../hooks/usePools';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useExclusiveWrite } from '../../hooks/useWrite';
import type { ImportPreview } from '../../services/exchange/import/previewImport';
import { ImportSummary } from './ImportSummary';

interface DoneStepProps {
  preview: ImportPreview;
  onUndone: () => void;
  onSeeHistory: () => void;
  onBack: () => void;
}

export function DoneStep({ preview, onUndone, onSeeHistory, onBack }: DoneStepProps): ReactNode {
  const { t, formatList } = useFormat();
  const { exchange } = useServices();
  const { settings, updateSettings } = useSettings();
  const { runWrite, isWriting } = useExclusiveWrite();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const pools = usePools().filter(({ id }) =>
    preview.poolAssignments.some(({ destinationId }) => destinationId === id),
  );
  const removeRecords = (): Promise<void> => exchange.undoImport(preview.records);

  async function undoImport(): Promise<void> {
    if (!(await runWrite(removeRecords))) return;
    showToast({ message: t('importing.undone') });
    onUndone();
  }

  async function openHistory(): Promise<void> {
    if (!pools.some(({ id }) => id === settings.activePoolId)) {
      await updateSettings({ activePoolId: pools[0]?.id ?? null });
    }
    showUndoToast(t('importing.done'), removeRecords);
    onSeeHistory();
  }

  return (
    <StackScreen
      title={t('importing.title')}
      onBack={onBack}
      footer={
        <Button
          variant="action"
          label={t('importing.seeHistory')}
          isDisabled={isWriting}
          onPress={openHistory}
        />
      }
    >
      <Notice
        tone="success"
        title={t('importing.done')}
        message={formatList(pools.map(({ name }) => name))}
      />
      <ImportSummary preview={preview} />
      <Button label={t('importing.undo')} isBusy={isWriting} onPress={undoImport} />
    </StackScreen>
  );
}
