export type UnavailableReason = 'noAccount' | 'noContainer' | 'offline';

/** Only what the device can know: 'otherDirectory' may or may not be synchronized to a cloud. */
export type BackupLocation = 'iCloud' | 'googleDrive' | 'phoneDirectory' | 'otherDirectory';

export type StoreFailure = UnavailableReason | 'directoryLost' | 'notDownloaded' | 'timeout';

export class BackupStoreError extends Error {
  readonly reason: StoreFailure;

  constructor(reason: StoreFailure) {
    super(`BackupStore failed with reason ${reason}`);
    this.name = 'BackupStoreError';
    this.reason = reason;
  }
}

export interface BackupFile {
  name: string;
  content: string;
}

/** The user's cloud storage. `directoryUri` is the result of `pickDirectory`, or null. */
export interface BackupStore {
  isAvailable: (directoryUri: string | null) => Promise<true | UnavailableReason>;
  getLocation: (directoryUri: string | null) => BackupLocation;
  /** Creates a new file, and resolves to its id once it has read back identically. */
  write: (file: BackupFile, directoryUri: string | null) => Promise<string>;
  read: (fileId: string, signal?: AbortSignal) => Promise<string>;
  remove: (fileId: string) => Promise<void>;
  /** The backups' file names, which are also their ids. Absent where only a picker finds files. */
  list?: (signal?: AbortSignal) => Promise<string[]>;
  /** Resolves to null when the user cancels. Absent where the directory is fixed. */
  pickDirectory?: () => Promise<string | null>;
}

/** The app's private files, outside the database. */
export interface LocalFiles {
  list: () => Promise<string[]>;
  read: (name: string) => Promise<string>;
  /** Atomic: the file is never listed with part of its content. `file.name` must be new. */
  write: (file: BackupFile) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

export interface BackupPlatform {
  store: BackupStore;
  localFiles: LocalFiles;
  /** Alphanumeric. It differs after a reinstall, even if the system restored the app's data. */
  getInstallId: () => Promise<string>;
}
