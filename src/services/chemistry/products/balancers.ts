import { createEffect } from '../model/effect';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../units';
import type { ProductDefinition } from './product';

const BORAX = {
  form: 'solid',
  strengthPct: 100,
  adjustments: [
    { parameter: 'borate', direction: 'up' },
    { parameter: 'ph', direction: 'up' },
  ],
  retestMinutes: MINUTES_PER_DAY,
  swimWaitMinutes: MINUTES_PER_HOUR,
  hazardClass: 'base',
  method: 'broadcastAndBrush',
} as const;

const CALCIUM_CHLORIDE = {
  form: 'solid',
  adjustments: [{ parameter: 'ch', direction: 'up' }],
  retestMinutes: MINUTES_PER_DAY,
  swimWaitMinutes: 4 * MINUTES_PER_HOUR,
  hazardClass: 'calcium',
  method: 'broadcastAndBrush',
} as const;

const STABILIZER = {
  adjustments: [{ parameter: 'cya', direction: 'up' }],
  maxDoseMgPerL: 30,
  partialDose: { fraction: 0.8, appliesTo: 'firstDose' },
  swimWaitMinutes: 0,
  hazardClass: 'neutral',
} as const;

export const BALANCER_DEFINITIONS = {
  'boric-acid': {
    ...BORAX,
    bulkDensity: 0.89,
    effect: createEffect(61.833, { boron: 1 }),
    adjustments: [{ parameter: 'borate', direction: 'up' }],
    hazardClass: 'neutral',
  },
  'borax-decahydrate': {
    ...BORAX,
    bulkDensity: 1,
    effect: createEffect(381.37, { alkalinity: 2, boron: 4 }),
    maxDoseMgPerL: 44.096, // Borate +5.
  },
  'borax-pentahydrate': {
    ...BORAX,
    bulkDensity: 1,
    effect: createEffect(291.3, { alkalinity: 2, boron: 4 }),
    maxDoseMgPerL: 33.681, // Borate +5.
  },
  'disodium-octaborate-tetrahydrate': {
    ...BORAX,
    strengthPct: 98,
    effect: createEffect(412.52, { alkalinity: 2, boron: 8 }),
    adjustments: [{ parameter: 'borate', direction: 'up' }],
    maxDoseMgPerL: 23.849, // Borate +5.
  },
  'calcium-chloride': {
    ...CALCIUM_CHLORIDE,
    strengthPct: 94,
    bulkDensity: 1.2,
    effect: createEffect(110.98, { calcium: 1, chloride: 2 }),
    maxDoseMgPerL: 55.442, // CH +50.
  },
  'calcium-chloride-dihydrate': {
    ...CALCIUM_CHLORIDE,
    strengthPct: 100,
    bulkDensity: 0.84,
    effect: createEffect(147.01, { calcium: 1, chloride: 2 }),
    maxDoseMgPerL: 73.442, // CH +50.
  },
  'cyanuric-acid': {
    ...STABILIZER,
    form: 'solid',
    strengthPct: 100,
    bulkDensity: 0.92,
    effect: createEffect(129.074, { cyanurate: 1 }),
    retestMinutes: 7 * MINUTES_PER_DAY,
    method: 'sock',
  },
  // A sodium cyanurate slurry. The nominal density gives the 36% grade its 370 g of CYA per litre.
  'liquid-stabilizer': {
    ...STABILIZER,
    form: 'liquid',
    strengthPct: 36,
    densityTable: [[36, 1.028]],
    effect: createEffect(129.074, { alkalinity: 1, cyanurate: 1 }),
    retestMinutes: MINUTES_PER_DAY,
    method: 'pourAtReturn',
  },
  salt: {
    form: 'solid',
    strengthPct: 100,
    bulkDensity: 1.2,
    effect: createEffect(58.443, { chloride: 1 }),
    adjustments: [{ parameter: 'salt', direction: 'up' }],
    partialDose: { fraction: 0.8, appliesTo: 'firstDose' },
    retestMinutes: MINUTES_PER_DAY,
    swimWaitMinutes: MINUTES_PER_HOUR,
    hazardClass: 'neutral',
    method: 'broadcastWithCellOff',
  },
} satisfies Record<string, ProductDefinition>;
