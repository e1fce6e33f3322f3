import type { ReactNode } from 'react';

export function TargetsScreen(): ReactNode {
  return null;
}
