import type { ReactNode } from 'react';

export function UsageScreen(): ReactNode {
  return null;
}
