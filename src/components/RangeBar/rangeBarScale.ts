import type { NumberRange } from '../../services/chemistry/parameters';

/** The target band has the same position on every bar, so that bands line up down the screen. */
export const BAND_START = 0.3;
export const BAND_END = 0.7;

/** The limit of a marker's distance from the band, which keeps it on the track. */
const MAX_OUTSIDE_DISTANCE = 0.27;

/** The position of `value` as a fraction of the bar's width: linear only inside the band. */
export function getBarPosition(value: number, { min, max }: NumberRange): number {
  const bandWidth = max - min;
  if (value >= min && value <= max) {
    const bandFraction = bandWidth === 0 ? 0.5 : (value - min) / bandWidth;
    return BAND_START + bandFraction * (BAND_END - BAND_START);
  }
  const distance = value < min ? min - value : value - max;
  const offset = MAX_OUTSIDE_DISTANCE * (distance / (bandWidth + distance));
  return value < min ? BAND_START - offset : BAND_END + offset;
}
