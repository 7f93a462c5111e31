import { serveMethods } from '../support/workerRpc';
import { getFileHandle } from './opfs';

// Only a worker can write in place. A document's `createWritable` copies the
// whole file on each append.
const methods = {
  async write(
    path: string,
    content: Blob | Uint8Array,
    mode: 'truncate' | 'append',
  ) {
    const fileHandle = await getFileHandle(path, { create: true });
    const accessHandle = await fileHandle.createSyncAccessHandle();
    try {
      if (mode === 'truncate') {
        accessHandle.truncate(0);
      }
      const chunks = content instanceof Blob ? content.stream() : [content];
      for await (const chunk of chunks) {
        accessHandle.write(chunk, { at: accessHandle.getSize() });
      }
    } finally {
      accessHandle.close();
    }
  },
};

export type FileWorkerMethods = typeof methods;

serveMethods(methods);
