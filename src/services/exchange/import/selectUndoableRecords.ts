import type { RecordSet } from '../../logbook/records/recordSet';
import { omitById } from './omitById';

/** `imported` without the pools, chemicals and maintenance items that other entries now use. */
export function selectUndoableRecords(imported: RecordSet, stored: RecordSet): RecordSet {
  const tests = omitById(stored.tests, imported.tests);
  const additions = omitById(stored.additions, imported.additions);
  const events = omitById(stored.maintenanceEvents, imported.maintenanceEvents);

  const usedPoolIds = new Set([...tests, ...additions, ...events].map(({ poolId }) => poolId));
  const usedChemicalIds = new Set(additions.map(({ chemicalId }) => chemicalId));
  const usedItemIds = new Set(events.flatMap(({ items }) => items.map(({ itemId }) => itemId)));
  return {
    ...imported,
    pools: imported.pools.filter(({ id }) => !usedPoolIds.has(id)),
    chemicals: imported.chemicals.filter(({ id }) => !usedChemicalIds.has(id)),
    maintenanceItems: imported.maintenanceItems.filter(({ id }) => !usedItemIds.has(id)),
  };
}
