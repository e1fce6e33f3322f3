import type { z } from 'zod';

import {
  convertFromLabelStrength,
  convertToLabelStrength,
  type StrengthScale,
} from '../chemistry/products/strengthScales';
import { roundToDecimals } from '../chemistry/units';
import { STRENGTH_RANGE } from '../logbook/records/fields';
import type { ProductSettings } from '../logbook/records/productSettings';
import type { Formatter } from './formatter';
import { createNumberSchema } from './numberSchema';
import type { NumberRule } from './parseNumber';

const STRENGTH_DECIMALS = 2;

/** The strength that a field was prefilled with, and the scale that it is typed in. */
export interface StrengthBasis {
  strengthPct: number;
  scale: StrengthScale;
}

export function getStrengthBasis({
  strengthPct,
  settings,
}: {
  strengthPct: number;
  settings?: ProductSettings;
}): StrengthBasis {
  return { strengthPct, scale: settings?.strengthScale ?? 'tradePct' };
}

export function formatStrengthInput(
  { strengthPct, scale }: StrengthBasis,
  format: Formatter,
): string {
  return format.formatNumberInput(
    roundToDecimals(convertToLabelStrength(strengthPct, scale), STRENGTH_DECIMALS),
  );
}

/** The bounds are rounded inwards, so that every accepted value is within STRENGTH_RANGE. */
function getStrengthRule(scale: StrengthScale): NumberRule {
  const factor = 10 ** STRENGTH_DECIMALS;
  return {
    min: Math.ceil(convertToLabelStrength(STRENGTH_RANGE.min, scale) * factor) / factor,
    max: Math.floor(convertToLabelStrength(STRENGTH_RANGE.max, scale) * factor) / factor,
  };
}

/** Field text to a stored strength. Unedited text gives the unrounded strength of `basis`. */
export function createStrengthSchema(
  basis: StrengthBasis,
  format: Formatter,
): z.ZodType<number, string> {
  return createNumberSchema(getStrengthRule(basis.scale), format).transform((labelValue) =>
    format.formatNumberInput(labelValue) === formatStrengthInput(basis, format)
      ? basis.strengthPct
      : convertFromLabelStrength(labelValue, basis.scale),
  );
}
