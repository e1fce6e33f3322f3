import { type Direction, DIRECTIONS, type MeasuredParameter, type Parameter } from '../parameters';
import type { Adjustment } from '../products/product';

/** What the calculator offers with built-in products, in display order. */
export const CALCULATOR_DIRECTIONS: Partial<Record<MeasuredParameter, readonly Direction[]>> = {
  fc: DIRECTIONS,
  bromine: DIRECTIONS,
  ph: DIRECTIONS,
  ta: DIRECTIONS,
  ch: DIRECTIONS,
  cya: DIRECTIONS,
  salt: DIRECTIONS,
  borate: DIRECTIONS,
  phosphate: ['down'],
  tds: ['down'],
};

/** No built-in product lowers these: only replacing water does. In display order. */
export const DILUTED_PARAMETERS = [
  'ch',
  'cya',
  'salt',
  'borate',
  'copper',
  'tds',
  'nitrate',
] as const;

type DilutedParameter = (typeof DILUTED_PARAMETERS)[number];

export function isDilutedParameter(parameter: Parameter): parameter is DilutedParameter {
  return (DILUTED_PARAMETERS as readonly Parameter[]).includes(parameter);
}

/** True where only replacing water makes the adjustment, so that it takes no product. */
export function needsReplacement({ parameter, direction }: Adjustment): boolean {
  // A parameter outside CALCULATOR_DIRECTIONS is calculated only for a custom chemical.
  return (
    direction === 'down' && isDilutedParameter(parameter) && parameter in CALCULATOR_DIRECTIONS
  );
}
