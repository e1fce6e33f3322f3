import { createLinearEffect } from '../model/effect';
import { convertUnit, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../units';
import { computeLabelYield, getLabelForm, type LabelRate } from './labelRate';
import type { Product } from './product';

/** A concentrated brand's rate. Others are up to 15 times weaker. */
export const DEFAULT_PHOSPHATE_LABEL_RATE: LabelRate = {
  amount: 32,
  unit: 'floz',
  change: 9,
  volumeLitres: convertUnit(10_000, 'gal', 'L'),
};

/** The same rate as a metric label would print it. */
export const METRIC_PHOSPHATE_LABEL_RATE: LabelRate = {
  amount: 250,
  unit: 'ml',
  change: 9,
  volumeLitres: 10_000,
};

const STRENGTH_PCT = 100;

export function createPhosphateRemover(confirmedRate?: LabelRate): Product {
  const rate = confirmedRate ?? DEFAULT_PHOSPHATE_LABEL_RATE;
  return {
    id: 'phosphate-remover',
    builtInId: 'phosphate-remover',
    customName: null,
    form: getLabelForm(rate),
    strengthPct: STRENGTH_PCT,
    effect: createLinearEffect({ phosphate: -computeLabelYield(rate, STRENGTH_PCT) }),
    adjustments: [{ parameter: 'phosphate', direction: 'down' }],
    retestMinutes: 2 * MINUTES_PER_DAY,
    swimWaitMinutes: MINUTES_PER_HOUR,
    hazardClass: 'neutral',
    method: 'followLabel',
    isRateUnconfirmed: confirmedRate === undefined,
  };
}
