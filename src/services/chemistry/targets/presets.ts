import type { Parameter } from '../parameters';
import {
  type PoolKind,
  type PoolTraits,
  PRESET_IDS,
  type PresetId,
  type Sanitizer,
} from '../poolTraits';
import type { UnitSystem } from '../unitPreferences';
import { convertUnit } from '../units';
import { createRange, type TargetRange } from './targetRange';

export interface PresetTraits extends Omit<PoolTraits, 'volumeLitres'> {
  presetId: PresetId;
  /** Selects the scale in which the temperature target is whole degrees. Defaults to Celsius. */
  unitSystemAtCreation?: UnitSystem;
}

/** FC and total chlorine are absent because they are computed from CYA. */
type PresetRanges = Record<Exclude<Parameter, 'fc' | 'tc'>, TargetRange>;

/** An outdoor plaster pool on chlorine. The tables below hold only what differs from it. */
const BASE_RANGES: PresetRanges = {
  bromine: createRange(3, 4, 6),
  ph: createRange(7.2, 7.5, 7.8),
  ta: createRange(60, 80, 120),
  ch: createRange(250, 350, 550),
  cya: createRange(30, 40, 60),
  salt: createRange(0, 1_000, 2_000),
  temperature: createRange(10, 28, 32),
  cc: createRange(0, 0, 0.5),
  borate: createRange(30, 40, 50),
  phosphate: createRange(0, 0, 0.5),
  copper: createRange(0, 0, 0.2),
  tds: createRange(0, 1_000, 2_500),
  orp: createRange(650, 750, 850),
  nitrate: createRange(0, 0, 25),
  turbidity: createRange(0, 0, 0.5),
  csi: createRange(-0.3, 0, 0.3),
  lsi: createRange(-0.3, 0, 0.3),
};

const UNSTABILIZED_CYA = createRange(0, 0, 30);
const ACIDIC_SANITIZER_TA = createRange(80, 100, 120);
const IONIZER_COPPER = createRange(0.2, 0.3, 0.4);
const EUROPE_PH = createRange(7, 7.3, 7.6);

const POOL_SANITIZER_RANGES: Record<Sanitizer, Partial<PresetRanges>> = {
  chlorine: {},
  salt: {
    ph: createRange(7.2, 7.6, 7.8),
    ta: createRange(60, 70, 90),
    cya: createRange(60, 70, 80),
    salt: createRange(2_700, 3_200, 3_600),
  },
  bromine: { ta: ACIDIC_SANITIZER_TA, cya: UNSTABILIZED_CYA },
  ionized: {
    ph: createRange(7.2, 7.4, 7.6),
    ta: createRange(70, 90, 120),
    cya: UNSTABILIZED_CYA,
    copper: IONIZER_COPPER,
  },
};

const SPA_RANGES: Partial<PresetRanges> = {
  bromine: createRange(4, 5, 6),
  ta: createRange(50, 80, 120),
  ch: createRange(100, 175, 250),
  cya: createRange(0, 20, 50),
  temperature: createRange(30, 37, 40),
  tds: createRange(0, 500, 2_000),
};

const SPA_SANITIZER_RANGES: Record<Sanitizer, Partial<PresetRanges>> = {
  chlorine: {},
  salt: { salt: createRange(1_500, 1_750, 2_000) },
  bromine: { ta: createRange(60, 100, 120) },
  ionized: { copper: IONIZER_COPPER },
};

/** A slightly negative index keeps scale off the cell. */
const SALT_PLASTER_RANGES: Partial<PresetRanges> = {
  ch: createRange(250, 400, 550),
  csi: createRange(-0.3, -0.15, 0.3),
  lsi: createRange(-0.3, -0.15, 0.3),
};

function createFahrenheitRange(min: number, ideal: number, max: number): TargetRange {
  const toCelsius = (value: number): number => convertUnit(value, 'fahrenheit', 'celsius');
  return createRange(toCelsius(min), toCelsius(ideal), toCelsius(max));
}

const US_RANGES: Record<PoolKind, Partial<PresetRanges>> = {
  pool: { temperature: createFahrenheitRange(50, 82, 90) },
  spa: { temperature: createFahrenheitRange(86, 100, 104) },
};

