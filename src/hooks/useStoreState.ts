import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { StoreState } from '../services/storage/state';
import { useServices } from './useServices';

export interface Snapshot {
  state: StoreState;
  now: number;
}

/** When it is not null, useStoreState and useNow return its values instead of the live ones. */
export const SnapshotContext = createContext<Snapshot | null>(null);

/** `selector` must return a part of the state, not a new object. */
export function useStoreState<T>(selector: (state: StoreState) => T): T {
  const snapshot = useContext(SnapshotContext);
  return useStore(useServices().store, (state) => selector(snapshot?.state ?? state));
}
