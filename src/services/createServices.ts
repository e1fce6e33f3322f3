import { type BackupService, createBackupService } from './backup/backupService';
import { openCheckedStore } from './backup/startup/openCheckedStore';
import { createExchangeService, type ExchangeService } from './exchange/exchangeService';
import type { Platform } from './platform/platform';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { createReportService, type ReportService } from './report/reportService';
import { createActions } from './storage/actions';
import type { StorageContext } from './storage/storageContext';

export interface Services
  extends StorageContext, Pick<Platform, 'clock' | 'locale' | 'DateTimePicker'> {
  backup: BackupService;
  exchange: ExchangeService;
  reminders: ReminderService;
  report: ReportService;
}

/** Opens the database and builds the same services over any platform. */
export async function createServices(platform: Platform): Promise<Services> {
  const { clock, locale, DateTimePicker } = platform;
  const store = await openCheckedStore(platform);
  const storage = { store, actions: createActions(store) };
  return {
    ...storage,
    clock,
    locale,
    DateTimePicker,
    backup: createBackupService(storage, platform),
    exchange: createExchangeService(storage, platform),
    reminders: createReminderService(storage, platform),
    report: createReportService(storage, platform),
  };
}
