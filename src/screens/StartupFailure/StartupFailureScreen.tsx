import type { ReactNode } from 'react';

export function StartupFailureScreen(_props: { error: unknown; onRestart: () => void }): ReactNode {
  return null;
}
