import type { ReactNode } from 'react';

export function PoolSwitcherScreen(): ReactNode {
  return null;
}
