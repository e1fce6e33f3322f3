import { calculateAdjustment } from '../../chemistry/dosing/calculator';
import { getKnownReadings } from '../../chemistry/model/water';
import type { Direction } from '../../chemistry/parameters';
import type { Adjustment, HazardClass, Product } from '../../chemistry/products/product';
import type { CatalogProduct } from '../products/productCatalog';
import { getDefaultProduct } from '../products/productSelection';
import { MINUTE_MS } from '../time';
import type { CleanupContext, CleanupParameter, CleanupStep } from './cleanupStep';

const ACID_CHLORINE_SEPARATION_MS = 30 * MINUTE_MS;
const CONFLICTING_CLASSES: Partial<Record<HazardClass, HazardClass>> = {
  acid: 'oxidizer',
  oxidizer: 'acid',
};

/** Stabilized chlorine would raise CYA, and with it the shock level, in every round. */
function selectProduct(
  { catalog }: CleanupContext,
  adjustment: Adjustment,
): CatalogProduct | undefined {
  const product = getDefaultProduct(catalog, adjustment, {});
  const isStabilizedChlorine = adjustment.parameter === 'fc' && product?.effect.yields.cya;
  return isStabilizedChlorine ? catalog.productsById.get('sodium-hypochlorite') : product;
}

function getEarliestDoseTime({ history }: CleanupContext, product: Product): number {
  const conflict = history.treatments.findLast(
    (treatment) =>
      treatment.kind === 'addition' &&
      treatment.product.hazardClass === CONFLICTING_CLASSES[product.hazardClass],
  );
  return conflict ? conflict.at + ACID_CHLORINE_SEPARATION_MS : -Infinity;
}

/** The step that moves `parameter` from its expected value to `target`. */
export function createAdjustmentStep(
  context: CleanupContext,
  adjustment: { parameter: CleanupParameter; direction: Direction },
  target: number,
): CleanupStep {
  const { history, assessment, doseSystem } = context;
  const product = selectProduct(context, adjustment);
  const calculation = calculateAdjustment({
    ...adjustment,
    target,
    doseSystem,
    pool: history.pool,
    readings: getKnownReadings(assessment.expectedWater),
    product,
    saltTarget: history.pool.sanitizer === 'salt' ? history.targets.salt.ideal : undefined,
    isPhUnreliable: assessment.isPhUnreliable,
    // The CYA target is a minimum, so no share of the dose is held back against an overshoot.
    isFirstDose: false,
  });
  if (calculation.kind === 'replacement') {
    return { kind: 'replaceWater', replacedPct: calculation.roundPct };
  }
  if (calculation.kind !== 'dose' || !product) return { kind: 'noDose', ...adjustment };
  const until = getEarliestDoseTime(context, product);
  return until > history.now
    ? { kind: 'waitBetweenDoses', until }
    : { kind: 'dose', ...adjustment, product, dose: calculation };
}

/** While a dose of `parameter` awaits its retest: the wait, and then `testStep`. */
export function findRetestStep(
  { assessment }: CleanupContext,
  parameter: CleanupParameter,
  testStep: CleanupStep,
): CleanupStep | undefined {
  const { pendingRetest } = assessment.states[parameter];
  if (!pendingRetest) return undefined;
  return pendingRetest.isDue
    ? testStep
    : { kind: 'waitForRetest', parameter, until: pendingRetest.retestAt };
}
