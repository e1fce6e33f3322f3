import { serializeSnapshot } from '../src/services/backup/snapshot/serializeSnapshot';
import { HOUR_MS } from '../src/services/logbook/time';
import type { UserData } from '../src/services/storage/actions';
import { buildTest, buildUserData, NOW } from './builders';

/** The default pool with `testCount` hourly tests, oldest first. */
export function buildLogbook(testCount: number): UserData {
  const tests = Array.from({ length: testCount }, (_, index) =>
    buildTest({ ph: 7.5 }, { at: NOW - (testCount - index) * HOUR_MS }),
  );
  return buildUserData({ tests });
}

export function buildBackupText(data: UserData, createdAt = NOW): Promise<string> {
  return serializeSnapshot({ ...data, createdAt });
}
