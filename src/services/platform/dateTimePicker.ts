import type { ReactNode } from 'react';

/** The picker is open while it is mounted, and calls exactly one of its callbacks. */
export interface DateTimePickerProps {
  value: Date;
  /** Android does not apply it to the time of day, so the caller must check the result. */
  maximumDate?: Date;
  mode: 'datetime' | 'date' | 'time';
  language: string;
  is24Hour: boolean;
  labels: { title: string; confirm: string; cancel: string };
  theme: { scheme: 'light' | 'dark'; textColor: string; accentColor: string };
  /** Draws the app's sheet around a picker that has no dialog of its own. */
  renderSheet: (picker: ReactNode, onConfirm: () => void) => ReactNode;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
