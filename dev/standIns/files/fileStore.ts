import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type {
  FileEncoding,
  FilePath,
  FileStore,
} from '../../../src/services/device/files';
import { createWorkerClient } from '../support/workerRpc';
import type { FileWorkerMethods } from './files.worker';
import {
  getBaseName,
  getDirectory,
  getParentDirectory,
  ignoreNotFound,
  readFile,
} from './opfs';

const callWorker = createWorkerClient<FileWorkerMethods>(
  () =>
    new Worker(new URL('./files.worker.ts', import.meta.url), {
      type: 'module',
    }),
);

function toBytes(content: string, encoding: FileEncoding): Uint8Array {
  return encoding === 'base64'
    ? fromBase64(content)
    : new TextEncoder().encode(content);
}

export function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  return callWorker('write', path, blob, 'truncate');
}

export const fileStore: FileStore = {
  async write(path, content, encoding) {
    await callWorker('write', path, toBytes(content, encoding), 'truncate');
  },
  async append(path, content, encoding) {
    await callWorker('write', path, toBytes(content, encoding), 'append');
  },
  async readBase64(path, range) {
    const file = await readFile(path);
    const blob = range
      ? file.slice(range.offset, range.offset + range.length)
      : file;
    return toBase64(new Uint8Array(await blob.arrayBuffer()));
  },
  async getSize(path) {
    const file = await readFile(path).catch(ignoreNotFound);
    return file?.size ?? null;
  },
  async list(path) {
    const directory = await getDirectory(path).catch(ignoreNotFound);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  async copy(source, destination) {
    // iOS rejects this case while Android overwrites; the stricter one applies.
    if ((await fileStore.getSize(destination)) !== null) {
      throw new Error(`destination already exists: ${destination}`);
    }
    await writeBlob(destination, await readFile(source));
  },
  async move(source, destination) {
    await fileStore.copy(source, destination);
    await fileStore.remove(source);
  },
  async remove(path) {
    await getParentDirectory(path)
      .then(parent =>
        parent.removeEntry(getBaseName(path), { recursive: true }),
      )
      .catch(ignoreNotFound);
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async getImageUri(path) {
    // As on a phone, a missing file fails when the image loads, not here.
    const file = await readFile(path).catch(ignoreNotFound);
    return URL.createObjectURL(file ?? new Blob());
  },
};
