import type { Files } from '../../src/services/platform/files';

export function createBrowserFiles(): Files {
  return {} as Files;
}
