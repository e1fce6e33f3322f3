import './textDecoderPolyfill';

import { ensureString } from 'ensure-string';

import { parseSnapshot } from '../../backup/snapshot/parseSnapshot';
import { SnapshotError } from '../../backup/snapshot/snapshotFormat';
import type { RecordSet } from '../../logbook/records/recordSet';
import type { PickedFile } from '../../platform/files';
import { type TaskOptions, yieldToEventLoop } from '../../scheduling/timeSlicing';
import { IMPORT_LIMITS, ImportError, type ImportRefusal, TOO_LARGE } from '../importError';
import { parseTable } from '../reader/table/parseTable';
import type { Table } from '../reader/table/row';
import { exceedsRowLimit } from './rowLimit';

export type ImportSource =
  { kind: 'table'; table: Table } | { kind: 'snapshot'; records: RecordSet };

const SIGNATURE_LENGTH = 64;
/** A zip archive (xlsx, ods, numbers) or a compound file (xls). */
const WORKBOOK_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
const JSON_SIGNATURE = /^(\xef\xbb\xbf)?[\s[]*\{/;

/** Detects the format from the content, because the file name and MIME type are unreliable. */
export async function readImportFile(
  file: PickedFile,
  options: TaskOptions,
): Promise<ImportSource> {
  if (file.sizeBytes > IMPORT_LIMITS.sizeBytes) throw new ImportError(TOO_LARGE);
  const bytes = await file.readBytes();
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (WORKBOOK_SIGNATURE.test(signature)) throw new ImportError({ kind: 'workbook' });
  if (JSON_SIGNATURE.test(signature)) {
    const { records } = await parseSnapshot(await file.readText(), options.signal);
    return { kind: 'snapshot', records };
  }
  if (exceedsRowLimit(bytes)) throw new ImportError(TOO_LARGE);
  // Decoding is one blocking call, so the busy state is painted first.
  await yieldToEventLoop(options.signal);
  return { kind: 'table', table: await parseTable(ensureString(bytes), options) };
}

/** The refusal to show for an error from readImportFile or previewImport. */
export function getImportRefusal(error: unknown): ImportRefusal {
  if (error instanceof ImportError) return error.refusal;
  if (!(error instanceof SnapshotError)) return { kind: 'unreadable' };
  return error.reason === 'tooLarge' ? TOO_LARGE : { kind: error.reason };
}
