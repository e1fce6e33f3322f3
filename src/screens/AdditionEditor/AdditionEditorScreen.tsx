import type { ReactNode } from 'react';

export function AdditionEditorScreen(): ReactNode {
  return null;
}
