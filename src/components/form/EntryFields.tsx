import type { ReactNode } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';

import { TextField } from '../../../components/TextField';
import { useFormat } from '../../hooks/useFormat';
import type { EntryDetails } from '../../services/logbook/entryDetails';
import { MAX_NOTE_LENGTH } from '../../services/logbook/records/fields';
import type { Pool } from '../../services/logbook/records/pool';
import { DateTimeField } from '../DateTimeField';
import { SelectField } from '../SelectField';

interface EntryFieldsProps<Values extends { details: EntryDetails }, Output> {
  control: Control<Values, unknown, Output>;
  now: number;
  /** The pools that a stored entry can be moved between. Omit it for a new entry. */
  pools?: readonly Pool[];
  onNoteFocus?: () => void;
}

/** Date and time, note and pool: the fields of an entry form's `details` value. */
export function EntryFields<Values extends { details: EntryDetails }, Output>({
  control,
  now,
  pools = [],
  onNoteFocus,
}: EntryFieldsProps<Values, Output>): ReactNode {
  const { t, formatPoolLabel } = useFormat();
  const { field } = useController({ control, name: 'details' as FieldPath<Values> });
  const details = field.value as EntryDetails;

  function updateDetails(update: Partial<EntryDetails>): void {
    field.onChange({ ...details, ...update });
  }

  return (
    <>
      <DateTimeField
        value={details.timestamp}
        now={now}
        onChange={(timestamp) => updateDetails({ timestamp })}
      />
      <TextField
        multiline
        label={t('common.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={details.note}
        onChangeText={(note) => updateDetails({ note })}
        onFocus={onNoteFocus}
      />
      {pools.length > 1 && (
        <SelectField
          label={t('testEditor.entry.pool')}
          hint={t('testEditor.entry.poolHint')}
          options={pools.map((pool) => ({ value: pool.id, label: formatPoolLabel(pool) }))}
          value={details.poolId}
          onChange={(poolId) => updateDetails({ poolId })}
        />
      )}
    </>
  );
}
