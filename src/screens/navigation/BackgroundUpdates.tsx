import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { type Display, DisplayProvider, useDisplay } from '../../components/DisplayProvider';
import { useNow } from '../../hooks/useNow';
import { type Snapshot, SnapshotContext, useStoreState } from '../../hooks/useStoreState';

/** Without it, React would batch the update with the focused screen's deferred content. */
const UPDATE_DELAY_MS = 50;

/**
 * An unfocused screen receives changes of data, time and display in an interruptible render. It
 * does not delay the focused screen, and it is already up to date when it is shown.
 */
export function BackgroundUpdates({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const state = useStoreState((storeState) => storeState);
  const now = useNow();
  const display = useDisplay();
  const [snapshot, setSnapshot] = useState<(Snapshot & { display: Display }) | null>(null);
  if (isFocused && snapshot) setSnapshot(null);

  useEffect(() => {
    if (isFocused) return undefined;
    const updateSnapshot = (): void => setSnapshot({ state, now, display });
    const timeout = setTimeout(() => startTransition(updateSnapshot), UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isFocused, state, now, display]);

  return (
    <SnapshotContext value={snapshot}>
      <DisplayProvider display={snapshot?.display ?? display}>{children}</DisplayProvider>
    </SnapshotContext>
  );
}
