import { IMPORT_LIMITS } from '../importError';

const LINE_BREAK_BYTES = [0x0a, 0x0d];
/** What a spreadsheet writes for a blank row, with the NULs of UTF-16. */
const BLANK_ROW_BYTES = new Set([...',;\t|" \r\n\0'].map((character) => character.charCodeAt(0)));

/** The index after the first non-blank row from `startIndex` on, or -1 if there is none. */
function findRowEnd(bytes: Uint8Array, lineBreak: number, startIndex: number): number {
  let index = startIndex;
  while (BLANK_ROW_BYTES.has(bytes[index] ?? -1)) index += 1;
  if (index >= bytes.length) return -1;
  const lineBreakIndex = bytes.indexOf(lineBreak, index);
  return lineBreakIndex < 0 ? bytes.length : lineBreakIndex + 1;
}

/** Blank rows do not count: Excel saves a million of them once whole columns are formatted. */
export function exceedsRowLimit(bytes: Uint8Array): boolean {
  return LINE_BREAK_BYTES.some((lineBreak) => {
    let index = findRowEnd(bytes, lineBreak, 0);
    for (let rowCount = 0; index >= 0 && rowCount <= IMPORT_LIMITS.rowCount; rowCount += 1) {
      index = findRowEnd(bytes, lineBreak, index);
    }
    return index >= 0;
  });
}
