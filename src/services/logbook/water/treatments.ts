import { PARAMETER_DEFINITIONS } from '../../chemistry/parameters';
import { convertAmountToDose } from '../../chemistry/products/concentration';
import { getRetestMinutes, type Product } from '../../chemistry/products/product';
import { findIndexAfter, type PoolLog } from '../poolLog';
import { resolveAdditionProduct } from '../products/additions';
import type { ProductCatalog } from '../products/productCatalog';
import type { Addition, Entry, MaintenanceEvent } from '../records/entries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getLastDrainTime, getOrderTime } from './timeline';

interface TreatmentTimes {
  at: number;
  /** Tests up to and including this time precede the treatment. */
  orderTime: number;
  /** A test from this time onward reflects the treatment. */
  retestAt: number;
}

/** A logged entry that changed the water. */
export type Treatment = TreatmentTimes &
  (
    | { kind: 'addition'; entry: Addition; product: Product; mgPerL: number }
    | { kind: 'replacement'; entry: MaintenanceEvent; fraction: number }
  );

interface UnitDose {
  product: Product;
  mgPerL: number;
  retestMs: number;
}

/** The longest retest time plus the longest time that a test taken within it stays fresh. */
const WINDOW_MS = (7 + PARAMETER_DEFINITIONS.cya.maxAgeDays) * DAY_MS;

/** About one turnover of the filter. */
export const REPLACEMENT_RETEST_MS = { pool: 8 * HOUR_MS, spa: 30 * MINUTE_MS };

/** Tablets dissolve over days, and sanitizer that is still low must be dosed the same day. */
const MAX_FEEDER_RETEST_MS = 4 * HOUR_MS;

function getTreatmentTimes(entry: Entry, retestMs: number, time: number): TreatmentTimes {
  // Ignoring a future-dated entry would offer its dose again, so it counts from when it was saved.
  const at = entry.at > time ? Math.min(entry.at, entry.updatedAt) : entry.at;
  return {
    at,
    orderTime: getOrderTime({ at, updatedAt: entry.updatedAt }),
    retestAt: at + retestMs,
  };
}

function computeUnitDose(catalog: ProductCatalog, addition: Addition): UnitDose | undefined {
  const product = resolveAdditionProduct(catalog, addition);
  if (!product) return undefined;
  const { kind, volumeLitres } = catalog.pool;
  const retestMs = getRetestMinutes(product, kind) * MINUTE_MS;
  return {
    product,
    mgPerL: convertAmountToDose(product, { amount: 1, unit: addition.unit }, volumeLitres),
    retestMs: product.method === 'feeder' ? Math.min(retestMs, MAX_FEEDER_RETEST_MS) : retestMs,
  };
}

function sliceWindow<T extends Entry>(entries: readonly T[], time: number): T[] {
  return entries.slice(findIndexAfter(entries, time - WINDOW_MS));
}

function listAdditions(catalog: ProductCatalog, log: PoolLog, time: number): Treatment[] {
  // Decimal conversion is slow on Hermes, and a log repeats a few products.
  const unitDoses = new Map<string, UnitDose>();
  return sliceWindow(log.additions, time).flatMap((entry): Treatment[] => {
    const key = `${entry.chemicalId} ${entry.strengthPct} ${entry.unit}`;
    const unitDose = unitDoses.get(key) ?? computeUnitDose(catalog, entry);
    if (!unitDose) return [];
    unitDoses.set(key, unitDose);
    const times = getTreatmentTimes(entry, unitDose.retestMs, time);
    const mgPerL = unitDose.mgPerL * entry.amount;
    return [{ kind: 'addition', entry, product: unitDose.product, mgPerL, ...times }];
  });
}

function listReplacements({ pool }: ProductCatalog, log: PoolLog, time: number): Treatment[] {
  return sliceWindow(log.maintenanceEvents, time).flatMap((entry): Treatment[] => {
    // A full drain that has happened invalidates the readings instead of diluting them.
    if (!entry.replacedPct || (entry.replacedPct === 100 && entry.at <= time)) return [];
    const times = getTreatmentTimes(entry, REPLACEMENT_RETEST_MS[pool.kind], time);
    return [{ kind: 'replacement', entry, fraction: entry.replacedPct / 100, ...times }];
  });
}

/** The treatments since the last full drain that can affect advice at `time`, oldest first. */
export function listRecentTreatments(
  catalog: ProductCatalog,
  log: PoolLog,
  time: number,
): Treatment[] {
  const drainTime = getLastDrainTime(log, time);
  return [...listReplacements(catalog, log, time), ...listAdditions(catalog, log, time)]
    .filter(({ orderTime }) => orderTime >= drainTime)
    .sort(
      (left, right) =>
        left.orderTime - right.orderTime || left.entry.updatedAt - right.entry.updatedAt,
    );
}
