/** Neither index is computed without these. Other inputs may be assumed. */
export const REQUIRED_INDEX_INPUTS = ['ph', 'ta', 'ch', 'temperature'] as const;

/** The inputs that a dose can correct. */
export const ADJUSTABLE_INDEX_INPUTS = ['ph', 'ta', 'ch'] as const;

export type SaturationIndex =
  | { kind: 'value'; value: number }
  | { kind: 'missingInput'; parameters: (typeof REQUIRED_INDEX_INPUTS)[number][] }
  | { kind: 'noCalcium' }
  | { kind: 'noCarbonateAlkalinity' };

export function getIndexValue(index: SaturationIndex): number | undefined {
  return index.kind === 'value' ? index.value : undefined;
}
