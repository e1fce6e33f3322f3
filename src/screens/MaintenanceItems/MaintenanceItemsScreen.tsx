import type { ReactNode } from 'react';

export function MaintenanceItemsScreen(): ReactNode {
  return null;
}
