import { seedDatabase } from '../dev/seedDatabase';
import { createServices } from '../src/services/createServices';
import type { DeviceLocale } from '../src/services/platform/deviceLocale';
import type { UserData } from '../src/services/storage/actions';
import { NOW, US_LOCALE } from './builders';
import { createFakeBackup } from './doubles/fakeBackup';
import { createFakeFiles } from './doubles/fakeFiles';
import { createFakeNotifier } from './doubles/fakeNotifier';
import { createSqliteDatabase } from './doubles/sqliteDatabase';

/** Real SQLite, and doubles for everything else. Set `clock.time` to move the time. */
export async function createTestPlatform(data?: UserData, locale: DeviceLocale = US_LOCALE) {
  const database = createSqliteDatabase();
  if (data) await seedDatabase(await database.openAdapter(), () => data);
  const clock = { time: NOW, getTime: () => clock.time };
  return {
    database,
    backup: createFakeBackup(),
    files: createFakeFiles(),
    notifier: createFakeNotifier(),
    clock,
    locale,
    DateTimePicker: () => null,
  };
}

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;

/** Reads through a new connection, as the next launch would. */
export async function readStoredData(platform: TestPlatform): Promise<UserData> {
  const { actions } = await createServices(platform);
  return actions.readUserData();
}
