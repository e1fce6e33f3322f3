import type { BackupPlatform, BackupStore, LocalFiles } from '../../src/services/platform/backup';

const FILE_STORE_NAME = 'files';

/** Stands in for iCloud. Cache Storage outlives the app's data, which is all in IndexedDB. */
function createBrowserBackupStore(cacheName: string): BackupStore {
  const openCache = (): Promise<Cache> => caches.open(cacheName);
  return {
    isAvailable: async () => navigator.onLine || 'offline',
    getLocation: () => 'iCloud',
    async write({ name, content }) {
      await (await openCache()).put(`/${name}`, new Response(content));
      return name;
    },
    async read(name) {
      const response = await (await openCache()).match(`/${name}`);
      if (!response) throw new Error(`No backup named ${name}`);
      return response.text();
    },
    async remove(name) {
      await (await openCache()).delete(`/${name}`);
    },
    async list() {
      const requests = await (await openCache()).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
  };
}

function waitForRequest<T>(request: IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function createBrowserLocalFiles(databaseName: string): LocalFiles {
  async function runRequest<T>(
    createRequest: (files: IDBObjectStore) => IDBRequest<T>,
  ): Promise<T> {
    const openRequest = indexedDB.open(databaseName);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(FILE_STORE_NAME);
    const database = await waitForRequest(openRequest);
    const files = database.transaction(FILE_STORE_NAME, 'readwrite').objectStore(FILE_STORE_NAME);
    return waitForRequest(createRequest(files)).finally(() => database.close());
  }

  return {
    list: async () => (await runRequest((files) => files.getAllKeys())).map(String),
    read: (name) => runRequest<string>((files) => files.get(name)),
    async write({ name, content }) {
      await runRequest((files) => files.put(content, name));
    },
    remove: (name) => runRequest((files) => files.delete(name)),
  };
}

export function createBrowserBackup(storageName: string): BackupPlatform {
  return {
    store: createBrowserBackupStore(`${storageName}-cloud`),
    localFiles: createBrowserLocalFiles(`${storageName}-files`),
    getInstallId: async () => 'browser',
  };
}
