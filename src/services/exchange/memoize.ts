/** Caches `compute` by its argument. A log repeats the same few dates and values many times. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined || results.has(key)) return cachedResult as Result;
    const result = compute(key);
    results.set(key, result);
    return result;
  };
}
