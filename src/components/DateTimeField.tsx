import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';

import { PickerField } from '../../components/PickerField';
import { useFormat } from '../hooks/useFormat';
import { getPickedTimestamp, getPickerDate } from '../services/logbook/pickerTime';
import { createTimestamp, MINUTE_MS, type Timestamp } from '../services/logbook/time';
import { DateTimePicker } from './DateTimePicker';

/** A screen's `now` lags behind the clock, so the current minute can be later than it. */
const FUTURE_TOLERANCE_MS = MINUTE_MS / 2;

interface DateTimeFieldProps {
  /** Null stands for the moment of saving. */
  value: Timestamp | null;
  now: number;
  onChange: (value: Timestamp) => void;
}

/** The time of an entry. It rejects a time in the future. */
export function DateTimeField({ value, now, onChange }: DateTimeFieldProps): ReactNode {
  const { t, formatDayAndTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string>();
  const label = t('testEditor.entry.dateTime');
  const original = value ?? createTimestamp(now);
  const maxTime = now + FUTURE_TOLERANCE_MS;

  function confirmDate(date: Date): void {
    const picked = getPickedTimestamp(date, original);
    setIsOpen(false);
    setError(undefined);
    if (picked === original) return;
    if (picked.at > maxTime) setError(t('testEditor.entry.futureTime'));
    else if (picked.at < 0) setError(t('testEditor.entry.tooEarly'));
    else onChange(picked);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={CalendarClock}
        valueText={value ? formatDayAndTime(value, now) : t('testEditor.entry.now')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode="datetime"
          value={getPickerDate(Math.min(original.at, maxTime), original)}
          maximumDate={getPickerDate(maxTime, original)}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
