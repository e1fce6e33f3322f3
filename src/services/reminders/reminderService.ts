import type { Platform } from '../platform/platform';
import type { StorageContext } from '../storage/storageContext';

export type ReminderService = object;

export function createReminderService(
  storage: StorageContext,
  platform: Platform,
): ReminderService {
  return { storage, platform };
}
