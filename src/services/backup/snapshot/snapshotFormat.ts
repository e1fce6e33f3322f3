import { z } from 'zod';

import { epochMsSchema } from '../../logbook/records/fields';
import { type Collection, COLLECTIONS } from '../../logbook/records/recordSet';
import type { UserData } from '../../storage/actions';

export const FORMAT_TAG = 'limpid-backup';
/** Raise it whenever a record gains a field or a value, which an older app would drop or reject. */
export const FORMAT_VERSION = 1;

/** The writer and the parser apply the same limits, so every written file can be restored. */
export const MAX_SNAPSHOT_BYTES = 100_000_000;
export const MAX_SNAPSHOT_RECORD_COUNT = 400_000;

export const headerSchema = z.object({
  createdAt: epochMsSchema,
  counts: z.record(z.enum(COLLECTIONS), z.number().int().nonnegative()),
});

/** Records that may not be validated yet. */
export type RawRecords = Record<Collection, readonly unknown[]>;
export type RecordCounts = Record<Collection, number>;

/** The content of a backup or a JSON export. */
export interface Snapshot extends UserData {
  createdAt: number;
}

export type SnapshotRefusal = 'unknownFormat' | 'newerVersion' | 'damaged' | 'tooLarge';

export class SnapshotError extends Error {
  readonly reason: SnapshotRefusal;

  constructor(reason: SnapshotRefusal, message: string) {
    super(message);
    this.name = 'SnapshotError';
    this.reason = reason;
  }
}

export function countRecords(records: RawRecords): RecordCounts {
  const entries = COLLECTIONS.map((collection) => [collection, records[collection].length]);
  return Object.fromEntries(entries) as RecordCounts;
}

export function sumCounts(counts: RecordCounts): number {
  return COLLECTIONS.reduce((total, collection) => total + counts[collection], 0);
}

export function assertCountsWithinLimit(counts: RecordCounts): void {
  const total = sumCounts(counts);
  if (total > MAX_SNAPSHOT_RECORD_COUNT) {
    throw new SnapshotError('tooLarge', `${total} records exceed MAX_SNAPSHOT_RECORD_COUNT`);
  }
}

export function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_SNAPSHOT_BYTES) {
    throw new SnapshotError('tooLarge', `sizeBytes ${sizeBytes} exceeds MAX_SNAPSHOT_BYTES`);
  }
}
