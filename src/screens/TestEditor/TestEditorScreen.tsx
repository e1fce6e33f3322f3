import type { ReactNode } from 'react';

export function TestEditorScreen(): ReactNode {
  return null;
}
