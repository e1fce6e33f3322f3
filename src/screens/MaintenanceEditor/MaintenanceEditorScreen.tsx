import type { ReactNode } from 'react';

export function MaintenanceEditorScreen(): ReactNode {
  return null;
}
