import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type Readings,
} from '../../src/services/chemistry/parameters';
import { getSanitizerParameter } from '../../src/services/chemistry/targets/presets';
import { resolveTargets } from '../../src/services/chemistry/targets/resolveTargets';
import { convertUnit, trimFloatError } from '../../src/services/chemistry/units';
import type { PoolLog } from '../../src/services/logbook/poolLog';
import type {
  Addition,
  Entry,
  MaintenanceEvent,
  WaterTest,
} from '../../src/services/logbook/records/entries';
import type { Pool } from '../../src/services/logbook/records/pool';
import { createTimestamp, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/services/logbook/time';
import { createRandom } from '../random';

interface Schedule {
  testCount: number;
  intervalMs: number;
  endTime: number;
}

type Dose = Pick<Addition, 'chemicalId' | 'name' | 'strengthPct' | 'amount' | 'unit'>;

/** Amounts per 1,000 L: for 1 ppm of sanitizer, and for a pH drop of about 0.4. */
const DOSES = {
  fc: {
    chemicalId: 'sodium-hypochlorite',
    name: 'Liquid chlorine',
    strengthPct: 10,
    amount: 0.338,
    unit: 'floz',
  },
  bromine: {
    chemicalId: 'bromine-blend',
    name: 'Bromine granules',
    strengthPct: 52,
    amount: 0.03,
    unit: 'oz',
  },
  pool: {
    chemicalId: 'hydrochloric-acid',
    name: 'Muriatic acid',
    strengthPct: 31.45,
    amount: 0.3,
    unit: 'floz',
  },
  spa: {
    chemicalId: 'sodium-bisulfate',
    name: 'Dry acid',
    strengthPct: 95,
    amount: 0.35,
    unit: 'oz',
  },
} satisfies Record<string, Dose>;

/** Kit resolution of the parameters that only a full test measures. */
const FULL_TEST_RESOLUTIONS: Readings = { ta: 10, ch: 25, cya: 10, salt: 200, temperature: 5 / 9 };
const FULL_TEST_PERIOD_MS = 8 * DAY_MS;
const DRIFT_PERIOD_MS = 140 * DAY_MS;

/** The owner doses this far past the ideal, in ppm, so that it lasts until the next test. */
const SANITIZER_MARGIN = 1.5;

const ROUTINE_TASKS = {
  pool: [
    { itemId: 'skim', name: 'Skim' },
    { itemId: 'empty-baskets', name: 'Empty baskets' },
    { itemId: 'brush', name: 'Brush' },
    { itemId: 'vacuum', name: 'Vacuum' },
  ],
  spa: [
    { itemId: 'rinse-filter', name: 'Rinse filter' },
    { itemId: 'clean-waterline', name: 'Clean waterline' },
  ],
};

const NOTES = [
  'After heavy rain',
  'Eight swimmers yesterday',
  'Water a little dull',
  'New reagents',
  'Lots of pollen',
];
const NOTE_PROBABILITY = 0.12;

function roundToStep(value: number, step: number): number {
  return trimFloatError(Math.round(value / step) * step);
}

/** A plausible log: sanitizer is used up and pH drifts up between tests, and the owner doses both. */
export function simulateLog(pool: Pool, { testCount, intervalMs, endTime }: Schedule): PoolLog {
  const getRandom = createRandom(pool.sortOrder + 1);
  const targets = resolveTargets(pool, undefined);
  const sanitizer = getSanitizerParameter(pool.sanitizer);
  const testsPerFullTest = Math.max(1, Math.round(FULL_TEST_PERIOD_MS / intervalMs));
  const tests: WaterTest[] = [];
  const additions: Addition[] = [];
  const maintenanceEvents: MaintenanceEvent[] = [];

  function createEntryAt(at: number): Entry {
    return {
      id: `${pool.id}-${at.toString(36)}`,
      poolId: pool.id,
      ...createTimestamp(at),
      note: '',
      updatedAt: at,
    };
  }

  function logDose(at: number, dose: Dose, multiple: number): void {
    const amount = dose.amount * multiple * convertUnit(pool.volumeLitres, 'L', 'm3');
    additions.push({ ...createEntryAt(at), ...dose, amount: Number(amount.toPrecision(2)) });
  }

  /** Drifts one kit step to either side of the ideal, and ends on the ideal. */
  function sampleNearIdeal(parameter: MeasuredParameter, step: number, at: number): number {
    const drift = Math.sin((2 * Math.PI * (endTime - at)) / DRIFT_PERIOD_MS);
    return roundToStep(targets[parameter].ideal + drift * step, step);
  }

  // A salt cell replenishes the chlorine itself, and raises pH faster.
  const hasSaltCell = pool.sanitizer === 'salt';
  const dosedLevel = targets[sanitizer].ideal + SANITIZER_MARGIN;
  let sanitizerLevel = dosedLevel;
  let ph = 7.5;
  for (let index = 0; index < testCount; index += 1) {
    const at = endTime - (testCount - 1 - index) * intervalMs - Math.round(getRandom() * HOUR_MS);
    const retainedShare = (hasSaltCell ? 0.7 : 0.55) + getRandom() * 0.2;
    sanitizerLevel = (hasSaltCell ? dosedLevel : sanitizerLevel) * retainedShare;
    ph += (hasSaltCell ? 0.24 : 0.04) + getRandom() * 0.12;
    const values: Readings = {
      [sanitizer]: roundToStep(sanitizerLevel, 0.5),
      ph: roundToStep(ph, 0.1),
    };

    if (index % testsPerFullTest === 0) {
      for (const parameter of MEASURED_PARAMETERS) {
        const step = FULL_TEST_RESOLUTIONS[parameter];
        if (step && targets[parameter].enabled)
          values[parameter] = sampleNearIdeal(parameter, step, at);
      }
      maintenanceEvents.push({
        ...createEntryAt(at + 20 * MINUTE_MS),
        items: ROUTINE_TASKS[pool.kind],
      });
    }
    const note = NOTES[Math.floor((getRandom() * NOTES.length) / NOTE_PROBABILITY)] ?? '';
    tests.push({ ...createEntryAt(at), values, note });

    if (hasSaltCell || ph > 7.85) {
      logDose(at + 5 * MINUTE_MS, DOSES[pool.kind], (ph - 7.5) / 0.4);
      ph = 7.5;
    } else {
      logDose(at + 5 * MINUTE_MS, DOSES[sanitizer], dosedLevel - sanitizerLevel);
      sanitizerLevel = dosedLevel;
    }
  }
  return { tests, additions, maintenanceEvents };
}
