import { z } from 'zod';

import { MAX_POOL_COUNT } from '../../logbook/records/pool';
import {
  type Collection,
  COLLECTIONS,
  type RecordSet,
  type RecordTypes,
} from '../../logbook/records/recordSet';
import { settingsSchema } from '../../logbook/records/settings';
import { mapInSlices, TaskCancelledError } from '../../scheduling/timeSlicing';
import { parseRecords } from '../../storage/changes';
import { computeChecksum } from './checksum';
import { parseDocument } from './lineLayout';
import {
  assertCountsWithinLimit,
  assertSizeWithinLimit,
  FORMAT_TAG,
  FORMAT_VERSION,
  headerSchema,
  type RawRecords,
  type RecordCounts,
  type Snapshot,
  SnapshotError,
} from './snapshotFormat';

const taggedSchema = z.looseObject({ format: z.literal(FORMAT_TAG) });
const versionSchema = z.number().int().positive();

/** Checks the format tag and the version, before anything that a later version may change. */
async function parseRoot(text: string, signal?: AbortSignal): Promise<Record<string, unknown>> {
  // Without the tag, a syntax error means another kind of file rather than a damaged backup.
  const json = text.includes(`"${FORMAT_TAG}"`) ? await parseDocument(text, signal) : null;
  const root = taggedSchema.safeParse(json).data;
  if (!root) throw new SnapshotError('unknownFormat', `format is not "${FORMAT_TAG}"`);
  const version = versionSchema.parse(root.version);
  if (version > FORMAT_VERSION) {
    throw new SnapshotError('newerVersion', `version ${version} exceeds ${FORMAT_VERSION}`);
  }
  return root;
}

function getRawRecords(root: Record<string, unknown>, counts: RecordCounts): RawRecords {
  for (const collection of COLLECTIONS) {
    const records = root[collection];
    if (!Array.isArray(records) || records.length !== counts[collection]) {
      throw new RangeError(`Expected ${counts[collection]} records in ${collection}`);
    }
  }
  assertCountsWithinLimit(counts);
  return root as RawRecords;
}

async function parseRecordSet(rawRecords: RawRecords, signal?: AbortSignal): Promise<RecordSet> {
  if (rawRecords.pools.length > MAX_POOL_COUNT) {
    throw new RangeError(`${rawRecords.pools.length} pools exceed MAX_POOL_COUNT`);
  }
  const poolIds = new Set<string>();

  async function parseCollection<Key extends Collection>(
    collection: Key,
    ids = new Set<string>(),
  ): Promise<readonly RecordTypes[Key][]> {
    function checkIds(record: RecordTypes[Key]): void {
      if (ids.has(record.id)) throw new RangeError(`Duplicate id ${record.id} in ${collection}`);
      if ('poolId' in record && !poolIds.has(record.poolId)) {
        throw new RangeError(`Unknown poolId ${record.poolId} in ${collection}`);
      }
      ids.add(record.id);
    }
    const records = await parseRecords(collection, rawRecords[collection], signal);
    await mapInSlices(records, checkIds, { signal });
    return records;
  }

  return {
    pools: await parseCollection('pools', poolIds),
    chemicals: await parseCollection('chemicals'),
    maintenanceItems: await parseCollection('maintenanceItems'),
    tests: await parseCollection('tests'),
    additions: await parseCollection('additions'),
    maintenanceEvents: await parseCollection('maintenanceEvents'),
  };
}

/** Rejects with a SnapshotError, or with a TaskCancelledError once `signal` is aborted. */
export async function parseSnapshot(text: string, signal?: AbortSignal): Promise<Snapshot> {
  assertSizeWithinLimit(text.length);
  try {
    const root = await parseRoot(text, signal);
    const { createdAt, counts } = headerSchema.parse(root);
    const records = getRawRecords(root, counts);
    const checksum = await computeChecksum({ createdAt, settings: root.settings, records }, signal);
    if (checksum !== root.checksum) throw new RangeError(`Expected checksum ${checksum}`);
    return {
      createdAt,
      settings: settingsSchema.parse(root.settings),
      records: await parseRecordSet(records, signal),
    };
  } catch (error) {
    if (error instanceof SnapshotError || error instanceof TaskCancelledError) throw error;
    throw new SnapshotError('damaged', String(error));
  }
}
