import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactNode, useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import type { Column, ColumnChoice } from '../../services/exchange/reader/columns/column';
import type { Formatter } from '../../services/i18n/formatter';
import { ColumnSheet } from './ColumnSheet';
import { formatColumnTitle, formatExcerpt, formatRole, formatSourceUnit } from './importText';

const SHOWN_SAMPLE_COUNT = 3;

export type ChooseColumn = (column: Column, choice: ColumnChoice) => void;

interface ColumnListProps {
  columns: readonly Column[];
  onChoose: ChooseColumn;
}

function formatRoleWithUnit({ role, reading }: Column, format: Formatter): string {
  const unit = reading && !reading.ambiguousUnits ? formatSourceUnit(reading.unit, format) : '';
  return [formatRole(role, format), unit].filter(Boolean).join(', ');
}

export function ColumnList({ columns, onChoose }: ColumnListProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  return (
    <>
      <Section title={t('importing.columns.title')} footnote={t('importing.columns.hint')}>
        {columns.map((column) => (
          <ListRow
            key={column.key}
            icon={
              column.role === 'ignored' || column.role === 'saturationIndex' ? Minus : CircleCheck
            }
            title={formatColumnTitle(column, format)}
            value={formatRoleWithUnit(column, format)}
            description={
              formatExcerpt(column.samples.slice(0, SHOWN_SAMPLE_COUNT).join(' · ')) || undefined
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </Section>
      {editedColumn && (
        <ColumnSheet
          column={editedColumn}
          onClose={() => setEditedColumn(null)}
          onChoose={(choice) => {
            setEditedColumn(null);
            onChoose(editedColumn, choice);
          }}
        />
      )}
    </>
  );
}
