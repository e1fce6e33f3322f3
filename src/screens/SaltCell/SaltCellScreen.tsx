import type { ReactNode } from 'react';

export function SaltCellScreen(): ReactNode {
  return null;
}
