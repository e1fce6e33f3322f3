import fc from 'fast-check';

import { compareEntries } from '../../src/services/logbook/poolLog';
import { MAX_POOL_COUNT } from '../../src/services/logbook/records/pool';
import {
  COLLECTIONS,
  RECORD_SCHEMAS,
  type RecordSet,
} from '../../src/services/logbook/records/recordSet';
import { settingsSchema } from '../../src/services/logbook/records/settings';
import type { UserData } from '../../src/services/storage/actions';
import { compareIds, comparePools } from '../../src/services/storage/state';
import { type ArbitraryOptions, createArbitrary } from './fromSchema';

const MAX_RECORD_COUNT = 12;

/** Assigns the entries to the pools round-robin, and sorts every collection as the store does. */
function linkRecords(records: RecordSet): RecordSet {
  const pools = [...records.pools].sort(comparePools);
  const assignPools = (entries) =>
    pools.flatMap((pool, poolIndex) =>
      entries
        .filter((_, index) => index % pools.length === poolIndex)
        .map((entry) => ({ ...entry, poolId: pool.id }))
        .sort(compareEntries),
    );
  return {
    pools,
    chemicals: [...records.chemicals].sort(compareIds),
    maintenanceItems: [...records.maintenanceItems].sort(compareIds),
    tests: assignPools(records.tests),
    additions: assignPools(records.additions),
    maintenanceEvents: assignPools(records.maintenanceEvents),
  };
}

/** Any logbook that the store accepts, with at least one pool. */
export function createUserDataArbitrary(options: ArbitraryOptions = {}): fc.Arbitrary<UserData> {
  const collections = COLLECTIONS.map((collection) => {
    const isPools = collection === 'pools';
    const minLength = isPools ? 1 : 0;
    const records = fc.uniqueArray(createArbitrary(RECORD_SCHEMAS[collection], options), {
      selector: (record) => record.id,
      minLength: options.isComplete ? MAX_POOL_COUNT : minLength,
      maxLength: isPools ? MAX_POOL_COUNT : MAX_RECORD_COUNT,
    });
    return [collection, records];
  });
  return fc.record({
    records: fc.record(Object.fromEntries(collections)).map(linkRecords),
    settings: createArbitrary(settingsSchema, options),
  });
}
