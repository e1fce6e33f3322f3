import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/toast/ToastProvider';
import { StackScreen } from '../../components/StackScreen';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useExclusiveWrite } from '../../hooks/useWrite';
import type { ImportDraft } from '../../services/exchange/exchangeService';
import { ImportSummary } from './ImportSummary';

interface DoneStepProps {
  draft: ImportDraft;
  onUndone: () => void;
  onSeeHistory: () => void;
  onBack: () => void;
}

export function DoneStep({ draft, onUndone, onSeeHistory, onBack }: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const { exchange } = useServices();
  const { settings, updateSettings } = useSettings();
  const { runWrite, isWriting } = useExclusiveWrite();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const { preview, fileName } = draft;
  const removeRecords = (): Promise<void> => exchange.undoImport(preview.records);

  async function undoImport(): Promise<void> {
    if (!(await runWrite(removeRecords))) return;
    showToast({ message: t('importing.undone') });
    onUndone();
  }

  async function openHistory(): Promise<void> {
    const poolIds = preview.poolAssignments.flatMap(({ destinationId }) => destinationId ?? []);
    if (!poolIds.some((id) => id === settings.activePoolId)) {
      await updateSettings({ activePoolId: poolIds[0] });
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
      <Notice tone="success" title={t('importing.done')} message={fileName} />
      <ImportSummary preview={preview} />
      <Button label={t('importing.undo')} isBusy={isWriting} onPress={undoImport} />
    </StackScreen>
  );
}
