import type { ReactNode } from 'react';

export function TargetEditorScreen(): ReactNode {
  return null;
}
