import { type ReactNode, useDeferredValue } from 'react';

/**
 * For content below the initial viewport: it mounts and updates after the rest has painted.
 * A controlled input must not lag behind its typed text, so wrap fields in DeferredMount instead.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** Mounts after the rest has painted, and then updates together with it. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** The first `initialCount` items in the first render, and all of them once that has painted. */
export function useDeferredItems<Item>(items: Item[], initialCount: number): Item[] {
  // Any initial value schedules a second render, so a list that fits passes none.
  const isComplete = useDeferredValue(true, items.length > initialCount ? false : undefined);
  return isComplete ? items : items.slice(0, initialCount);
}
