import type { RoundedDose } from '../../chemistry/amounts/roundDose';
import type { Water } from '../../chemistry/model/water';
import type { Adjustment, Product } from '../../chemistry/products/product';
import type { CatalogProduct } from '../products/productCatalog';

export type SideEffectParameter = 'cya' | 'ch' | 'borate' | 'ph';

export type ProductReason =
  | { kind: 'default' | 'preferred' | 'chosen' | 'addsStabilizer' }
  /** The pool's default product would take `parameter` out of range. */
  | { kind: 'sideEffect'; avoidedProduct: Product; parameter: SideEffectParameter };

interface StepBase extends Adjustment {
  waterBefore: Water;
  waterAfter: Water;
  /** Set when the parameter is in range and is adjusted to correct another. */
  motive?: 'csi' | 'cya' | 'minerals';
}

export interface DoseStep extends StepBase {
  kind: 'dose';
  product: CatalogProduct;
  productReason: ProductReason;
  dose: RoundedDose;
  /** What decided the amount. 'need' is the whole calculated dose. */
  amountSource: 'need' | 'cap' | 'ph' | 'partialDose' | 'user';
}

export interface ReplacementStep extends StepBase {
  kind: 'replacement';
  replacedPct: number;
}

export interface AerationStep extends StepBase {
  kind: 'aeration';
}

/** Waiting for high sanitizer to fall. The loss is not predicted, so the water is unchanged. */
interface DecayStep extends StepBase {
  kind: 'decay';
}

export type Step = DoseStep | ReplacementStep | AerationStep | DecayStep;

export type ScheduledStep = Step & {
  /** Since the previous step. For the first step, the time left from now. */
  waitMinutes: number;
};
