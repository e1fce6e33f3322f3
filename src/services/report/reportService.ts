import type { Platform } from '../platform/platform';
import type { StorageContext } from '../storage/storageContext';

export type ReportService = object;

export function createReportService(storage: StorageContext, platform: Platform): ReportService {
  return { storage, platform };
}
