import type { ReactNode } from 'react';

export function ChemicalsScreen(): ReactNode {
  return null;
}
