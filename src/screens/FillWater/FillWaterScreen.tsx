import type { ReactNode } from 'react';

export function FillWaterScreen(): ReactNode {
  return null;
}
