import type { z } from 'zod';

import type { Readings } from '../../src/services/chemistry/parameters';
import { REPLACE_WATER_ID } from '../../src/services/logbook/maintenanceItems';
import { createEntry, type MaintenanceEvent } from '../../src/services/logbook/records/entries';
import { type Pool, poolSchema } from '../../src/services/logbook/records/pool';
import { settingsSchema } from '../../src/services/logbook/records/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/services/logbook/time';
import type { UserData } from '../../src/services/storage/actions';
import { simulateLog } from './simulateLog';

interface DemoPool {
  details: Partial<z.input<typeof poolSchema>>;
  intervalMs: number;
  latestTest: { ageMs: number; values: Readings };
}

const HISTORY_MS = 420 * DAY_MS;
const SPA_REFILL_AGES_DAYS = [331, 235, 139, 44];

const DEMO_POOLS: DemoPool[] = [
  {
    details: {
      name: 'Back garden',
      kind: 'pool',
      volumeLitres: 56_781.17676,
      liner: 'plaster',
      sanitizer: 'chlorine',
      notes: 'Sand filter, clean at 12 psi.',
    },
    intervalMs: 2 * DAY_MS,
    latestTest: {
      ageMs: 10 * MINUTE_MS,
      values: { fc: 2, cc: 0, ph: 8, ta: 80, ch: 300, cya: 40, temperature: 80 / 3 },
    },
  },
  {
    details: {
      name: 'Deck spa',
      kind: 'spa',
      volumeLitres: 1_514.1647136,
      liner: 'other',
      sanitizer: 'bromine',
      notes: '',
    },
    intervalMs: 3 * DAY_MS,
    latestTest: {
      ageMs: 20 * HOUR_MS,
      values: { bromine: 5, ph: 7.5, ta: 100, ch: 175, temperature: 37.5 },
    },
  },
  {
    details: {
      name: 'Lake house',
      kind: 'pool',
      volumeLitres: 83_279.059248,
      liner: 'vinyl',
      sanitizer: 'salt',
      notes: 'Pump runs 8 to 6.',
      saltCell: { modelId: 'pentair-ic40', ratedGramsPerHour: 26.46, pumpHours: 10, outputPct: 50 },
      reminders: {
        maintenance: {
          'inspect-salt-cell': { intervalDays: 90, startedAt: Date.now() - 91 * DAY_MS },
        },
      },
    },
    intervalMs: 7 * DAY_MS,
    latestTest: {
      ageMs: 2 * DAY_MS,
      values: { fc: 6, ph: 7.7, ta: 80, ch: 200, cya: 50, salt: 2_400, temperature: 25 },
    },
  },
];

function listRefills(pool: Pool, now: number): MaintenanceEvent[] {
  if (pool.kind !== 'spa') return [];
  return SPA_REFILL_AGES_DAYS.map((ageDays) => ({
    ...createEntry(pool.id, now - ageDays * DAY_MS),
    items: [{ itemId: REPLACE_WATER_ID, name: 'Replace water' }],
    replacedPct: 100,
  }));
}

export function createDemoData(now: number): UserData {
  const poolData = DEMO_POOLS.map(({ details, intervalMs, latestTest }, index) => {
    const pool = poolSchema.parse({
      ...details,
      id: `demo-${index}`,
      presetId: 'standard',
      createdAt: now - HISTORY_MS,
      sortOrder: index,
      unitSystemAtCreation: 'us',
    });
    const latestTime = now - latestTest.ageMs;
    const log = simulateLog(pool, {
      testCount: HISTORY_MS / intervalMs - 2,
      intervalMs,
      endTime: latestTime - intervalMs,
    });
    return {
      ...log,
      pool,
      maintenanceEvents: [...log.maintenanceEvents, ...listRefills(pool, now)],
      tests: [...log.tests, { ...createEntry(pool.id, latestTime), values: latestTest.values }],
    };
  });
  return {
    settings: settingsSchema.parse({}),
    records: {
      pools: poolData.map(({ pool }) => pool),
      chemicals: [],
      maintenanceItems: [],
      tests: poolData.flatMap(({ tests }) => tests),
      additions: poolData.flatMap(({ additions }) => additions),
      maintenanceEvents: poolData.flatMap(({ maintenanceEvents }) => maintenanceEvents),
    },
  };
}
