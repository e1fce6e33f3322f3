import {
  BROMINE_PER_CHLORINE,
  createChlorineEffects,
  createEffect,
  createLinearEffect,
  type Effect,
} from '../model/effect';
import type { Totals } from '../model/totals';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../units';
import type { ProductDefinition } from './product';

const BROMINE_MOLAR_MASS = 159.808;

/** The usual label rate. The true demand varies from 0.9 to 7 with the reaction path. */
const THIOSULFATE_PER_CHLORINE = 1.8;

/** `stoichiometry` is the net change per mole once the bromine is consumed. */
function createBromineEffect(
  molarMass: number,
  bromineMoles: number,
  stoichiometry: Partial<Totals>,
): Effect {
  const { totals, yields } = createEffect(molarMass, stoichiometry);
  return {
    totals,
    yields: { ...yields, bromine: (bromineMoles * BROMINE_MOLAR_MASS) / molarMass },
  };
}

const GRANULAR_CHLORINE = {
  form: 'solid',
  adjustments: [{ parameter: 'fc', direction: 'up' }],
  maxDoseMgPerL: 10,
  retestMinutes: MINUTES_PER_HOUR,
  swimWaitMinutes: 30,
  hazardClass: 'oxidizer',
  method: 'broadcast',
} as const;

const GRANULAR_BROMINE = {
  ...GRANULAR_CHLORINE,
  adjustments: [{ parameter: 'bromine', direction: 'up' }],
} as const;

const SLOW_DISSOLVING = {
  retestMinutes: 3 * MINUTES_PER_DAY,
  swimWaitMinutes: 0,
  method: 'feeder',
} as const;

const LOG_ONLY = {
  form: 'solid',
  strengthPct: 100,
  effect: createLinearEffect({}),
  adjustments: [],
  retestMinutes: MINUTES_PER_HOUR,
  swimWaitMinutes: 30,
  method: 'broadcast',
} as const;

export const SANITIZER_DEFINITIONS = {
  'sodium-hypochlorite': {
    ...createChlorineEffects({ alkalinity: 1, chloride: 1 }),
    form: 'liquid',
    strengthPct: 10,
    adjustments: [{ parameter: 'fc', direction: 'up' }],
    retestMinutes: 30,
    swimWaitMinutes: 30,
    hazardClass: 'oxidizer',
    method: 'pourAtReturn',
  },
  'calcium-hypochlorite': {
    ...GRANULAR_CHLORINE,
    ...createChlorineEffects({ alkalinity: 1, calcium: 1 / 2 }),
    strengthPct: 65,
    bulkDensity: 1.03,
    swimWaitMinutes: MINUTES_PER_HOUR,
    method: 'broadcastAndBrush',
  },
  dichlor: {
    ...GRANULAR_CHLORINE,
    ...createChlorineEffects({ alkalinity: 1 / 2, cyanurate: 1 / 2 }),
    strengthPct: 56,
    bulkDensity: 1.03,
  },
  'lithium-hypochlorite': {
    ...GRANULAR_CHLORINE,
    ...createChlorineEffects({ alkalinity: 1 }),
    strengthPct: 35,
    bulkDensity: 0.98,
  },
  trichlor: {
    ...GRANULAR_CHLORINE,
    ...SLOW_DISSOLVING,
    ...createChlorineEffects({ cyanurate: 1 / 3 }),
    strengthPct: 90,
  },
  // Dichlor with sodium bromide. Its strength is available chlorine.
  'bromine-blend': {
    ...GRANULAR_BROMINE,
    strengthPct: 52,
    bulkDensity: 1.01,
    effect: createBromineEffect(70.906, 1, { alkalinity: -1 / 2, cyanurate: 1 / 2, chloride: 1 }),
    maxDoseMgPerL: 4.437, // Bromine +10.
  },
  'bromine-bcdmh': {
    ...GRANULAR_BROMINE,
    ...SLOW_DISSOLVING,
    strengthPct: 96,
    bulkDensity: 0.9,
    effect: createBromineEffect(241.47, 2, { alkalinity: -2, chloride: 2 }),
    maxDoseMgPerL: 7.556, // Bromine +10.
  },
  'sodium-bromide': { ...LOG_ONLY, hazardClass: 'neutral' },
  'non-chlorine-shock': { ...LOG_ONLY, hazardClass: 'oxidizer' },
  'sodium-thiosulfate': {
    form: 'solid',
    strengthPct: 100,
    bulkDensity: 1.05,
    effect: createLinearEffect({
      fc: -1 / THIOSULFATE_PER_CHLORINE,
      tc: -1 / THIOSULFATE_PER_CHLORINE,
      bromine: -BROMINE_PER_CHLORINE / THIOSULFATE_PER_CHLORINE,
    }),
    adjustments: [
      { parameter: 'fc', direction: 'down' },
      { parameter: 'bromine', direction: 'down' },
    ],
    partialDose: { fraction: 0.5, appliesTo: 'everyDose' },
    retestMinutes: MINUTES_PER_HOUR,
    swimWaitMinutes: MINUTES_PER_HOUR,
    hazardClass: 'reducer',
    method: 'broadcast',
  },
} satisfies Record<string, ProductDefinition>;
