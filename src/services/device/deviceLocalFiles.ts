import { type Directory, File } from 'expo-file-system';

import type { LocalFiles } from '../platform/backup';
import { waitMilliseconds } from './polling';

/** A write blocks the JS thread, so a long text is written in chunks. */
const CHUNK_LENGTH = 1_000_000;
const PARTIAL_SUFFIX = '.partial';

/**
 * `content` must be ASCII: a chunk boundary could otherwise split a surrogate pair. File.write's
 * `append` option is avoided: on iOS, a full disk makes it raise an Objective-C exception.
 */
async function writeInChunks(file: File, content: string): Promise<void> {
  const handle = file.open();
  try {
    for (let offset = 0; offset < content.length; offset += CHUNK_LENGTH) {
      await waitMilliseconds(0);
      await handle.writeBytes(
        new TextEncoder().encode(content.slice(offset, offset + CHUNK_LENGTH)),
      );
    }
  } finally {
    handle.close();
  }
}

export function createDeviceLocalFiles(directory: Directory): LocalFiles {
  let isPrepared = false;

  /** Creates the directory, and deletes what a killed process left half written. */
  function prepareDirectory(): void {
    if (isPrepared) return;
    directory.create({ idempotent: true, intermediates: true });
    for (const entry of directory.list()) {
      if (entry.name.endsWith(PARTIAL_SUFFIX)) entry.delete();
    }
    isPrepared = true;
  }

  return {
    async list() {
      const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
      return names.filter((name) => !name.endsWith(PARTIAL_SUFFIX));
    },

    read: async (name) => new File(directory, name).text(),

    async write({ name, content }) {
      prepareDirectory();
      const file = new File(directory, name + PARTIAL_SUFFIX);
      file.create();
      try {
        await writeInChunks(file, content);
        await file.move(new File(directory, name));
      } catch (error) {
        file.delete();
        throw error;
      }
    },

    remove: async (name) => new File(directory, name).delete(),
  };
}
