import { clampToRange, type NumberRange, type Parameter, PARAMETERS } from '../parameters';
import { STRIP_VALUES } from '../testKits';
import { roundToDecimals, trimFloatError } from '../units';
import {
  getChlorineRange,
  getShockFc,
  MAX_MANAGEABLE_CYA,
  type ShockLevel,
} from './chlorineLevels';
import { getPresetRanges, isEnabledByDefault, isOutdoorPool, type PresetTraits } from './presets';
import { createRange, type TargetRange } from './targetRange';

interface CleanupSettings {
  level: ShockLevel;
  skippedParameters?: readonly Parameter[];
}

/** The fields of a pool that its targets depend on. */
export interface TargetSettings extends PresetTraits {
  saltRange: NumberRange | null;
  targetOverrides: Partial<Record<Parameter, { enabled?: boolean; range?: TargetRange }>>;
  cleanup: CleanupSettings | null;
  testEntry?: { method: string };
}

export type TargetSource =
  | { kind: 'preset' }
  | { kind: 'cya'; cya: number }
  | { kind: 'user' }
  | { kind: 'cleanup'; level: ShockLevel };

export interface Target extends TargetRange {
  enabled: boolean;
  source: TargetSource;
  /** The range without the user's override or a clean-up. */
  recommended: TargetRange;
}

export type Targets = Record<Parameter, Target>;

const PRESET_SOURCE: TargetSource = { kind: 'preset' };
const CLEANUP_PH = createRange(7.2, 7.3, 7.5);
const MIN_OUTDOOR_CLEANUP_CYA = 30;
const CLEANUP_MAX_FC_RATIO = 1.25;

function getCellSaltRange({ min, max }: NumberRange): TargetRange {
  return createRange(min, trimFloatError((min + max) / 2), max);
}

/** A range between two pads would have a strip user add stabilizer and drain water in turn. */
function getStripCyaRange(range: TargetRange): TargetRange {
  const firstPad = STRIP_VALUES.cya?.find((value) => value >= range.min) ?? range.max;
  return { ...range, max: Math.max(range.max, firstPad) };
}

function getSaltWaterTdsRange(salt: TargetRange, { kind }: TargetSettings): TargetRange {
  return createRange(salt.min, salt.ideal + 500, salt.max + (kind === 'spa' ? 2_000 : 1_500));
}

function getTotalChlorineRange(fc: TargetRange, cc: TargetRange): TargetRange {
  return createRange(fc.min, fc.ideal, trimFloatError(fc.max + cc.max));
}

function createTarget(
  pool: TargetSettings,
  parameter: Parameter,
  recommended: TargetRange,
  source: TargetSource = PRESET_SOURCE,
): Target {
  const override = pool.targetOverrides[parameter];
  return {
    ...(override?.range ?? recommended),
    enabled: override?.enabled ?? isEnabledByDefault(parameter, pool.sanitizer),
    source: override?.range ? { kind: 'user' } : source,
    recommended,
  };
}

function resolveEverydayTargets(pool: TargetSettings, measuredCya: number | undefined): Targets {
  const ranges = getPresetRanges(pool);
  if (pool.testEntry?.method === 'strip') ranges.cya = getStripCyaRange(ranges.cya);
  if (pool.sanitizer === 'salt') {
    if (pool.saltRange) ranges.salt = getCellSaltRange(pool.saltRange);
    ranges.tds = getSaltWaterTdsRange(createTarget(pool, 'salt', ranges.salt), pool);
  }

  const targets = {} as Targets;
  for (const parameter of PARAMETERS) {
    if (parameter === 'fc' || parameter === 'tc') continue;
    targets[parameter] = createTarget(pool, parameter, ranges[parameter]);
  }

  const fcSource: TargetSource =
    measuredCya === undefined ? PRESET_SOURCE : { kind: 'cya', cya: measuredCya };
  const fcRange = getChlorineRange(measuredCya ?? ranges.cya.ideal, pool);
  targets.fc = createTarget(pool, 'fc', fcRange, fcSource);
  const tcSource = targets.fc.source.kind === 'user' ? PRESET_SOURCE : fcSource;
  targets.tc = createTarget(pool, 'tc', getTotalChlorineRange(targets.fc, targets.cc), tcSource);
  return targets;
}

/** Raises CYA no further than the minimum, even in a salt pool: more raises the shock level. */
function getCleanupCyaRange(everyday: TargetRange, cya: number, isOutdoor: boolean): TargetRange {
  const min = isOutdoor ? MIN_OUTDOOR_CLEANUP_CYA : 0;
  const max = Math.min(Math.max(everyday.max, 2 * min), MAX_MANAGEABLE_CYA);
  const ideal = cya < min ? min : clampToRange(everyday.ideal, { min, max });
  return createRange(min, ideal, max);
}

function applyCleanup(
  targets: Targets,
  { level, skippedParameters }: CleanupSettings,
  cya: number,
  isOutdoor: boolean,
): Targets {
  const source: TargetSource = { kind: 'cleanup', level };
  const cyaTarget = { ...targets.cya, ...getCleanupCyaRange(targets.cya, cya, isOutdoor), source };
  // FC keeps its everyday range until water is replaced.
  if (cya > MAX_MANAGEABLE_CYA) return { ...targets, cya: cyaTarget };

  // The stabilizer that a clean-up adds binds chlorine days before it can be retested.
  const shockCya = skippedParameters?.includes('cya') ? cya : Math.max(cya, cyaTarget.min);
  const shockFc = getShockFc(level, shockCya);
  const fcRange = createRange(shockFc, shockFc, roundToDecimals(shockFc * CLEANUP_MAX_FC_RATIO, 0));
  return {
    ...targets,
    fc: { ...targets.fc, ...fcRange, source },
    tc: { ...targets.tc, ...getTotalChlorineRange(fcRange, targets.cc), source },
    ph: { ...targets.ph, ...CLEANUP_PH, source },
    cya: cyaTarget,
  };
}

/**
 * Each layer replaces the one before it: preset, liner and sanitizer, FC from `measuredCya` (the
 * preset's ideal CYA if undefined), the user's override, an active clean-up.
 */
export function resolveTargets(pool: TargetSettings, measuredCya: number | undefined): Targets {
  const targets = resolveEverydayTargets(pool, measuredCya);
  if (!pool.cleanup || pool.sanitizer === 'bromine') return targets;
  const cya = measuredCya ?? targets.cya.recommended.ideal;
  return applyCleanup(targets, pool.cleanup, cya, isOutdoorPool(pool));
}

/** The value assumed for unmeasured salt. Undefined unless the pool has a salt cell. */
export function getSaltTarget(
  { sanitizer }: Pick<TargetSettings, 'sanitizer'>,
  targets: Targets,
): number | undefined {
  return sanitizer === 'salt' ? targets.salt.ideal : undefined;
}
