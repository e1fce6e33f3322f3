import { findIndexAfter } from '../poolLog';
import type { TimeSpan } from './periods';

/** Splits sorted `items` into equal intervals of the span, and omits the empty ones. */
export function splitIntoBuckets<Item extends { at: number }>(
  items: readonly Item[],
  { startTime, endTime }: TimeSpan,
  bucketCount: number,
): [Item, ...Item[]][] {
  const buckets: [Item, ...Item[]][] = [];
  let startIndex = findIndexAfter(items, startTime - 1);
  for (let bucketNumber = 1; bucketNumber <= bucketCount; bucketNumber += 1) {
    const bucketEnd = startTime + ((endTime - startTime) * bucketNumber) / bucketCount;
    const endIndex = findIndexAfter(items, bucketEnd);
    if (endIndex > startIndex) buckets.push(items.slice(startIndex, endIndex) as [Item, ...Item[]]);
    startIndex = endIndex;
  }
  return buckets;
}

/** `points` must not be empty. */
export function findExtremes<Point extends { value: number }>(
  points: readonly Point[],
): { lowest: Point; highest: Point } {
  return {
    lowest: points.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    highest: points.reduce((highest, point) => (point.value > highest.value ? point : highest)),
  };
}

/** Keeps both ends and each bucket's lowest and highest point, so that spikes survive. */
export function downsamplePoints<Point extends { at: number; value: number }>(
  points: readonly Point[],
  span: TimeSpan,
  bucketCount: number,
): readonly Point[] {
  if (points.length <= 2 * bucketCount) return points;
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (const bucket of splitIntoBuckets(points, span, bucketCount)) {
    const { lowest, highest } = findExtremes(bucket);
    keptPoints.add(lowest).add(highest);
  }
  return points.filter((point) => keptPoints.has(point));
}
