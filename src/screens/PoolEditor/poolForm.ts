import { z } from 'zod';

import type { NumberRange } from '../../services/chemistry/parameters';
import {
  LINERS,
  POOL_KINDS,
  type PoolKind,
  PRESET_IDS,
  SANITIZERS,
} from '../../services/chemistry/poolTraits';
import { getPresetRanges } from '../../services/chemistry/targets/presets';
import { convertToStoredValue } from '../../services/chemistry/unitPreferences';
import { convertUnit } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import { getReadingRule, getVolumeRule } from '../../services/i18n/numberRules';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import { nameSchema, noteSchema } from '../../services/logbook/records/fields';
import type { Pool } from '../../services/logbook/records/pool';
import { MIN_CELL_SALT } from '../../services/logbook/saltCell/cellModels';

type ChoiceFields = Pick<Pool, 'name' | 'kind' | 'liner' | 'sanitizer' | 'presetId' | 'notes'>;

export type PoolFormValues = ChoiceFields & { volume: string; salt: { min: string; max: string } };
export type PoolDetails = ChoiceFields & Pick<Pool, 'volumeLitres' | 'saltRange'>;

export function getCellSaltRule({ units }: Formatter): NumberRule {
  return { ...getReadingRule('salt', units), min: convertUnit(MIN_CELL_SALT, 'ppm', units.salt) };
}

export function getSaltFieldValues(
  kind: PoolKind,
  saltRange: NumberRange | null,
  format: Formatter,
): PoolFormValues['salt'] {
  const { min, max } =
    saltRange ??
    getPresetRanges({ kind, sanitizer: 'salt', liner: 'other', presetId: 'standard' }).salt;
  return {
    min: format.formatReadingInput('salt', min),
    max: format.formatReadingInput('salt', max),
  };
}

export function getInitialValues(pool: Pool | undefined, format: Formatter): PoolFormValues {
  const kind = pool?.kind ?? 'pool';
  return {
    name: pool?.name ?? '',
    kind,
    volume: pool ? format.formatVolumeInput(pool.volumeLitres) : '',
    liner: pool?.liner ?? 'plaster',
    sanitizer: pool?.sanitizer ?? 'chlorine',
    presetId: pool?.presetId ?? 'standard',
    salt: getSaltFieldValues(kind, pool?.saltRange ?? null, format),
    notes: pool?.notes ?? '',
  };
}

function createSaltRangeSchema(format: Formatter): z.ZodType<NumberRange, PoolFormValues['salt']> {
  const boundSchema = createNumberSchema(getCellSaltRule(format), format).transform((value) =>
    convertToStoredValue('salt', value, format.units),
  );
  return z
    .object({ min: boundSchema, max: boundSchema })
    .refine(({ min, max }) => min <= max, { path: ['max'], error: format.t('pools.saltOrder') });
}

/** The volume's rule depends on `kind`, and the salt fields apply only to a salt cell. */
export function createPoolFormSchema(
  { kind, sanitizer }: PoolFormValues,
  format: Formatter,
): z.ZodType<PoolDetails, PoolFormValues> {
  const volumeUnit = format.units.volume;
  return z
    .object({
      name: z.string().trim().min(1, format.t('validation.nameRequired')).pipe(nameSchema),
      kind: z.enum(POOL_KINDS),
      volume: createNumberSchema(getVolumeRule(kind, volumeUnit), format),
      liner: z.enum(LINERS),
      sanitizer: z.enum(SANITIZERS),
      presetId: z.enum(PRESET_IDS),
      salt:
        sanitizer === 'salt'
          ? createSaltRangeSchema(format)
          : z.object({ min: z.string(), max: z.string() }).transform(() => null),
      notes: noteSchema,
    })
    .transform(({ volume, salt, ...fields }) => ({
      ...fields,
      volumeLitres: convertUnit(volume, volumeUnit, 'L'),
      saltRange: salt,
    }));
}
