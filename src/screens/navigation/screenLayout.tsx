import type { ReactElement, ReactNode } from 'react';

import { BackgroundUpdates } from './BackgroundUpdates';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Every navigator's `screenLayout`. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <BackgroundUpdates>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </BackgroundUpdates>
  );
}
