import type { MeasuredParameter, NumberRange } from '../parameters';
import type { PoolKind } from '../poolTraits';
import { getStatus } from '../targets/targetRange';
import { convertUnit } from '../units';

/** In storage units. A reading outside its range raises a warning, but can be saved. */
export const LIKELY_RANGES: Record<MeasuredParameter, NumberRange> = {
  fc: { min: 0, max: 40 },
  bromine: { min: 0, max: 20 },
  ph: { min: 6.2, max: 8.6 },
  ta: { min: 30, max: 300 },
  ch: { min: 40, max: 1_200 },
  cya: { min: 0, max: 200 },
  salt: { min: 50, max: 8_000 },
  temperature: { min: convertUnit(40, 'fahrenheit', 'celsius'), max: 42 },
  cc: { min: 0, max: 3 },
  tc: { min: 0, max: 40 },
  borate: { min: 0, max: 100 },
  phosphate: { min: 0.01, max: 10 },
  copper: { min: 0, max: 1.5 },
  tds: { min: 50, max: 10_000 },
  orp: { min: 200, max: 950 },
  nitrate: { min: 0, max: 100 },
  turbidity: { min: 0, max: 20 },
};

/** In litres. */
export const LIKELY_VOLUME_RANGES: Record<PoolKind, NumberRange> = {
  pool: { min: 1_000, max: 400_000 },
  spa: { min: 200, max: 10_000 },
};

/** As LIKELY_RANGES, and also true for zero salt or phosphate, which kits do report. */
export function isLikelyReading(parameter: MeasuredParameter, value: number): boolean {
  if (value === 0 && (parameter === 'salt' || parameter === 'phosphate')) return true;
  return getStatus(parameter, value, LIKELY_RANGES[parameter]) === 'ok';
}