const COMMON_PARAMETERS: Parameter[] = ['ph', 'ta', 'ch', 'temperature', 'csi', 'lsi'];
const CHLORINE_PARAMETERS: Parameter[] = ['fc', 'cc', 'tc', 'cya'];

const SANITIZER_PARAMETERS: Record<Sanitizer, Parameter[]> = {
  chlorine: CHLORINE_PARAMETERS,
  salt: [...CHLORINE_PARAMETERS, 'salt'],
  bromine: ['bromine'],
  ionized: [...CHLORINE_PARAMETERS, 'copper'],
};

/** The presets that the pool editor offers. Any other stored id resolves as 'standard'. */
export function listPresetIds({
  kind,
  sanitizer,
}: Pick<PoolTraits, 'kind' | 'sanitizer'>): PresetId[] {
  const isApplicable: Record<PresetId, boolean> = {
    standard: true,
    tablets: kind === 'pool' && sanitizer === 'chlorine',
    indoor: kind === 'pool',
    europe: true,
  };
  return PRESET_IDS.filter((presetId) => isApplicable[presetId]);
}

/** Plaster and grout, which a low saturation index etches. In a spa, 'other' is an acrylic shell. */
export function hasCementSurface({ kind, liner }: Pick<PoolTraits, 'kind' | 'liner'>): boolean {
  return liner === 'plaster' || (liner === 'other' && kind === 'pool');
}

/** A spa is assumed to be covered. */
export function isOutdoorPool({ kind, presetId }: PresetTraits): boolean {
  return kind === 'pool' && presetId !== 'indoor';
}

export function getSanitizerParameter(sanitizer: Sanitizer): 'fc' | 'bromine' {
  return sanitizer === 'bromine' ? 'bromine' : 'fc';
}

/** False for the other sanitizer's parameters, which can be tracked but never get advice. */
export function isAdvisedParameter(parameter: Parameter, sanitizer: Sanitizer): boolean {
  return sanitizer === 'bromine'
    ? !CHLORINE_PARAMETERS.includes(parameter)
    : parameter !== 'bromine';
}

export function isEnabledByDefault(parameter: Parameter, sanitizer: Sanitizer): boolean {
  return (
    COMMON_PARAMETERS.includes(parameter) || SANITIZER_PARAMETERS[sanitizer].includes(parameter)
  );
}

function getLinerRanges({ liner, sanitizer }: PresetTraits): Partial<PresetRanges> {
  if (liner === 'vinyl') return { ch: createRange(50, 200, 500) };
  if (liner === 'fiberglass') return { ch: createRange(150, 250, 400) };
  return sanitizer === 'salt' ? SALT_PLASTER_RANGES : {};
}

function getPresetAdjustments(traits: PresetTraits): Partial<PresetRanges> {
  const { kind, sanitizer, presetId } = traits;
  const isStabilizedPool = kind === 'pool' && (sanitizer === 'chlorine' || sanitizer === 'salt');
  const adjustments: Record<PresetId, Partial<PresetRanges>> = {
    standard: {},
    tablets: { ta: ACIDIC_SANITIZER_TA },
    indoor: { cya: UNSTABILIZED_CYA },
    europe: isStabilizedPool ? { ph: EUROPE_PH, cya: createRange(20, 30, 75) } : { ph: EUROPE_PH },
  };
  return listPresetIds(traits).includes(presetId) ? adjustments[presetId] : {};
}

export function getPresetRanges(traits: PresetTraits): PresetRanges {
  const kindRanges =
    traits.kind === 'spa'
      ? { ...SPA_RANGES, ...SPA_SANITIZER_RANGES[traits.sanitizer] }
      : { ...POOL_SANITIZER_RANGES[traits.sanitizer], ...getLinerRanges(traits) };
  const unitRanges = traits.unitSystemAtCreation === 'us' ? US_RANGES[traits.kind] : {};
  return { ...BASE_RANGES, ...kindRanges, ...unitRanges, ...getPresetAdjustments(traits) };
}
