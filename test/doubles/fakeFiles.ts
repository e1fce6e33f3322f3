import type { Files } from '../../src/services/platform/files';

export function createFakeFiles(): Files {
  return {} as Files;
}
