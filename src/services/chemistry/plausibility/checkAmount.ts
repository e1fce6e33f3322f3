import { exceedsLimit } from '../amounts/roundDose';
import { getDoseCap } from '../dosing/doseLimit';
import type { Water } from '../model/water';
import { convertAmountToDose } from '../products/concentration';
import type { Product } from '../products/product';
import type { Amount } from '../units';

/** True when `amount` exceeds the product's single-dose cap, which usually means a wrong unit. */
export function isUnlikelyAmount(
  product: Product,
  amount: Amount,
  water: Water,
  volumeLitres: number,
): boolean {
  // A feeder is filled for days at a time.
  if (product.method === 'feeder') return false;
  const mgPerL = convertAmountToDose(product, amount, volumeLitres);
  return exceedsLimit(mgPerL, getDoseCap(water, product));
}
