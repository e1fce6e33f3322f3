import { z } from 'zod';

import { roundToDecimals } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import { createNumberSchema, createOptionalNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import { MAX_CELL_GRAMS_PER_HOUR } from '../../services/logbook/records/saltCellSettings';
import {
  CELL_MODELS,
  GRAMS_PER_HOUR_IN_POUND_PER_DAY,
} from '../../services/logbook/saltCell/cellModels';
import type { CellSetup } from '../../services/logbook/saltCell/cellOutput';

export type SaltCellFormValues = Record<
  'modelId' | 'ratedOutput' | 'outputUnit' | 'pumpHours' | 'outputPct' | 'dailyLoss',
  string
>;

export interface SaltCellInput {
  setup: CellSetup;
  dailyLoss: number | null;
}

export const OTHER_MODEL_ID = 'other';
export const OUTPUT_UNITS = ['gramsPerHour', 'poundsPerDay'] as const;

export const PUMP_HOURS_RULE: NumberRule = { min: 0, isMinExclusive: true, max: 24 };
export const OUTPUT_PCT_RULE: NumberRule = { min: 0, max: 100 };
export const DAILY_LOSS_RULE: NumberRule = { min: 0, max: 50 };

export function getDefaultOutputUnit({ units }: Formatter): (typeof OUTPUT_UNITS)[number] {
  return units.dose === 'us' ? 'poundsPerDay' : 'gramsPerHour';
}

/** In grams per hour. */
export function getOutputUnitSize(outputUnit: string): number {
  return outputUnit === 'poundsPerDay' ? GRAMS_PER_HOUR_IN_POUND_PER_DAY : 1;
}

export function getRatedOutputRule(outputUnit: string): NumberRule {
  const max = Math.floor(MAX_CELL_GRAMS_PER_HOUR / getOutputUnitSize(outputUnit));
  return { min: 0, isMinExclusive: true, max };
}

export function getInitialValues(
  cell: CellSetup | null,
  learnedLoss: number | undefined,
  format: Formatter,
): SaltCellFormValues {
  const formatInput = (value: number | undefined, decimals = 2): string =>
    value === undefined ? '' : format.formatNumberInput(roundToDecimals(value, decimals));
  const outputUnit = getDefaultOutputUnit(format);
  const isOtherModel = cell?.modelId === null;
  return {
    modelId: isOtherModel ? OTHER_MODEL_ID : (cell?.modelId ?? ''),
    ratedOutput: isOtherModel
      ? formatInput(cell.ratedGramsPerHour / getOutputUnitSize(outputUnit))
      : '',
    outputUnit,
    pumpHours: formatInput(cell?.pumpHours),
    outputPct: formatInput(cell?.outputPct),
    dailyLoss: formatInput(learnedLoss, 1),
  };
}

/** The rated output is typed only for a model that is not listed. */
export function createSaltCellSchema(
  { modelId, outputUnit }: SaltCellFormValues,
  format: Formatter,
): z.ZodType<SaltCellInput, SaltCellFormValues> {
  const model = CELL_MODELS.find(({ id }) => id === modelId);
  return z
    .object({
      modelId: z.string().min(1, format.t('saltCell.chooseModel')),
      ratedOutput: model
        ? z.string().transform(() => model.ratedGramsPerHour)
        : createNumberSchema(getRatedOutputRule(outputUnit), format).transform(
            (output) => output * getOutputUnitSize(outputUnit),
          ),
      outputUnit: z.string(),
      pumpHours: createNumberSchema(PUMP_HOURS_RULE, format),
      outputPct: createNumberSchema(OUTPUT_PCT_RULE, format),
      dailyLoss: createOptionalNumberSchema(DAILY_LOSS_RULE, format),
    })
    .transform(({ ratedOutput, pumpHours, outputPct, dailyLoss }) => ({
      setup: { modelId: model?.id ?? null, ratedGramsPerHour: ratedOutput, pumpHours, outputPct },
      dailyLoss,
    }));
}
