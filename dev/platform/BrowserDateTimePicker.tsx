import type { ReactNode } from 'react';

export function BrowserDateTimePicker(): ReactNode {
  return null;
}
