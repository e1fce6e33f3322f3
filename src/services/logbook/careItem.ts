import type { CleanupProgress } from './cleanup/cleanupProgress';
import type { ChlorineForecast } from './forecast/chlorineForecast';
import type { Task } from './schedule/dueTasks';

/** One line of a pool's ongoing care. A pool has at most one of each kind. */
export type CareItem =
  | { kind: 'cleanup'; progress: CleanupProgress }
  | { kind: 'forecast'; forecast: ChlorineForecast }
  | Task;
