import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo } from 'react';

import { DisplayProvider, useDisplay } from '../../components/DisplayProvider';
import { useNow } from '../../hooks/useNow';
import { SnapshotContext, useStoreState } from '../../hooks/useStoreState';

/**
 * An unfocused screen receives changes of data, time and display in an interruptible render. It
 * does not delay the focused screen, and it is already up to date when it is shown.
 */
export function BackgroundUpdates({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const state = useStoreState((storeState) => storeState);
  const now = useNow();
  const display = useDisplay();

  const latestSnapshot = useMemo(
    () => (isFocused ? null : { state, now, display }),
    [isFocused, state, now, display],
  );
  const deferredSnapshot = useDeferredValue(latestSnapshot);
  const snapshot = isFocused ? null : deferredSnapshot;

  return (
    <SnapshotContext value={snapshot}>
      <DisplayProvider display={snapshot?.display ?? display}>{children}</DisplayProvider>
    </SnapshotContext>
  );
}
