import type { ReactNode } from 'react';

import { SegmentedField } from '../../../components/Segmented';
import { useFormat } from '../../hooks/useFormat';
import type { SourceUnit } from '../../services/exchange/reader/cells/sourceUnits';
import { formatSourceUnit } from './importText';

interface UnitFieldProps {
  units: readonly SourceUnit[];
  value?: SourceUnit;
  onChange: (unit: SourceUnit) => void;
}

export function UnitField({ units, value, onChange }: UnitFieldProps): ReactNode {
  const format = useFormat();
  return (
    <SegmentedField
      isCompact={units.length > 3}
      label={format.t('importing.columns.unit')}
      options={units.map((unit) => ({ value: unit, label: formatSourceUnit(unit, format) }))}
      value={value}
      onChange={onChange}
    />
  );
}
