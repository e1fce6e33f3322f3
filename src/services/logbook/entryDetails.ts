import { z } from 'zod';

import { createEntry, type Entry } from './records/entries';
import { epochMsSchema, idSchema, noteSchema } from './records/fields';

export const timestampSchema = z.object({ at: epochMsSchema, utcOffsetMinutes: z.number().int() });

/** The form values that tests, additions and maintenance events share. */
export const entryDetailsSchema = z.object({
  poolId: idSchema,
  /** Null until the user picks a time: the entry is then dated when it is saved. */
  timestamp: timestampSchema.nullable(),
  note: noteSchema,
});

export type EntryDetails = z.infer<typeof entryDetailsSchema>;

export function getEntryDetails(poolId: string, entry: Entry | undefined): EntryDetails {
  if (!entry) return { poolId, timestamp: null, note: '' };
  const { at, utcOffsetMinutes, note } = entry;
  return { poolId, timestamp: { at, utcOffsetMinutes }, note };
}

/** The common fields of the record to save. It keeps the id of `original`, if there is one. */
export function applyEntryDetails(
  { poolId, timestamp, note }: EntryDetails,
  original: Entry | undefined,
  now: number,
): Entry {
  const entry = { ...createEntry(poolId, now), ...timestamp, note: note.trim() };
  return original ? { ...entry, id: original.id } : entry;
}
