import type { ReactNode } from 'react';

import { UnlikelyValueSheet } from '../../components/UnlikelyValueSheet';
import { useFormat } from '../../hooks/useFormat';
import type { ReadingInput } from '../../services/logbook/records/testDraft';
import type { ReadingWarning } from './readingFeedback';
import { createConfirmedInput } from './readingInput';

interface UnlikelyReadingSheetProps {
  warning: ReadingWarning;
  onConfirm: (update: Partial<ReadingInput>) => void;
  onClose: () => void;
}

export function UnlikelyReadingSheet({
  warning: { parameter, value, likelyValue, message },
  onConfirm,
  onClose,
}: UnlikelyReadingSheetProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const formatValue = (reading: number): string => format.formatReadingWithUnit(parameter, reading);
  return (
    <UnlikelyValueSheet
      title={t('testEditor.unlikelyReading.title', {
        name: t(`parameters.name.${parameter}`),
        value: formatValue(value),
      })}
      message={message}
      closeLabel={t('testEditor.unlikelyReading.change')}
      value={value}
      likelyValue={likelyValue}
      formatValue={formatValue}
      onKeep={() => onConfirm({ confirmedValue: value })}
      onCorrect={(reading) => onConfirm(createConfirmedInput(parameter, reading, format))}
      onClose={onClose}
    />
  );
}
