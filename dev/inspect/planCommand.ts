import {
  LINERS,
  MAX_VOLUME_LITRES,
  POOL_KINDS,
  SANITIZERS,
} from '../../src/services/chemistry/poolTraits';
import { createPool } from '../../src/services/logbook/createPool';
import { createPlan, type Plan } from '../../src/services/logbook/plan/createPlan';
import type { ScheduledStep } from '../../src/services/logbook/plan/steps';
import { EMPTY_POOL_LOG } from '../../src/services/logbook/poolLog';
import { createProductCatalog } from '../../src/services/logbook/products/productCatalog';
import { createEntry } from '../../src/services/logbook/records/entries';
import type { Pool } from '../../src/services/logbook/records/pool';
import { assessWater } from '../../src/services/logbook/water/assessWater';
import { mapRows, readNumber, readOption, readReadings, type Row } from './table';

type PrintedStep =
  | { chemical: string; mg_per_l: number }
  | { wait_minutes: number }
  | { replace_fraction: number }
  | { aerate_to_ph: number };

export interface PrintedPlan {
  targets: Record<string, [min: number, max: number]>;
  steps: PrintedStep[];
}

const TEST_TIME = Date.UTC(2026, 5, 1, 9);
const TARGET_PARAMETERS = ['ph', 'fc', 'bromine', 'ta', 'ch', 'cya', 'salt'] as const;

function readPool(row: Row): Pool {
  const pool = createPool(
    {
      name: 'Inspected pool',
      kind: readOption(row, 'kind', POOL_KINDS),
      liner: readOption(row, 'liner', LINERS),
      sanitizer: readOption(row, 'sanitizer', SANITIZERS),
      volumeLitres: readNumber(row, 'litres', { min: 1, max: MAX_VOLUME_LITRES }),
      presetId: 'standard',
      notes: '',
      saltRange: null,
    },
    { existingPools: [], unitSystem: 'us', now: TEST_TIME },
  );
  return { ...pool, fillWater: readReadings(row, 'fill_') };
}

function createRowPlan(row: Row): Plan {
  const pool = readPool(row);
  const test = { ...createEntry(pool.id, TEST_TIME), values: readReadings(row) };
  const log = { ...EMPTY_POOL_LOG, tests: [test] };
  return createPlan({
    catalog: createProductCatalog(pool, []),
    log,
    assessment: assessWater({ pool, log, customChemicals: [], now: TEST_TIME }),
    doseSystem: 'us',
    now: TEST_TIME,
  });
}

function serializeStep(step: ScheduledStep): PrintedStep[] {
  const wait = step.waitMinutes > 0 ? [{ wait_minutes: step.waitMinutes }] : [];
  switch (step.kind) {
    case 'dose':
      return [...wait, { chemical: step.product.id, mg_per_l: step.dose.mgPerL }];
    case 'replacement':
      return [...wait, { replace_fraction: step.replacedPct / 100 }];
    case 'aeration':
      return [...wait, { aerate_to_ph: step.waterAfter.readings.ph }];
    case 'decay':
      // Its duration is part of the waits of the steps that follow it.
      return wait;
  }
}

export function inspectPlans(file: Uint8Array): PrintedPlan[] {
  return mapRows(file, (row): PrintedPlan => {
    const { todaySteps, laterSteps, finalTargets } = createRowPlan(row);
    const targets: PrintedPlan['targets'] = {};
    for (const parameter of TARGET_PARAMETERS) {
      const { enabled, min, max } = finalTargets[parameter];
      if (enabled) targets[parameter] = [min, max];
    }
    return { targets, steps: [...todaySteps, ...laterSteps].flatMap(serializeStep) };
  });
}
