import { getDoseCap } from '../../chemistry/dosing/doseLimit';
import { solveDose } from '../../chemistry/dosing/solveDose';
import { isAcidOrBase } from '../../chemistry/model/effect';
import { applyDose } from '../../chemistry/products/applyProduct';
import type { Adjustment, Product } from '../../chemistry/products/product';
import { isAdvisedParameter } from '../../chemistry/targets/presets';
import type { CatalogProduct, ProductCatalog } from '../products/productCatalog';
import {
  canBePreferredFor,
  getDefaultProduct,
  listProductsFor,
} from '../products/productSelection';
import { PLANNED_PH_RANGE } from './phLimit';
import { isAwaitingRetest, type PlanState } from './planState';
import type { DoseStep, ProductReason, SideEffectParameter } from './steps';

/** Only replacing water lowers these again. */
const ACCUMULATING_PARAMETERS = ['cya', 'ch', 'borate'] as const;

/** The products that a step can use. Tablets dissolve too slowly to correct a reading. */
export function listStepProducts(
  catalog: ProductCatalog,
  adjustment: Adjustment,
): CatalogProduct[] {
  return listProductsFor(catalog, adjustment).filter(
    (product) => product.method !== 'feeder' && !product.isRateUnconfirmed,
  );
}

/**
 * The pool's default product, but never a pH increaser for TA: it adds a few ppm before pH is
 * high, and the acid that follows removes half of them.
 */
export function getDefaultStepProduct(
  { catalog, water }: PlanState,
  adjustment: Adjustment,
): CatalogProduct | undefined {
  const product = getDefaultProduct(catalog, adjustment, water.readings);
  if (!product || canBePreferredFor(product, adjustment)) return product;
  return listStepProducts(catalog, adjustment).find((other) =>
    canBePreferredFor(other, adjustment),
  );
}

function findHarmfulSideEffect(
  state: PlanState,
  product: Product,
  { parameter }: Adjustment,
  goal: number,
): SideEffectParameter | undefined {
  const { water, targets, pool } = state;
  const raisedParameters = ACCUMULATING_PARAMETERS.filter(
    (other) =>
      other !== parameter &&
      product.effect.yields[other] !== undefined &&
      isAdvisedParameter(other, pool.sanitizer),
  );
  const isAcidicSanitizer = product.hazardClass === 'oxidizer' && isAcidOrBase(product.effect);
  if (raisedParameters.length === 0 && !isAcidicSanitizer) return undefined;

  const neededMgPerL = solveDose(water, product, parameter, goal) ?? 0;
  const { readings } = applyDose(
    water,
    product,
    Math.min(neededMgPerL, getDoseCap(water, product)),
  );
  const excessParameter = raisedParameters.find((other) => readings[other] > targets[other].max);
  if (excessParameter) return excessParameter;
  // Aeration takes hours, so pH is still low when the next sanitizer dose is added.
  const isPhLow = readings.ph < PLANNED_PH_RANGE.min || isAwaitingRetest(state, 'aeration');
  return isAcidicSanitizer && isPhLow ? 'ph' : undefined;
}

function getDefaultReason(product: CatalogProduct, { pool }: PlanState): ProductReason {
  if (product.settings.preferred) return { kind: 'preferred' };
  const isSpaDichlor = pool.kind === 'spa' && product.builtInId === 'dichlor';
  return { kind: isSpaDichlor ? 'addsStabilizer' : 'default' };
}

/** The user's choice, else the pool's default product unless another avoids its side effect. */
export function selectProduct(
  state: PlanState,
  adjustment: Adjustment,
  goal: number,
): Pick<DoseStep, 'product' | 'productReason'> | undefined {
  const { catalog, choices } = state;
  const chosenId = choices.doses[adjustment.parameter]?.chemicalId;
  const chosenProduct =
    chosenId && listStepProducts(catalog, adjustment).find(({ id }) => id === chosenId);
  if (chosenProduct) return { product: chosenProduct, productReason: { kind: 'chosen' } };

  const defaultProduct = getDefaultStepProduct(state, adjustment);
  if (!defaultProduct || defaultProduct.isRateUnconfirmed) return undefined;
  const parameter = findHarmfulSideEffect(state, defaultProduct, adjustment, goal);
  const alternative =
    parameter &&
    listStepProducts(catalog, adjustment).find(
      (product) => !findHarmfulSideEffect(state, product, adjustment, goal),
    );
  return alternative
    ? {
        product: alternative,
        productReason: { kind: 'sideEffect', avoidedProduct: defaultProduct, parameter },
      }
    : { product: defaultProduct, productReason: getDefaultReason(defaultProduct, state) };
}
