import type { Actions } from './actions';
import type { Store } from './store';

/** What a service with I/O needs from storage. */
export interface StorageContext {
  store: Store;
  actions: Actions;
}
