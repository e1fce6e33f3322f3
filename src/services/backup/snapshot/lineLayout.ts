// One JSON object, laid out so that it can be written and parsed in time slices:
//
//   {"format":"limpid-backup","version":1,"counts":{...},...
//   ,"pools":[
//   {...},
//   {...}
//   ]
//   ...
//   }
import { type Collection, COLLECTIONS, type RecordSet } from '../../logbook/records/recordSet';
import { mapInSlices } from '../../scheduling/timeSlicing';
import { headerSchema, MAX_SNAPSHOT_RECORD_COUNT, sumCounts } from './snapshotFormat';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
const RECORD_SEPARATOR = ',\n';
const RECORDS_PER_CHUNK = 32;

/** ASCII survives a change of text encoding, and its length equals its size in bytes. */
function escapeNonAscii(json: string): string {
  return json.replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function getOpeningLine(collection: Collection): string {
  return `,"${collection}":[`;
}

/** Passes the lines of `records` to `write` in chunks, which join much faster than single lines. */
async function writeLines(
  records: readonly unknown[],
  write: (chunk: string) => void,
  signal?: AbortSignal,
): Promise<void> {
  function stringifyChunk(chunkIndex: number): string {
    const endIndex = (chunkIndex + 1) * RECORDS_PER_CHUNK;
    const lines = records
      .slice(endIndex - RECORDS_PER_CHUNK, endIndex)
      .map((record) => JSON.stringify(record));
    return (
      escapeNonAscii(lines.join(RECORD_SEPARATOR)) +
      (endIndex < records.length ? RECORD_SEPARATOR : '\n')
    );
  }

  const slots = new Array<undefined>(Math.ceil(records.length / RECORDS_PER_CHUNK));
  await mapInSlices(slots, (_, index) => write(stringifyChunk(index)), { signal });
}

export async function stringifyDocument(
  header: object,
  records: RecordSet,
  signal?: AbortSignal,
): Promise<string> {
  const parts = [escapeNonAscii(JSON.stringify(header)).slice(0, -1), '\n'];
  for (const collection of COLLECTIONS) {
    parts.push(getOpeningLine(collection), '\n');
    await writeLines(records[collection], (chunk) => parts.push(chunk), signal);
    parts.push(']\n');
  }
  return [...parts, '}\n'].join('');
}

/** The size of the lines that stringifyDocument writes for `records`. */
export async function measureRecordBytes(
  records: RecordSet,
  signal?: AbortSignal,
): Promise<number> {
  let sizeBytes = 0;
  for (const collection of COLLECTIONS) {
    await writeLines(records[collection], (chunk) => (sizeBytes += chunk.length), signal);
  }
  return sizeBytes;
}

/** Throws a SyntaxError if `text` is not laid out as stringifyDocument writes it. */
async function parseLines(text: string, signal?: AbortSignal): Promise<unknown> {
  let offset = 0;

  function readLine(): string {
    const lineBreakIndex = text.indexOf('\n', offset);
    const endIndex = lineBreakIndex === -1 ? text.length : lineBreakIndex;
    const line = text.slice(offset, endIndex).trim();
    offset = endIndex + 1;
    return line.endsWith(',') ? line.slice(0, -1) : line;
  }

  function expectLine(expected: string): void {
    if (readLine() !== expected) throw new SyntaxError(`Expected ${expected} before ${offset}`);
  }

  const root: Record<string, unknown> = JSON.parse(`${readLine()}}`);
  const counts = headerSchema.safeParse(root).data?.counts;
  if (!counts || sumCounts(counts) > MAX_SNAPSHOT_RECORD_COUNT) {
    throw new SyntaxError('Expected counts within MAX_SNAPSHOT_RECORD_COUNT on the first line');
  }
  for (const collection of COLLECTIONS) {
    expectLine(getOpeningLine(collection));
    const slots = new Array<undefined>(counts[collection]);
    root[collection] = await mapInSlices(slots, (): unknown => JSON.parse(readLine()), { signal });
    expectLine(']');
  }
  if (text.slice(offset).trim() !== '}') throw new SyntaxError(`Expected } at offset ${offset}`);
  return root;
}

/** Throws a SyntaxError if `text` is not JSON. A reformatted file is parsed in one blocking call. */
export async function parseDocument(text: string, signal?: AbortSignal): Promise<unknown> {
  try {
    return await parseLines(text, signal);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  }
}
