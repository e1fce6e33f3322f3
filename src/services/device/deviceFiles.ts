import type { Files } from '../platform/files';

export function createDeviceFiles(): Files {
  return {} as Files;
}
