import type { BackupFile, UnavailableReason } from '../../src/services/platform/backup';
import { createRandomToken } from '../../src/services/platform/backupFileName';

/** Set `writeError` to make writes fail. */
function createMemoryFiles() {
  const memoryFiles = {
    contents: new Map<string, string>(),
    writeError: null as Error | null,
    list: async () => [...memoryFiles.contents.keys()],
    async read(name: string) {
      const content = memoryFiles.contents.get(name);
      if (content === undefined) throw new Error(`No file named ${name}`);
      return content;
    },
    async write({ name, content }: BackupFile) {
      if (memoryFiles.writeError) throw memoryFiles.writeError;
      if (memoryFiles.contents.get(name)) throw new Error(`${name} already exists`);
      memoryFiles.contents.set(name, content);
      return name;
    },
    async remove(name: string) {
      memoryFiles.contents.delete(name);
    },
  };
  return memoryFiles;
}

/** An in-memory iCloud and private directory. Share `store` between platforms to reinstall. */
export function createFakeBackup() {
  const installId = createRandomToken();
  const store = Object.assign(createMemoryFiles(), {
    availability: true as true | UnavailableReason,
    isAvailable: async () => store.availability,
    getLocation: () => 'iCloud',
  });
  return { store, localFiles: createMemoryFiles(), getInstallId: async () => installId };
}
