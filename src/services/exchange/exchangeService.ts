import { serializeSnapshot } from '../backup/snapshot/serializeSnapshot';
import { getRecordIds, type RecordSet } from '../logbook/records/recordSet';
import { createTimestamp } from '../logbook/time';
import { createFileName } from '../platform/fileName';
import type { ShareResult } from '../platform/files';
import type { Platform } from '../platform/platform';
import { type TaskOptions, yieldToEventLoop } from '../scheduling/timeSlicing';
import { collectRecords } from '../storage/state';
import type { StorageContext } from '../storage/storageContext';
import type { CsvStyle } from './export/csvColumns';
import { selectPoolData } from './export/selectPoolData';
import { writeCsv } from './export/writeCsv';
import {
  type ImportChoices,
  type ImportContext,
  type ImportPreview,
  previewImport,
} from './import/previewImport';
import { getImportRefusal, type ImportSource, readImportFile } from './import/readImportFile';
import { selectUndoableRecords } from './import/selectUndoableRecords';
import { createPhaseOptions } from './taskPhase';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

export interface ExportRequest extends CsvStyle {
  fileType: keyof typeof MIME_TYPES;
  /** Null exports every pool. */
  poolId: string | null;
}

type ImportRequest = Pick<ImportContext, 'currentPoolId' | 'format'>;

/** A picked file, the user's choices so far, and what importing it with them would add. */
export interface ImportDraft {
  fileName: string;
  source: ImportSource;
  choices: ImportChoices;
  preview: ImportPreview;
}

/** Each function that takes TaskOptions rejects with a TaskCancelledError once it is aborted. */
export interface ExchangeService {
  /** Writes the file and opens the share sheet. */
  exportLog: (request: ExportRequest, options: TaskOptions) => Promise<ShareResult>;
  /** Opens the file picker. Resolves to null when the user cancels it. */
  pickImport: (request: ImportRequest, options: TaskOptions) => Promise<ImportDraft | null>;
  previewDraft: (
    draft: Omit<ImportDraft, 'preview'>,
    request: ImportRequest,
    options: TaskOptions,
  ) => Promise<ImportDraft>;
  getImportRefusal: typeof getImportRefusal;
  /** Removes a preview's `records` in one transaction, except those that a later entry uses. */
  undoImport: (records: RecordSet) => Promise<void>;
}

export function createExchangeService(
  { store, actions }: StorageContext,
  { files, clock }: Platform,
): ExchangeService {
  async function writeJson(poolId: string | null, signal?: AbortSignal): Promise<string> {
    const allData = await actions.readUserData();
    const data = poolId === null ? allData : selectPoolData(allData, poolId);
    return serializeSnapshot({ ...data, createdAt: clock.getTime() }, signal);
  }

  async function exportLog(request: ExportRequest, options: TaskOptions): Promise<ShareResult> {
    const { fileType, poolId, format } = request;
    await store.waitForHistory();
    const state = store.getState();
    const pools = state.pools.filter(({ id }) => poolId === null || id === poolId);
    const content = await (fileType === 'csv'
      ? writeCsv(pools, state, request, options)
      : writeJson(poolId, options.signal));
    await yieldToEventLoop(options.signal);

    const poolNames = poolId === null ? [] : pools.map(({ name }) => name);
    const date = format.formatDate(createTimestamp(clock.getTime()), 'ymd');
    const name = createFileName(['Limpid', ...poolNames, date], fileType);
    return files.shareFile({ name, mimeType: MIME_TYPES[fileType], content });
  }

  const previewDraft: ExchangeService['previewDraft'] = async (draft, request, options) => {
    const { records: storedRecords } = await actions.readUserData();
    const context = { ...request, storedRecords, now: clock.getTime() };
    return {
      ...draft,
      preview: await previewImport(draft.source, draft.choices, context, options),
    };
  };

  const pickImport: ExchangeService['pickImport'] = async (request, options) => {
    const file = await files.pickFile();
    if (!file) return null;
    const source = await readImportFile(file, createPhaseOptions(options, 0, 0.3));
    const draft = { fileName: file.name, source, choices: {} };
    return previewDraft(draft, request, createPhaseOptions(options, 0.3, 1));
  };

  return {
    exportLog,
    pickImport,
    previewDraft,
    getImportRefusal,
    undoImport: (records) =>
      store.commitChanges((state) => ({
        remove: getRecordIds(selectUndoableRecords(records, collectRecords(state))),
      })),
  };
}
