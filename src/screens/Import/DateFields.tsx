import type { ReactNode } from 'react';

import { SegmentedField } from '../../../components/Segmented';
import { SelectField } from '../../components/SelectField';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { DateChoices, DateSettings } from '../../services/exchange/reader/rows/readTimestamps';

const YEAR_OPTION_COUNT = 25;

interface DateFieldsProps {
  settings: DateSettings;
  onChoose: (choices: DateChoices) => void;
}

/** The order of day and month, and the year, each only if the file's dates depend on it. */
export function DateFields({
  settings: { order, firstYear },
  onChoose,
}: DateFieldsProps): ReactNode {
  const { t, formatMonth } = useFormat();
  const currentYear = new Date(useNow()).getFullYear();
  const years = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => currentYear - index);
  const exampleDay = order.value && order.example?.days[order.value];
  const hint =
    exampleDay === undefined
      ? undefined
      : t('importing.dates.orderExample', {
          example: order.example?.text,
          month: formatMonth({ at: exampleDay, utcOffsetMinutes: 0 }),
        });
  return (
    <>
      {order.options.length > 1 && (
        <SegmentedField
          label={t('importing.dates.order')}
          hint={hint}
          options={order.options.map((value) => ({
            value,
            label: t(`importing.dateOrder.${value}`),
          }))}
          value={order.value}
          onChange={(dateOrder) => onChoose({ dateOrder })}
        />
      )}
      {firstYear && order.value && (
        <SelectField
          label={t('importing.dates.firstYear', { example: firstYear.example })}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={firstYear.value}
          onChange={(year) => onChoose({ firstYear: year })}
        />
      )}
    </>
  );
}
