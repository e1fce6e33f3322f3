import { z } from 'zod';

import { type CustomChemical, customChemicalSchema } from './customChemical';
import { type CustomMaintenanceItem, customMaintenanceItemSchema } from './customMaintenanceItem';
import {
  type Addition,
  additionSchema,
  type MaintenanceEvent,
  maintenanceEventSchema,
  type WaterTest,
  waterTestSchema,
} from './entries';
import { type Pool, poolSchema } from './pool';

export interface RecordTypes {
  pools: Pool;
  chemicals: CustomChemical;
  maintenanceItems: CustomMaintenanceItem;
  tests: WaterTest;
  additions: Addition;
  maintenanceEvents: MaintenanceEvent;
}

/** The collections whose records are dated and belong to one pool. */
export const ENTRY_COLLECTIONS = ['tests', 'additions', 'maintenanceEvents'] as const;
export const COLLECTIONS = [
  'pools',
  'chemicals',
  'maintenanceItems',
  ...ENTRY_COLLECTIONS,
] as const;

export type EntryCollection = (typeof ENTRY_COLLECTIONS)[number];
export type Collection = (typeof COLLECTIONS)[number];

export type RecordSet = { [Key in Collection]: readonly RecordTypes[Key][] };
export type RecordIds = Partial<Record<Collection, readonly string[]>>;

export const RECORD_SCHEMAS: { [Key in Collection]: z.ZodType<RecordTypes[Key]> } = {
  pools: poolSchema,
  chemicals: customChemicalSchema,
  maintenanceItems: customMaintenanceItemSchema,
  // Compiled schemas are about seven times faster on Hermes. Lazy, so that a launch does not compile them.
  tests: z.lazy(() => z.compile(waterTestSchema)),
  additions: z.lazy(() => z.compile(additionSchema)),
  maintenanceEvents: maintenanceEventSchema,
};

export function getRecordIds(records: Partial<RecordSet>): RecordIds {
  const ids: RecordIds = {};
  for (const collection of COLLECTIONS) {
    ids[collection] = records[collection]?.map((record) => record.id);
  }
  return ids;
}
