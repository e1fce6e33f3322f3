import { isInRange, type NumberRange } from '../parameters';
import { MAX_VOLUME_LITRES, type PoolKind } from '../poolTraits';
import { convertUnit, trimFloatError, type VolumeUnit } from '../units';
import { LIKELY_VOLUME_RANGES } from './likelyRanges';
import { type Correction, selectDiagnosis, type ValueIssue } from './valueIssue';

type VolumeCause = { kind: 'wrongUnit'; unit: VolumeUnit } | { kind: 'thousands' };

export type VolumeIssue = ValueIssue<VolumeCause>;

/** In litres. A correction is offered only inside this range. */
const TYPICAL_VOLUME_RANGES: Record<PoolKind, NumberRange> = {
  pool: { min: 2_000, max: 250_000 },
  spa: { min: 500, max: 5_000 },
};

function getCorrection(litres: number, displayUnit: VolumeUnit): Correction<VolumeCause> {
  const typedValue = trimFloatError(convertUnit(litres, 'L', displayUnit));
  if (displayUnit === 'L' || displayUnit === 'm3') {
    const unit = displayUnit === 'L' ? 'm3' : 'L';
    return { cause: { kind: 'wrongUnit', unit }, likelyValue: convertUnit(typedValue, unit, 'L') };
  }
  const likelyValue = convertUnit(trimFloatError(typedValue * 1_000), displayUnit, 'L');
  return { cause: { kind: 'thousands' }, likelyValue };
}

/** Checks a volume that was typed in `displayUnit`. Returns undefined for a likely one. */
export function checkVolume(
  litres: number,
  kind: PoolKind,
  displayUnit: VolumeUnit,
): VolumeIssue | undefined {
  if (isInRange(litres, LIKELY_VOLUME_RANGES[kind])) return undefined;
  return {
    severity: litres > 0 && litres <= MAX_VOLUME_LITRES ? 'unlikely' : 'impossible',
    ...selectDiagnosis(litres, [getCorrection(litres, displayUnit)], TYPICAL_VOLUME_RANGES[kind]),
  };
}
