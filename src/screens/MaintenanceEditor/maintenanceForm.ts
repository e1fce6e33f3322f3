import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Formatter } from '../../services/i18n/formatter';
import type { ItemReference } from '../../services/i18n/maintenanceText';
import { createNumberSchema } from '../../services/i18n/numberSchema';
import type { NumberRule } from '../../services/i18n/parseNumber';
import {
  type EntryDetails,
  entryDetailsSchema,
  getEntryDetails,
} from '../../services/logbook/entryDetails';
import { REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';
import type { MaintenanceEvent } from '../../services/logbook/records/entries';
import type { StackParams } from '../navigation/routes';

export const REPLACED_PCT_RULE: NumberRule = { min: 0, isMinExclusive: true, max: 100 };

export interface MaintenanceFormValues {
  itemIds: string[];
  replacedPct: string;
  details: EntryDetails;
}

export interface MaintenanceFormOutput extends Omit<MaintenanceFormValues, 'replacedPct'> {
  replacedPct: number | undefined;
}

export type MaintenanceForm = UseFormReturn<MaintenanceFormValues, unknown, MaintenanceFormOutput>;

function formatReplacedPctInput(replacedPct: number | undefined, format: Formatter): string {
  return replacedPct === undefined ? '' : format.formatNumberInput(replacedPct);
}

export function getInitialValues(
  { poolId, prefill }: StackParams['MaintenanceEditor'],
  poolItems: readonly ItemReference[],
  event: MaintenanceEvent | undefined,
  format: Formatter,
): MaintenanceFormValues {
  const prefilledItems = poolItems.filter(({ itemId }) => prefill?.itemIds.includes(itemId));
  return {
    itemIds: (event?.items ?? prefilledItems).map(({ itemId }) => itemId),
    replacedPct: formatReplacedPctInput((event ?? prefill)?.replacedPct, format),
    details: getEntryDetails(poolId, event),
  };
}

/**
 * The items in `initialIds` come first, so that they are seen without scrolling. An event's own
 * items keep their stored names, and are listed even if the pool no longer offers them.
 */
export function listChecklistItems(
  poolItems: readonly ItemReference[],
  initialIds: readonly string[],
  event: MaintenanceEvent | undefined,
): ItemReference[] {
  return [
    ...(event?.items ?? poolItems.filter(({ itemId }) => initialIds.includes(itemId))),
    ...poolItems.filter(({ itemId }) => !initialIds.includes(itemId)),
  ];
}

function createReplacedPctSchema(
  { itemIds, replacedPct }: MaintenanceFormValues,
  event: MaintenanceEvent | undefined,
  format: Formatter,
): z.ZodType<number | undefined, string> {
  if (!itemIds.includes(REPLACE_WATER_ID)) return z.string().transform(() => undefined);
  const isUnedited =
    event?.items.some(({ itemId }) => itemId === REPLACE_WATER_ID) &&
    replacedPct === formatReplacedPctInput(event.replacedPct, format);
  return isUnedited
    ? z.string().transform(() => event?.replacedPct)
    : createNumberSchema(REPLACED_PCT_RULE, format);
}

/** `replacedPct` is validated only while `values.itemIds` includes REPLACE_WATER_ID. */
export function createMaintenanceFormSchema(
  values: MaintenanceFormValues,
  event: MaintenanceEvent | undefined,
  format: Formatter,
): z.ZodType<MaintenanceFormOutput, MaintenanceFormValues> {
  return z.object({
    itemIds: z.array(z.string()).min(1, format.t('maintenance.empty')),
    replacedPct: createReplacedPctSchema(values, event, format),
    details: entryDetailsSchema,
  });
}
