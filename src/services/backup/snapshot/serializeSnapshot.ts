import { computeChecksum } from './checksum';
import { stringifyDocument } from './lineLayout';
import {
  assertCountsWithinLimit,
  assertSizeWithinLimit,
  countRecords,
  FORMAT_TAG,
  FORMAT_VERSION,
  type Snapshot,
} from './snapshotFormat';

/** Rejects with a 'tooLarge' SnapshotError rather than write what parseSnapshot would refuse. */
export async function serializeSnapshot(snapshot: Snapshot, signal?: AbortSignal): Promise<string> {
  const counts = countRecords(snapshot.records);
  assertCountsWithinLimit(counts);
  const header = {
    format: FORMAT_TAG,
    version: FORMAT_VERSION,
    createdAt: snapshot.createdAt,
    counts,
    checksum: await computeChecksum(snapshot, signal),
    settings: snapshot.settings,
  };
  const text = await stringifyDocument(header, snapshot.records, signal);
  assertSizeWithinLimit(text.length);
  return text;
}
