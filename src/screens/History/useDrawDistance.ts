import { useEffect, useState } from 'react';

/** In dp beyond the viewport. FlashList's default of 250 leaves blank rows in a fling. */
const MAX_DRAW_DISTANCE = 500;
/** About two rows for each step. */
const STEP_DISTANCE = 100;
const STEP_INTERVAL_MS = 30;

/**
 * Starts at 0 for each query, and grows while the list is focused. FlashList mounts the rows of an
 * increase in one blocking render, so the steps are small.
 */
export function useDrawDistance(query: string, isFocused: boolean): number {
  const [lastStep, setLastStep] = useState({ query, distance: 0 });
  const distance = lastStep.query === query ? lastStep.distance : 0;

  useEffect(() => {
    if (!isFocused || distance === MAX_DRAW_DISTANCE) return undefined;
    const nextStep = { query, distance: distance + STEP_DISTANCE };
    const timeout = setTimeout(() => setLastStep(nextStep), STEP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [distance, isFocused, query]);

  return distance;
}
