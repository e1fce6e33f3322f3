import { addDays } from 'date-fns/addDays';

import { getDefaultAmountUnit } from '../chemistry/amounts/amountUnits';
import type { DoseSystem } from '../chemistry/unitPreferences';
import { type Amount, type AmountUnit, convertUnit, isMassUnit } from '../chemistry/units';
import { computeCost, resolveAdditionProduct } from './products/additions';
import type { CatalogProduct, ProductCatalog } from './products/productCatalog';
import type { Addition } from './records/entries';
import { getPeriodSpan, type GraphPeriod, type TimeSpan } from './series/periods';

const TOTAL_SIGNIFICANT_DIGITS = 3;

/** The additions of one chemical at one strength. */
export interface ProductUsage {
  lastAddition: Addition;
  /** Undefined for an imported chemical that the catalog lacks. */
  product: CatalogProduct | undefined;
  additionCount: number;
  /** In g or mL. */
  total: Amount;
  /** Undefined when no addition has a price. */
  cost: number | undefined;
  /** False when `cost` omits additions that have no price. */
  isFullyPriced: boolean;
}

/** A graph's week spans 8 days. Totals omit the first day, so that a weekly dose counts once. */
export function getTotalsSpan(period: GraphPeriod, now: number): TimeSpan {
  const span = getPeriodSpan(period, now);
  return period === 'all' ? span : { ...span, startTime: addDays(span.startTime, 1).getTime() };
}

/** Sums each unit first, because a decimal conversion for each addition is slow on Hermes. */
function sumAmounts(amounts: readonly Amount[], totalUnit: AmountUnit): Amount {
  const sumsByUnit = new Map<AmountUnit, number>();
  for (const { amount, unit } of amounts)
    sumsByUnit.set(unit, (sumsByUnit.get(unit) ?? 0) + amount);
  let total = 0;
  for (const [unit, sum] of sumsByUnit) total += convertUnit(sum, unit, totalUnit);
  return { amount: total, unit: totalUnit };
}

/** An addition keeps the cost that it was logged with. The rest take the current pack price. */
function summarizeGroup(catalog: ProductCatalog, additions: Addition[]): ProductUsage {
  const lastAddition = additions.at(-1) as Addition;
  const product = resolveAdditionProduct(catalog, lastAddition);
  const unit = isMassUnit(lastAddition.unit) ? 'g' : 'ml';
  const unpricedAdditions = additions.filter(({ cost }) => cost === undefined);
  const loggedCost = additions.reduce((sum, { cost }) => sum + (cost ?? 0), 0);
  const derivedCost = product && computeCost(product, sumAmounts(unpricedAdditions, unit));
  const hasCost = derivedCost !== undefined || unpricedAdditions.length < additions.length;
  return {
    lastAddition,
    product,
    additionCount: additions.length,
    total: sumAmounts(additions, unit),
    cost: hasCost ? loggedCost + (derivedCost ?? 0) : undefined,
    isFullyPriced: derivedCost !== undefined || unpricedAdditions.length === 0,
  };
}

/** In order of first use. Different strengths, or a mass and a volume, are never summed. */
export function listProductUsage(
  catalog: ProductCatalog,
  additions: readonly Addition[],
): ProductUsage[] {
  const groups = new Map<string, Addition[]>();
  for (const addition of additions) {
    const { chemicalId, name, strengthPct, unit } = addition;
    const identity = catalog.productsById.has(chemicalId) ? chemicalId : `${chemicalId} ${name}`;
    const key = `${strengthPct} ${isMassUnit(unit)} ${identity}`;
    const group = groups.get(key);
    if (group) group.push(addition);
    else groups.set(key, [addition]);
  }
  return [...groups.values()].map((group) => summarizeGroup(catalog, group));
}

/** Undefined when no usage has a cost. */
export function sumCosts(usages: readonly ProductUsage[]): number | undefined {
  if (usages.every(({ cost }) => cost === undefined)) return undefined;
  return usages.reduce((sum, { cost }) => sum + (cost ?? 0), 0);
}

/** Converts a total in g or mL to `doseSystem`. Rounding keeps every integer digit. */
export function roundTotal({ amount, unit }: Amount, doseSystem: DoseSystem): Amount {
  const displayUnit = getDefaultAmountUnit(
    isMassUnit(unit) ? 'solid' : 'liquid',
    doseSystem,
    amount,
  );
  const converted = convertUnit(amount, unit, displayUnit);
  const digitCount = Math.max(TOTAL_SIGNIFICANT_DIGITS, Math.ceil(Math.log10(converted)));
  return { amount: Number(converted.toPrecision(digitCount)), unit: displayUnit };
}
