import { calculateAdjustment } from '../../chemistry/dosing/calculator';
import { getKnownReadings } from '../../chemistry/model/water';
import type { Adjustment } from '../../chemistry/products/product';
import { getSaltTarget } from '../../chemistry/targets/resolveTargets';
import { findMixingConflict } from '../products/mixingConflict';
import type { CatalogProduct, ProductCatalog } from '../products/productCatalog';
import { getDefaultProduct, listProductsFor } from '../products/productSelection';
import { getCurrentValue } from '../water/parameterStates';
import type {
  CleanupAdjustment,
  CleanupContext,
  CleanupParameter,
  CleanupStep,
} from './cleanupStep';

/** Stabilized chlorine would raise CYA, and with it the shock level, in every round. */
export function listCleanupProducts(
  catalog: ProductCatalog,
  adjustment: Adjustment,
): CatalogProduct[] {
  return listProductsFor(catalog, adjustment).filter(
    (product) => adjustment.parameter !== 'fc' || !product.effect.yields.cya,
  );
}

function selectProduct(
  { catalog, cleanup, assessment }: CleanupContext,
  adjustment: CleanupAdjustment,
): CatalogProduct | undefined {
  const products = listCleanupProducts(catalog, adjustment);
  const defaultProduct = getDefaultProduct(catalog, adjustment, {});
  const isHardWater = getCurrentValue(assessment.states.ch)?.status === 'high';
  const suitableProducts = products.filter(({ effect }) => !(isHardWater && effect.yields.ch));
  return (
    products.find(({ id }) => id === cleanup.productIds?.[adjustment.parameter]) ??
    suitableProducts.find(({ id }) => id === defaultProduct?.id) ??
    suitableProducts[0] ??
    products[0]
  );
}

/** The step that moves `parameter` from its expected value to `target`. */
export function createAdjustmentStep(
  context: CleanupContext,
  adjustment: CleanupAdjustment,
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
    saltTarget: getSaltTarget(history.pool, history.targets),
    isPhUnreliable: assessment.isPhUnreliable,
    // The CYA target is a minimum, so the partial first dose does not apply.
    isFirstDose: false,
  });
  if (calculation.kind === 'replacement') {
    return { kind: 'replaceWater', replacedPct: calculation.roundPct };
  }
  if (calculation.kind !== 'dose' || !product) return { kind: 'noDose', ...adjustment };
  const conflict = findMixingConflict(context.catalog, history.log, product, history.now);
  return conflict
    ? { kind: 'waitBetweenDoses', ...adjustment, until: conflict.endsAt }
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
