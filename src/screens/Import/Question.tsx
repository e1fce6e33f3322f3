import type { ReactNode } from 'react';

import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ImportQuestion } from '../../services/exchange/import/previewImport';
import type { ChooseColumn } from './ColumnList';
import { formatQuestion } from './importText';
import { UnitField } from './UnitField';

interface QuestionProps {
  question: ImportQuestion;
  onChooseColumn: ChooseColumn;
}

/** Only a 'unit' question has its input here. DateFields, PoolFields and ColumnList have the rest. */
export function Question({ question, onChooseColumn }: QuestionProps): ReactNode {
  const format = useFormat();
  return (
    <Stack gap="lg">
      <Text role="heading" variant="title">
        {formatQuestion(question, format)}
      </Text>
      {question.kind === 'unit' && (
        <UnitField
          units={question.units}
          onChange={(unit) => onChooseColumn(question.column, { role: question.column.role, unit })}
        />
      )}
    </Stack>
  );
}
