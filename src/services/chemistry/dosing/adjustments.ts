import type { Direction, MeasuredParameter } from '../parameters';
import type { Adjustment } from '../products/product';

const BOTH_DIRECTIONS = ['up', 'down'] as const;

/** What the calculator offers with built-in products, in display order. */
export const CALCULATOR_DIRECTIONS: Partial<Record<MeasuredParameter, readonly Direction[]>> = {
  fc: BOTH_DIRECTIONS,
  bromine: BOTH_DIRECTIONS,
  ph: BOTH_DIRECTIONS,
  ta: BOTH_DIRECTIONS,
  ch: BOTH_DIRECTIONS,
  cya: BOTH_DIRECTIONS,
  salt: BOTH_DIRECTIONS,
  borate: BOTH_DIRECTIONS,
  phosphate: ['down'],
  tds: ['down'],
};

const DILUTED_PARAMETERS: readonly MeasuredParameter[] = ['ch', 'cya', 'salt', 'borate', 'tds'];

/** True where only replacing water makes the adjustment, so that it takes no product. */
export function needsReplacement({ parameter, direction }: Adjustment): boolean {
  return direction === 'down' && DILUTED_PARAMETERS.includes(parameter);
}
