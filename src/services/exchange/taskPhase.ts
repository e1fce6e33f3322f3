import type { TaskOptions } from '../scheduling/timeSlicing';

/** Options for one phase of a task, whose progress runs from `start` to `end` of the whole. */
export function createPhaseOptions(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
