import { z } from 'zod';

import type { LengthUnit } from '../../services/chemistry/units';
import {
  calculateVolumeLitres,
  DEPTH_DIMENSIONS,
  type Dimension,
  type Dimensions,
  type Shape,
  SURFACE_DIMENSIONS,
} from '../../services/chemistry/volume';
import type { Formatter } from '../../services/i18n/formatter';
import { createOptionalNumberSchema } from '../../services/i18n/numberSchema';
import { type NumberRule, validateNumber } from '../../services/i18n/parseNumber';

export type DimensionTexts = Record<Dimension, string>;

export const EMPTY_DIMENSIONS: DimensionTexts = {
  length: '',
  width: '',
  diameter: '',
  widthA: '',
  widthB: '',
  shallowDepth: '',
  deepDepth: '',
};

/** Zero is allowed for the shallow end of a beach entry. */
export const DIMENSION_RULE: NumberRule = { min: 0, max: 999 };

export function createDimensionsSchema(format: Formatter): z.ZodType<unknown, DimensionTexts> {
  return z.record(z.custom<Dimension>(), createOptionalNumberSchema(DIMENSION_RULE, format));
}

/** Null while a measurement of `shape` is missing or invalid. */
export function calculateTypedVolume(
  shape: Shape,
  texts: Partial<DimensionTexts>,
  unit: LengthUnit,
): number | null {
  const dimensions: Dimensions = {};
  for (const dimension of [...SURFACE_DIMENSIONS[shape], ...DEPTH_DIMENSIONS]) {
    const result = validateNumber(texts[dimension] ?? '', DIMENSION_RULE);
    if (result.kind === 'number') dimensions[dimension] = result.value;
    else if (result.kind !== 'blank') return null;
  }
  return calculateVolumeLitres(shape, dimensions, unit);
}
