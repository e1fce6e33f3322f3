import type { UserData } from '../../src/services/storage/actions';

export function createDemoData(_now: number): UserData | undefined {
  return undefined;
}
