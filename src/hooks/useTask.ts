import { useCallback, useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../services/scheduling/timeSlicing';

interface TaskControls {
  /** From 0 to 1, or null when no task is running. */
  progress: number | null;
  /** Resolves to undefined if the task is cancelled, or ignored because another is running. */
  runTask: <Result>(task: (options: TaskOptions) => Promise<Result>) => Promise<Result | undefined>;
  cancelTask: () => void;
}

/** Runs one long task at a time. Leaving the screen cancels it. */
export function useTask(): TaskControls {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  const runTask = useCallback<TaskControls['runTask']>(async (task) => {
    if (controllerRef.current) return undefined;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      const result = await task({ signal, onProgress: setProgress });
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw error;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }, []);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  return { progress, runTask, cancelTask };
}
