import { type Amount, isMassUnit } from '../units';
import { convertAmountToDose } from './concentration';
import type { Product } from './product';

/** A label's statement that `amount` changes a reading by `change` in `volumeLitres`. */
export interface LabelRate extends Amount {
  /** Positive, in the parameter's storage unit. */
  change: number;
  volumeLitres: number;
}

export function getLabelForm(rate: LabelRate): Product['form'] {
  return isMassUnit(rate.unit) ? 'solid' : 'liquid';
}

/** The size of the change per mg/L of pure substance, for a product sold at `strengthPct`. */
export function computeLabelYield(rate: LabelRate, strengthPct: number): number {
  const composition = { form: getLabelForm(rate), strengthPct };
  return rate.change / convertAmountToDose(composition, rate, rate.volumeLitres);
}
