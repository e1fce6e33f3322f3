import { BackupStoreError } from '../platform/backup';

const POLL_INTERVAL_MS = 1_000;

export function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Native file calls cannot be cancelled, so a result that arrives after `timeoutMs` is dropped. */
export function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new BackupStoreError('timeout')), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

interface PollOptions {
  maxAttemptCount: number;
  signal?: AbortSignal;
}

/**
 * Repeats `attempt` every second, one call at a time, until it resolves to a value. Resolves to
 * null after the last attempt, or once `signal` is aborted.
 */
export async function pollForValue<T>(
  attempt: () => Promise<T | null>,
  { maxAttemptCount, signal }: PollOptions,
): Promise<T | null> {
  for (
    let attemptCount = 0;
    attemptCount < maxAttemptCount && !signal?.aborted;
    attemptCount += 1
  ) {
    const value = await attempt();
    if (value !== null) return value;
    await waitMilliseconds(POLL_INTERVAL_MS);
  }
  return null;
}
