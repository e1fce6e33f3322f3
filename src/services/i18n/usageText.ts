import { type ProductUsage, roundTotal } from '../logbook/usage';
import type { Formatter } from './formatter';
import { formatAdditionLabel } from './productText';

/** "Liquid chlorine 10%" and "4.5 gal". */
export function formatUsage(
  { lastAddition, product, total }: ProductUsage,
  format: Formatter,
): { title: string; value: string } {
  return {
    title: formatAdditionLabel(lastAddition, product?.settings, format),
    value: format.formatAmount(roundTotal(total, format.units.dose)),
  };
}

/** Prices are entered without a currency, so a cost has no symbol. */
export function formatCost(cost: number, format: Formatter): string {
  return format.formatNumber(cost, 2, 2);
}
