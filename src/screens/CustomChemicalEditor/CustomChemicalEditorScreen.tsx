import type { ReactNode } from 'react';

export function CustomChemicalEditorScreen(): ReactNode {
  return null;
}
