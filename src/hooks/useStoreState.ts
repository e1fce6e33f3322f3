import { useStore } from 'zustand';

import type { StoreState } from '../services/storage/state';
import { useServices } from './useServices';

/** `selector` must return a part of the state, not a new object. */
export function useStoreState<T>(selector: (state: StoreState) => T): T {
  return useStore(useServices().store, selector);
}
