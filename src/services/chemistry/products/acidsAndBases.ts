import { createEffect } from '../model/effect';
import { MINUTES_PER_HOUR } from '../units';
import {
  HYDROCHLORIC_ACID_DENSITIES,
  SODIUM_HYDROXIDE_DENSITIES,
  SULFURIC_ACID_DENSITIES,
} from './density';
import type { ProductDefinition } from './product';

const ACID = {
  adjustments: [
    { parameter: 'ph', direction: 'down' },
    { parameter: 'ta', direction: 'down' },
  ],
  retestMinutes: 4 * MINUTES_PER_HOUR,
  swimWaitMinutes: MINUTES_PER_HOUR,
  hazardClass: 'acid',
} as const;

const BASE = {
  adjustments: [
    { parameter: 'ph', direction: 'up' },
    { parameter: 'ta', direction: 'up' },
  ],
  retestMinutes: 4 * MINUTES_PER_HOUR,
  swimWaitMinutes: MINUTES_PER_HOUR,
  hazardClass: 'base',
} as const;

const CAUSTIC = {
  ...BASE,
  effect: createEffect(39.997, { alkalinity: 1 }),
  maxDoseMgPerL: 4.5,
  maxPh: 7.8,
};

export const ACID_AND_BASE_DEFINITIONS = {
  'hydrochloric-acid': {
    ...ACID,
    form: 'liquid',
    strengthPct: 31.45,
    densityTable: HYDROCHLORIC_ACID_DENSITIES,
    effect: createEffect(36.461, { alkalinity: -1, chloride: 1 }),
    maxDoseMgPerL: 9.1, // TA -12.5.
    method: 'pourAcid',
  },
  'sodium-bisulfate': {
    ...ACID,
    form: 'solid',
    strengthPct: 95,
    bulkDensity: 1.44,
    effect: createEffect(120.06, { alkalinity: -1, sulfate: 1 }),
    maxDoseMgPerL: 28.5, // 30 g/m³ at 95%.
    retestMinutes: 2 * MINUTES_PER_HOUR,
    method: 'broadcastAndBrush',
  },
  'sulfuric-acid': {
    ...ACID,
    form: 'liquid',
    strengthPct: 38,
    densityTable: SULFURIC_ACID_DENSITIES,
    effect: createEffect(98.079, { alkalinity: -2, sulfate: 1 }),
    maxDoseMgPerL: 12.24, // TA -12.5.
    method: 'pourAcid',
  },
  'sodium-bicarbonate': {
    form: 'solid',
    strengthPct: 100,
    bulkDensity: 1.2,
    effect: createEffect(84.007, { alkalinity: 1, carbon: 1 }),
    adjustments: [{ parameter: 'ta', direction: 'up' }],
    maxDoseMgPerL: 50.361, // TA +30.
    retestMinutes: 6 * MINUTES_PER_HOUR,
    swimWaitMinutes: 30,
    hazardClass: 'base',
    method: 'broadcast',
  },
  // No bulkDensity: the light grade is half as dense as the dense grade.
  'sodium-carbonate': {
    ...BASE,
    form: 'solid',
    strengthPct: 100,
    effect: createEffect(105.99, { alkalinity: 2, carbon: 1 }),
    maxDoseMgPerL: 12,
    method: 'broadcast',
  },
  'sodium-hydroxide': {
    ...CAUSTIC,
    form: 'solid',
    strengthPct: 99,
    bulkDensity: 1.15,
    method: 'dissolveInColdWater',
  },
  'sodium-hydroxide-liquid': {
    ...CAUSTIC,
    form: 'liquid',
    strengthPct: 30,
    densityTable: SODIUM_HYDROXIDE_DENSITIES,
    method: 'pourCaustic',
  },
} satisfies Record<string, ProductDefinition>;
