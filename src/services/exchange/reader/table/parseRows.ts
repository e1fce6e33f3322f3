import Papa from 'papaparse';

import { type TaskOptions, yieldToEventLoop } from '../../../scheduling/timeSlicing';
import { ImportError, type ImportRefusal } from '../../importError';
import type { Row } from './row';

/** In characters. It exceeds the longest valid row, so a chunk without a row means an open quote. */
const CHUNK_LENGTH = 65_536;
const LEADING_ROW_COUNT = 60;

/** Whitespace, and the NUL padding of fixed-width exports. */
function trimCell(cell: string): string {
  if (cell === '') return cell;
  return (cell.includes('\0') ? cell.replaceAll('\0', '') : cell).trim();
}

function createRows(records: string[][], firstNumber: number): Row[] {
  return records
    .map((cells, index) => ({ number: firstNumber + index, cells: cells.map(trimCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

/** Splitting on LF and trimming cells also reads CRLF, and files that mix the two. */
function detectNewline(text: string): '\r' | '\n' {
  const { meta } = Papa.parse(text.slice(0, CHUNK_LENGTH), { delimiter: ',', preview: 1 });
  return meta.linebreak === '\r' ? '\r' : '\n';
}

/** The first non-blank rows, among which the header must be. */
export function parseLeadingRows(text: string, delimiter: string): Row[] {
  const config = { delimiter, newline: detectNewline(text), preview: LEADING_ROW_COUNT };
  return createRows(Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), config).data, 1);
}

/** An unclosed quote merges all later rows into one cell, so the file is refused. */
function findQuoteRefusal(
  { data, errors }: Papa.ParseResult<string[]>,
  firstNumber: number,
): ImportRefusal | undefined {
  // An error past the last row is in the partial row that the next chunk parses again.
  const index = data.length === 0 ? 0 : errors.find(({ row = 0 }) => row < data.length)?.row;
  return index === undefined
    ? undefined
    : { kind: 'unclosedQuote', rowNumber: firstNumber + index };
}

/** Every non-blank row. Rejects with an ImportError or a TaskCancelledError. */
export function parseRows(
  text: string,
  delimiter: string,
  { signal, onProgress }: TaskOptions,
): Promise<Row[]> {
  const rows: Row[] = [];
  let nextNumber = 1;

  async function addChunk(chunk: Papa.ParseResult<string[]>): Promise<void> {
    const refusal = findQuoteRefusal(chunk, nextNumber);
    if (refusal) throw new ImportError(refusal);
    for (const row of createRows(chunk.data, nextNumber)) rows.push(row);
    nextNumber += chunk.data.length;
    onProgress?.(chunk.meta.cursor / text.length);
    await yieldToEventLoop(signal);
  }

  return new Promise((resolve, reject) => {
    // The typings allow `chunk` only for files, but Papa Parse supports it for strings too.
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter,
      newline: detectNewline(text),
      chunkSize: CHUNK_LENGTH,
      chunk(chunk, parser) {
        parser.pause();
        addChunk(chunk).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}
