import type { FilePath } from '../../../src/services/device/files';
import type { DatabaseStore } from '../../../src/services/device/sql';
import { writeBlob } from '../files/fileStore';
import { createWorkerClient } from '../support/workerRpc';
import { isolateTransactions } from './isolateTransactions';
import { getName, getPath, swapPaths } from './poolPaths';
import type { SqliteWorkerMethods } from './sqlite.worker';

const JOURNAL_SUFFIX = /-(wal|journal)$/;

// Covers the moment after a reload in which the previous document holds the lock.
const TAB_LOCK_TIMEOUT_MS = 3_000;

const callWorker = createWorkerClient<SqliteWorkerMethods>(
  () =>
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
      type: 'module',
    }),
);

function acquireTabLock(): Promise<boolean> {
  return new Promise(resolve => {
    const signal = AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS);
    navigator.locks
      .request('databasePool', { signal }, () => {
        resolve(true);
        // Never settles, so the lock is held until the document unloads.
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/** Call before using `databaseStore`. False when another tab has the pool. */
export async function acquireDatabasePool(): Promise<boolean> {
  const hasLock = await acquireTabLock();
  if (hasLock) {
    await callWorker('initialize');
  }
  return hasLock;
}

interface BrowserDatabaseStore extends DatabaseStore {
  /** After the next reload, `name` opens a copy of the database file at `url`. */
  replaceFromUrl(name: string, url: string): Promise<void>;
}

export const databaseStore: BrowserDatabaseStore = {
  getPath,
  async replaceFromUrl(name, url) {
    const replacedName = `replaced-${name}`;
    await callWorker('importFile', getPath(replacedName), url);
    swapPaths(name, replacedName);
  },
  async open(name) {
    const path = getPath(name);
    await callWorker('open', path);
    return isolateTransactions(path, {
      execute: (sql, parameters = []) =>
        callWorker('execute', path, sql, parameters),
      close: () => callWorker('close', path),
    });
  },
  async list() {
    const paths = await callWorker('listPaths');
    return paths.filter(path => !JOURNAL_SUFFIX.test(path)).map(getName);
  },
  async rename(name, newName) {
    if (!(await databaseStore.list()).includes(name)) {
      throw new Error(`Cannot rename database ${name}: it does not exist`);
    }
    await callWorker('assertClosed', getPath(name));
    await databaseStore.remove(newName);
    swapPaths(name, newName);
  },
  remove: name => callWorker('remove', getPath(name)),
  async copyToDirectory(name, directory) {
    const paths = await callWorker('listPaths');
    const suffixes = ['', '-wal'].filter(suffix =>
      paths.includes(getPath(name) + suffix),
    );
    return Promise.all(
      suffixes.map(async suffix => {
        const destination: FilePath = `${directory}/${name}${suffix}`;
        const bytes = await callWorker('readFile', getPath(name) + suffix);
        await writeBlob(destination, new Blob([bytes]));
        return destination;
      }),
    );
  },
};
