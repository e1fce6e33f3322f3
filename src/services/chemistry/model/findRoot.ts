import { clampToRange } from '../parameters';

const MAX_ITERATIONS = 100;
const STEP_GROWTH = 3;
const TOLERANCE = 1e-8;

interface RootSearch {
  start: number;
  /** Size of the first step from `start`. */
  step: number;
  min: number;
  max: number;
}

/**
 * The zero of an increasing function, or the nearer bound when `min` to `max` contains none.
 * Brackets it with growing steps from `start`, then narrows by Anderson-Björck regula falsi.
 */
export function findRoot(evaluate: (x: number) => number, search: RootSearch): number {
  let previousX = search.start;
  let previousY = evaluate(previousX);
  let x = previousX;
  let y = previousY;

  for (let step = y < 0 ? search.step : -search.step; y * previousY > 0; step *= STEP_GROWTH) {
    previousX = x;
    previousY = y;
    x = clampToRange(x + step, search);
    if (x === previousX) return x;
    y = evaluate(x);
  }

  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    if (y === 0 || Math.abs(x - previousX) < TOLERANCE) break;
    const nextX = x - (y * (x - previousX)) / (y - previousY);
    const nextY = evaluate(nextX);
    if (nextY * y < 0) {
      previousX = x;
      previousY = y;
    } else {
      const weight = 1 - nextY / y;
      previousY *= weight > 0 ? weight : 0.5;
    }
    x = nextX;
    y = nextY;
  }
  return x;
}
