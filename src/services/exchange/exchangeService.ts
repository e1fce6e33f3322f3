import type { Platform } from '../platform/platform';
import type { StorageContext } from '../storage/storageContext';

export type ExchangeService = object;

export function createExchangeService(
  storage: StorageContext,
  platform: Platform,
): ExchangeService {
  return { storage, platform };
}
