import { useShallow } from 'zustand/react/shallow';

/** Returns the previous object for as long as `value` is shallowly equal to it. */
export function useShallowValue<T>(value: T): T {
  return useShallow((nextValue: T) => nextValue)(value);
}
