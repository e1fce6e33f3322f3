import { speciateChlorine } from './chlorine';
import { createSolution } from './solution';
import { PPM_PER_MOLAR } from './totals';
import type { Water } from './water';

/** Hypochlorous acid, the part of FC that sanitizes, in ppm as Cl2. */
export function computeActiveChlorine({ readings, totals, constants }: Water): number {
  // The total excludes chlorine that was applied as consumed; the reading includes it.
  const freeChlorine = readings.fc / PPM_PER_MOLAR.fc;
  const solution = createSolution({ ...totals, freeChlorine }, constants);
  return speciateChlorine(solution, 10 ** -readings.ph).hypochlorousAcid * PPM_PER_MOLAR.fc;
}
