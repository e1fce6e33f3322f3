import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ReadingInput } from '../../services/logbook/records/testDraft';
import type { ReadingQuery } from './readingFeedback';
import { createConfirmedInput } from './readingInput';

interface UnlikelyReadingSheetProps {
  query: ReadingQuery;
  onAnswer: (update: Partial<ReadingInput>) => void;
  onClose: () => void;
}

export function UnlikelyReadingSheet({
  query: { parameter, value, likelyValue, message },
  onAnswer,
  onClose,
}: UnlikelyReadingSheetProps): ReactNode {
  const format = useFormat();
  const { t, formatReadingWithUnit } = format;
  const valueText = formatReadingWithUnit(parameter, value);
  const actions = (
    <>
      {likelyValue !== undefined && (
        <Button
          variant="action"
          label={t('testEditor.query.use', {
            value: formatReadingWithUnit(parameter, likelyValue),
          })}
          onPress={() => onAnswer(createConfirmedInput(parameter, likelyValue, format))}
        />
      )}
      <Button
        label={t('testEditor.query.keep', { value: valueText })}
        onPress={() => onAnswer({ confirmedValue: value })}
      />
    </>
  );
  return (
    <Sheet
      title={t('testEditor.query.title', {
        name: t(`parameters.name.${parameter}`),
        value: valueText,
      })}
      closeLabel={t('testEditor.query.change')}
      actions={actions}
      onClose={onClose}
    >
      <SheetBody>
        <Text>{message}</Text>
      </SheetBody>
    </Sheet>
  );
}
