import type { ReactNode } from 'react';

import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { MEASURED_PARAMETERS } from '../../services/chemistry/parameters';
import type {
  Column,
  ColumnChoice,
  ColumnRole,
} from '../../services/exchange/reader/columns/column';
import { formatColumnTitle, formatRole } from './importText';
import { UnitField } from './UnitField';

const LABEL_ROLES: ColumnRole[] = ['ignored', ...MEASURED_PARAMETERS];
const MAINTENANCE_ROLES: ColumnRole[] = ['backwash', 'clean-filter', 'vacuum', 'brush', 'skim'];
const FILE_COLUMN_ROLES: ColumnRole[] = [
  'ignored',
  'date',
  'month',
  'year',
  'time',
  'note',
  ...MEASURED_PARAMETERS,
  ...MAINTENANCE_ROLES,
  'pool',
  'parameter',
  'value',
  'unit',
];

interface ColumnSheetProps {
  column: Column;
  onChoose: (choice: ColumnChoice) => void;
  onClose: () => void;
}

export function ColumnSheet({ column, onChoose, onClose }: ColumnSheetProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { role, headerRole, reading, rowLabel } = column;
  const roles = new Set([role, headerRole, ...(rowLabel ? LABEL_ROLES : FILE_COLUMN_ROLES)]);
  return (
    <Sheet
      title={formatColumnTitle(column, format)}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      {reading && reading.unitOptions.length > 1 && (
        <SheetBody>
          <UnitField
            units={reading.unitOptions}
            value={reading.ambiguousUnits ? undefined : reading.unit}
            onChange={(unit) => onChoose({ role, unit })}
          />
        </SheetBody>
      )}
      <Section title={t('importing.columns.role')}>
        {[...roles].map((option) => (
          <OptionRow
            key={option}
            role="radio"
            title={formatRole(option, format)}
            isChecked={option === role}
            onPress={option === role ? onClose : () => onChoose({ role: option })}
          />
        ))}
      </Section>
    </Sheet>
  );
}
