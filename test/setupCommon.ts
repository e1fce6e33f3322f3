import logger from '@nozbe/watermelondb/utils/common/logger';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108 });
logger.silence();

// Outside production, WatermelonDB starts this timer for each queued write and never clears it.
// Without `unref`, it outlives the 500 ms that Jest gives a worker to exit.
const QUEUE_WARNING_DELAY_MS = 1_500;
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timeout = nodeSetTimeout(callback, delayMs, ...args);
  return delayMs === QUEUE_WARNING_DELAY_MS ? timeout.unref() : timeout;
};
