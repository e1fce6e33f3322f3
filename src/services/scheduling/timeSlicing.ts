/** Longest run of synchronous work before the event loop gets a turn. */
const SLICE_MS = 12;
const ITEMS_PER_CLOCK_READ = 16;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Called between slices with the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('Task cancelled: signal.aborted is true');
    this.name = 'TaskCancelledError';
  }
}

/** Lets touches and rendering run, then throws if `signal` was aborted. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new TaskCancelledError();
}

/** `items.map(transform)` in time slices. A short job completes without yielding. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (let index = 0; index < items.length; index += 1) {
    results.push(transform(items[index] as Item, index));
    // A short list may hold slow items.
    const isClockDue = index < ITEMS_PER_CLOCK_READ || index % ITEMS_PER_CLOCK_READ === 0;
    if (isClockDue && performance.now() - sliceStart > SLICE_MS) {
      onProgress?.(index / items.length);
      await yieldToEventLoop(signal);
      sliceStart = performance.now();
    }
  }
  return results;
}
