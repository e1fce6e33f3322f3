/** The picker is open while it is mounted, and calls exactly one of its callbacks. */
export interface DateTimePickerProps {
  value: Date;
  maximumDate?: Date;
  mode: 'datetime' | 'date' | 'time';
  language: string;
  is24Hour: boolean;
  labels: { title: string; confirm: string; cancel: string };
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
