// An in-memory react-native-cloud-storage, for jest.mock. It models the phone's local mirror of an
// iCloud container, with the error codes of the library's iOS source.
export const CloudStorageScope = { Documents: 'documents' };

export const CloudStorageErrorCode = {
  DIRECTORY_NOT_FOUND: 'ERR_DIRECTORY_NOT_FOUND',
  WRITE_ERROR: 'ERR_WRITE_ERROR',
};

interface CloudFile {
  content: string;
  /** How the file is listed until it is downloaded. */
  pendingForm?: 'placeholder' | 'realName';
  /** The mirror does not know the file before this time. */
  visibleFrom?: number;
}

function createState() {
  return {
    files: new Map<string, CloudFile>(),
    isSignedIn: true,
    hasContainer: true,
    hasDocumentsDirectory: true,
    isDiskFull: false,
    truncatesWrites: false,
    /** This many calls to triggerSync fail before one works. */
    syncFailureCount: 0,
    latencyMs: 0,
    callCount: 0,
  };
}

export const iCloud = createState();

export function resetICloud() {
  Object.assign(iCloud, createState());
}

function createError(code: string) {
  return Object.assign(new Error(code), { code });
}

async function startCall(scope: string) {
  iCloud.callCount += 1;
  if (iCloud.latencyMs) await new Promise((resolve) => setTimeout(resolve, iCloud.latencyMs));
  if (scope !== CloudStorageScope.Documents) throw createError('ERR_INVALID_SCOPE');
  if (!iCloud.isSignedIn || !iCloud.hasContainer) throw createError('ERR_DIRECTORY_NOT_FOUND');
}

function getVisibleFiles() {
  return new Map([...iCloud.files].filter(([, file]) => (file.visibleFrom ?? 0) <= Date.now()));
}

function getListedName([name, file]: [string, CloudFile]) {
  return file.pendingForm === 'placeholder' ? `.${name}.icloud` : name;
}

export const CloudStorage = {
  isCloudAvailable: async () => iCloud.isSignedIn,

  async exists(_path: '/', scope: string) {
    await startCall(scope);
    return iCloud.hasDocumentsDirectory;
  },

  async mkdir(_path: '/', scope: string) {
    await startCall(scope);
    iCloud.hasDocumentsDirectory = true;
  },

  async readdir(_path: '/', scope: string) {
    await startCall(scope);
    if (!iCloud.hasDocumentsDirectory) throw createError('ERR_READ_ERROR');
    return [...getVisibleFiles()].map(getListedName);
  },

  async writeFile(path: string, content: string, scope: string) {
    await startCall(scope);
    if (iCloud.isDiskFull || !iCloud.hasDocumentsDirectory) throw createError('ERR_WRITE_ERROR');
    iCloud.files.set(path.slice(1), { content: iCloud.truncatesWrites ? '' : content });
  },

  async readFile(path: string, scope: string) {
    await startCall(scope);
    const file = getVisibleFiles().get(path.slice(1));
    if (!file || file.pendingForm === 'placeholder') throw createError('ERR_FILE_NOT_FOUND');
    if (file.pendingForm === 'realName') throw createError('ERR_READ_ERROR');
    return file.content;
  },

  /** The download completes three seconds later. */
  async triggerSync(path: string, scope: string) {
    await startCall(scope);
    const entry = [...getVisibleFiles()].find((other) => getListedName(other) === path.slice(1));
    iCloud.syncFailureCount -= 1;
    if (!entry || iCloud.syncFailureCount >= 0) throw createError('ERR_FILE_NOT_DOWNLOADABLE');
    setTimeout(() => delete entry[1].pendingForm, 3_000);
  },

  async unlink(path: string, scope: string) {
    await startCall(scope);
    if (!iCloud.files.delete(path.slice(1))) throw createError('ERR_DELETE_ERROR');
  },
};
