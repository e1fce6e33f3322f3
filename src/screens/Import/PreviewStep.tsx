import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { StackScreen } from '../../components/StackScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useExclusiveWrite } from '../../hooks/useWrite';
import type { ImportDraft } from '../../services/exchange/exchangeService';
import type { ImportChoices } from '../../services/exchange/import/previewImport';
import { type ChooseColumn, ColumnList } from './ColumnList';
import { DateFields } from './DateFields';
import { hasNewRecords, ImportSummary } from './ImportSummary';
import { PoolFields } from './PoolFields';
import { Question } from './Question';
import { SkippedList } from './SkippedList';

interface PreviewStepProps {
  draft: ImportDraft;
  /** Set while the file is being read again. */
  progressFooter: ReactNode;
  onChoose: (choices: ImportChoices) => void;
  onChooseFile: () => void;
  onImported: () => void;
  onBack: () => void;
}

export function PreviewStep({
  draft: { fileName, choices, preview },
  progressFooter,
  onChoose,
  onChooseFile,
  onImported,
  onBack,
}: PreviewStepProps): ReactNode {
  const { t, formatNumber } = useFormat();
  const actions = useActions();
  const { runWrite, isWriting } = useExclusiveWrite();
  const { question, dateSettings, duplicateCount, columns, skippedCells } = preview;

  const chooseColumn: ChooseColumn = ({ key }, choice) =>
    onChoose({ columns: { ...choices.columns, [key]: choice } });

  async function saveRecords(): Promise<void> {
    if (await runWrite(() => actions.saveRecords(preview.records))) onImported();
  }

  const footer = progressFooter ?? (
    <Button
      variant="action"
      label={t('importing.confirm')}
      isDisabled={!hasNewRecords(preview)}
      isBusy={isWriting}
      onPress={saveRecords}
    />
  );

  return (
    <StackScreen title={t('importing.title')} layout="flush" footer={footer} onBack={onBack}>
      <Stack style={{ pointerEvents: progressFooter || isWriting ? 'none' : 'auto' }}>
        <Stack gap="lg" padding="lg">
          <Stack gap="xs">
            <Text variant="captionBold" color="textMuted">
              {fileName}
            </Text>
            {question ? (
              <Question question={question} onChooseColumn={chooseColumn} />
            ) : (
              <ImportSummary preview={preview} />
            )}
          </Stack>
          {duplicateCount > 0 && (
            <Notice
              message={t('importing.duplicates', {
                count: duplicateCount,
                number: formatNumber(duplicateCount),
              })}
            />
          )}
          <PoolFields
            assignments={preview.poolAssignments}
            onChoose={(key, destinationId) =>
              onChoose({ destinations: new Map(choices.destinations).set(key, destinationId) })
            }
          />
          {dateSettings && <DateFields settings={dateSettings} onChoose={onChoose} />}
        </Stack>
        {skippedCells.length > 0 && <SkippedList skippedCells={skippedCells} />}
        {columns.length > 0 && <ColumnList columns={columns} onChoose={chooseColumn} />}
        <Stack padding="lg">
          <Button label={t('importing.chooseAnotherFile')} onPress={onChooseFile} />
        </Stack>
      </Stack>
    </StackScreen>
  );
}
