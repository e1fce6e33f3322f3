import { EMPTY_POOL_LOG } from '../logbook/poolLog';
import { createFileName } from '../platform/fileName';
import type { PdfDocument, ShareResult } from '../platform/files';
import type { Platform } from '../platform/platform';
import type { StorageContext } from '../storage/storageContext';
import { createReport } from './createReport';
import type { Report, ReportInput } from './report';

export type ReportRequest = Pick<ReportInput, 'pool' | 'kind' | 'span' | 'format'>;

export interface ReportService {
  /** Null when the span has no entry. Rejects with a TaskCancelledError once `signal` aborts. */
  loadReport: (request: ReportRequest, signal?: AbortSignal) => Promise<Report | null>;
  sharePdf: (report: Report, pdfDocument: Omit<PdfDocument, 'name'>) => Promise<ShareResult>;
  shareText: (text: string) => Promise<ShareResult>;
}

export function createReportService(
  { store }: StorageContext,
  { files, clock }: Platform,
): ReportService {
  return {
    async loadReport(request, signal) {
      await store.waitForHistory();
      const { logs, chemicals } = store.getState();
      const log = logs[request.pool.id] ?? EMPTY_POOL_LOG;
      const now = clock.getTime();
      return createReport({ ...request, log, customChemicals: chemicals, now }, signal);
    },

    sharePdf({ format, dateText, poolName }, pdfDocument) {
      // A long file name is truncated, so the date precedes the pool's name.
      const name = createFileName([format.t('report.fileName'), dateText, poolName], 'pdf');
      return files.sharePdf({ ...pdfDocument, name });
    },

    shareText: (text) => files.shareText(text),
  };
}
