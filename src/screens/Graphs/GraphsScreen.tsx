import type { ReactNode } from 'react';

export function GraphsScreen(): ReactNode {
  return null;
}
