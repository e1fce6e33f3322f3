import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useServices } from './useServices';
import { SnapshotContext } from './useStoreState';

const REFRESH_INTERVAL_MS = 30_000;

const NowContext = createContext<StoreApi<number> | null>(null);

export function NowProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, store } = useServices();
  const [nowStore] = useState(() => createStore(() => clock.getTime()));

  useEffect(() => {
    const refreshTime = (): void => nowStore.setState(clock.getTime());
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', refreshTime);
    // Without this, an entry that was just saved would be dated after `now`.
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.logs !== previous.logs || state.pools !== previous.pools) refreshTime();
    });
    return () => {
      clearInterval(interval);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [clock, nowStore, store]);

  return <NowContext value={nowStore}>{children}</NowContext>;
}

/** The time for rendering, up to REFRESH_INTERVAL_MS old. Date new records by `clock` instead. */
export function useNow(): number {
  const nowStore = useContext(NowContext);
  const snapshot = useContext(SnapshotContext);
  if (!nowStore) throw new Error('useNow requires a NowProvider ancestor');
  return useStore(nowStore, (now) => snapshot?.now ?? now);
}
