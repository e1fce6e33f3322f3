import { type ReactNode, useDeferredValue } from 'react';

/**
 * For content below the initial viewport: it mounts and updates after the rest has painted.
 * A controlled input must not lag behind its typed text, so wrap fields in DeferredMount instead.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** False in a component's first render, and true from a later, interruptible one. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts after the rest has painted, and then updates together with it. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() && children;
}
