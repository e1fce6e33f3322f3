import type { ReactNode } from 'react';

export function ProductEditorScreen(): ReactNode {
  return null;
}
