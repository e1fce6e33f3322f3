// WatermelonDB erases a database that it cannot migrate, so the schema version is also kept outside
// it. A marker is an empty file whose name holds the data, so no crash can leave one half written.
import type { LocalFiles } from '../../platform/backup';
import { migrations } from '../../storage/migrations';
import { SCHEMA_VERSION } from '../../storage/schema';
import { StartupError } from './startupError';

const NAME_PATTERN = /^database-(\d+)-schema-(\d+)$/;

interface DatabaseMarker {
  generation: number;
  schemaVersion: number;
}

/** The highest schema version of the highest generation, or undefined before the first launch. */
export async function readMarker(localFiles: LocalFiles): Promise<DatabaseMarker | undefined> {
  const markers = (await localFiles.list()).flatMap((name) => {
    const match = NAME_PATTERN.exec(name);
    return match ? { generation: Number(match[1]), schemaVersion: Number(match[2]) } : [];
  });
  return markers.sort(
    (left, right) => right.generation - left.generation || right.schemaVersion - left.schemaVersion,
  )[0];
}

export function writeMarker(localFiles: LocalFiles, generation: number): Promise<void> {
  return localFiles.write({ name: `database-${generation}-schema-${SCHEMA_VERSION}`, content: '' });
}

export function assertMigratable({ schemaVersion }: DatabaseMarker): void {
  const message = `Cannot migrate schemaVersion ${schemaVersion} to ${SCHEMA_VERSION}`;
  if (schemaVersion > SCHEMA_VERSION) throw new StartupError('newerVersion', message);
  const hasMigrations =
    migrations.minVersion <= schemaVersion && migrations.maxVersion === SCHEMA_VERSION;
  if (schemaVersion < SCHEMA_VERSION && !hasMigrations) {
    throw new StartupError('unreadable', message);
  }
}
