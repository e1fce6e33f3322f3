import type { ReactNode } from 'react';

export function DeviceDateTimePicker(): ReactNode {
  return null;
}
