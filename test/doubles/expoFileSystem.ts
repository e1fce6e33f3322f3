// An in-memory expo-file-system, for jest.mock. content:// URIs behave as Android's Storage Access
// Framework does: opaque names, no File.create, and writes that never truncate.
type PathPart = string | { uri: string };

function createState() {
  return {
    files: new Map<string, Buffer>(),
    directories: new Set(['file:///cache', 'file:///documents']),
    /** What the directory picker returns. With null, the user cancels. */
    pickedDirectoryUri: null as string | null,
    /** Writes store half of their content, then throw. */
    isDiskFull: false,
    provider: {
      callCount: 0,
      createdFileCount: 0,
      /** Writes leave 0 bytes, without an error. */
      dropsWrites: false,
      /** This many reads return an empty file before the content shows. */
      staleReadCount: 0,
      /** Every call throws, as after the loss of the URI grant. */
      isGrantRevoked: false,
    },
  };
}

export const fileSystem = createState();

export function resetFileSystem() {
  Object.assign(fileSystem, createState());
}

function isContentUri(uri: string) {
  return uri.startsWith('content://');
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

class FileSystemEntry {
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  protected checkAccess() {
    if (!isContentUri(this.uri)) return;
    fileSystem.provider.callCount += 1;
    if (fileSystem.provider.isGrantRevoked) throw new Error(`Permission denied: ${this.uri}`);
  }
}

export class File extends FileSystemEntry {
  get exists() {
    this.checkAccess();
    return fileSystem.files.has(this.uri);
  }

  get size() {
    return fileSystem.files.get(this.uri)?.length ?? 0;
  }

  create() {
    if (isContentUri(this.uri)) throw new Error('File.create does not work with content:// URIs');
    if (this.exists || !fileSystem.directories.has(getParentUri(this.uri))) {
      throw new Error(`Unable to create ${this.uri}`);
    }
    fileSystem.files.set(this.uri, Buffer.alloc(0));
  }

  /** Asynchronous, as from Expo SDK 58, so a missing await fails the test. */
  async write(content: string) {
    await Promise.resolve();
    if (!this.exists) this.create();
    if (!isContentUri(this.uri)) fileSystem.files.set(this.uri, Buffer.alloc(0));
    this.writeAtOffset(Buffer.from(content), 0);
  }

  open() {
    let offset = 0;
    const writeBytes = (bytes: Uint8Array) => {
      this.writeAtOffset(bytes, offset);
      offset += bytes.length;
    };
    return { writeBytes, close() {} };
  }

  async text() {
    if (isContentUri(this.uri) && fileSystem.provider.staleReadCount > 0) {
      fileSystem.provider.staleReadCount -= 1;
      return '';
    }
    return this.getContent().toString();
  }

  async bytes() {
    return new Uint8Array(this.getContent());
  }

  async move(destination: File) {
    await Promise.resolve();
    destination.create();
    fileSystem.files.set(destination.uri, this.getContent());
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.uri}`);
    fileSystem.files.delete(this.uri);
  }

  private writeAtOffset(bytes: Uint8Array, offset: number) {
    if (isContentUri(this.uri) && fileSystem.provider.dropsWrites) return;
    const previous = this.getContent();
    const written = fileSystem.isDiskFull ? bytes.subarray(0, bytes.length / 2) : bytes;
    const parts = [
      previous.subarray(0, offset),
      written,
      previous.subarray(offset + written.length),
    ];
    fileSystem.files.set(this.uri, Buffer.concat(parts));
    if (fileSystem.isDiskFull) throw new Error('ENOSPC: no space left on device');
  }

  private getContent() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    return fileSystem.files.get(this.uri) as Buffer;
  }
}

export class Directory extends FileSystemEntry {
  static async pickDirectoryAsync() {
    const uri = fileSystem.pickedDirectoryUri;
    if (uri === null) throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    fileSystem.directories.add(uri);
    fileSystem.provider.isGrantRevoked = false;
    return new Directory(uri);
  }

  get exists() {
    this.checkAccess();
    return fileSystem.directories.has(this.uri);
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    const parent = new Directory(getParentUri(this.uri));
    if (intermediates) parent.create({ idempotent: true, intermediates });
    if (this.exists || !parent.exists) throw new Error(`Unable to create ${this.uri}`);
    fileSystem.directories.add(this.uri);
  }

  createFile(name: string, _mimeType: string | null) {
    if (!this.exists) throw new Error(`Unable to create ${name}`);
    fileSystem.provider.createdFileCount += 1;
    const opaqueName = `acc=1;doc=encoded=${fileSystem.provider.createdFileCount}`;
    const file = new File(this, isContentUri(this.uri) ? opaqueName : name);
    fileSystem.files.set(file.uri, Buffer.alloc(0));
    return file;
  }

  /** A provider's listing is always empty here, as Google Drive's can be for minutes. */
  list() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    const isChild = (uri: string) => !isContentUri(uri) && getParentUri(uri) === this.uri;
    return [
      ...[...fileSystem.directories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...fileSystem.files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    for (const child of this.list()) child.delete();
    fileSystem.directories.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
