import { createFormatter, type FormatSettings } from '../src/services/i18n/formatter';
import { EMPTY_POOL_LOG, mergeEntries, type PoolLog } from '../src/services/logbook/poolLog';
import type {
  Addition,
  MaintenanceEvent,
  WaterTest,
} from '../src/services/logbook/records/entries';
import { type Pool, poolSchema } from '../src/services/logbook/records/pool';
import type { RecordSet } from '../src/services/logbook/records/recordSet';
import { type Settings, settingsSchema } from '../src/services/logbook/records/settings';
import type { DeviceLocale } from '../src/services/platform/deviceLocale';
import type { UserData } from '../src/services/storage/actions';

export const NOW = Date.UTC(2026, 6, 15, 12);
export const LITRES_IN_10K_GALLONS = 37_854.11784;

export const US_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'US',
  measurementSystem: 'us',
  decimalSeparator: '.',
};

const POOL_ID = 'pool-1';
let entryCount = 0;

function buildEntry() {
  entryCount += 1;
  const id = `entry-${String(entryCount).padStart(7, '0')}`;
  return { id, poolId: POOL_ID, at: NOW, utcOffsetMinutes: 0, note: '', updatedAt: NOW };
}

/** A 10,000 gal plaster pool on chlorine. */
export function buildPool(overrides: Partial<Pool> = {}): Pool {
  return poolSchema.parse({
    id: POOL_ID,
    name: 'Back garden',
    kind: 'pool',
    volumeLitres: LITRES_IN_10K_GALLONS,
    liner: 'plaster',
    sanitizer: 'chlorine',
    presetId: 'standard',
    notes: '',
    createdAt: Date.UTC(2026, 0, 1),
    sortOrder: 0,
    unitSystemAtCreation: 'us',
    ...overrides,
  });
}

export function buildTest(
  values: WaterTest['values'],
  overrides: Partial<WaterTest> = {},
): WaterTest {
  return { ...buildEntry(), values, ...overrides };
}

export function buildAddition(overrides: Partial<Addition> = {}): Addition {
  return {
    ...buildEntry(),
    chemicalId: 'hydrochloric-acid',
    name: 'Muriatic acid',
    strengthPct: 31.45,
    amount: 18,
    unit: 'floz',
    ...overrides,
  };
}

export function buildMaintenanceEvent(overrides: Partial<MaintenanceEvent> = {}): MaintenanceEvent {
  return { ...buildEntry(), items: [{ itemId: 'brush', name: 'Brush' }], ...overrides };
}

export function buildLog(entries: Partial<PoolLog> = {}): PoolLog {
  const { tests, additions, maintenanceEvents } = { ...EMPTY_POOL_LOG, ...entries };
  return {
    tests: mergeEntries([], tests),
    additions: mergeEntries([], additions),
    maintenanceEvents: mergeEntries([], maintenanceEvents),
  };
}

/** One default pool, unless `records` names others. */
export function buildUserData(
  records: Partial<RecordSet> = {},
  settings: Partial<Settings> = {},
): UserData {
  return {
    records: {
      pools: [buildPool()],
      chemicals: [],
      maintenanceItems: [],
      ...EMPTY_POOL_LOG,
      ...records,
    },
    settings: settingsSchema.parse(settings),
  };
}

export function buildFormatter(settings: Partial<FormatSettings> = {}, locale = US_LOCALE) {
  return createFormatter(settingsSchema.parse(settings), locale);
}
