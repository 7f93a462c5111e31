import { copyFile, exists, moveFile } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import type { FilePath } from '../files';
import type { DatabaseStore, SqlResult } from '../sql';
import {
  createDirectory,
  DATABASE_DIRECTORY,
  listIfExists,
  prepareDestination,
  removeIfExists,
} from './sandbox';

const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

function getPath(name: string): string {
  return `${DATABASE_DIRECTORY}/${name}`;
}

function isJournal(fileName: string): boolean {
  return JOURNAL_SUFFIXES.some(suffix => fileName.endsWith(suffix));
}

async function removeDatabase(name: string): Promise<void> {
  for (const suffix of ['', ...JOURNAL_SUFFIXES]) {
    await removeIfExists(getPath(name + suffix));
  }
}

export const databaseStore: DatabaseStore = {
  async open(name) {
    await createDirectory(DATABASE_DIRECTORY);
    // Each call opens its own SQLite handle with its own worker thread.
    const database = open({ name, location: DATABASE_DIRECTORY });
    return {
      async execute(sql, parameters = []) {
        const result = await database.execute(sql, [...parameters]);
        return {
          // No query selects a BLOB, the only other type that op-sqlite returns.
          rows: result.rows as SqlResult['rows'],
          changedRowCount: result.rowsAffected,
        };
      },
      close: async () => database.close(),
    };
  },

  async list() {
    const fileNames = await listIfExists(DATABASE_DIRECTORY);
    return fileNames.filter(fileName => !isJournal(fileName));
  },

  getPath,

  async rename(name, newName) {
    if (!(await exists(getPath(name)))) {
      throw new Error(`Cannot rename database ${name}: it does not exist`);
    }
    // moveFile does not overwrite on iOS, and SQLite would replay a journal
    // left under newName into the renamed database.
    await removeDatabase(newName);
    await moveFile(getPath(name), getPath(newName));
    for (const suffix of JOURNAL_SUFFIXES) {
      if (await exists(getPath(name + suffix))) {
        await moveFile(getPath(name + suffix), getPath(newName + suffix));
      }
    }
  },

  remove: removeDatabase,

  async copyToDirectory(name, directory) {
    const copies: FilePath[] = [];
    for (const fileName of [name, `${name}-wal`]) {
      if (await exists(getPath(fileName))) {
        const copy: FilePath = `${directory}/${fileName}`;
        const absoluteCopyPath = await prepareDestination(copy);
        await removeIfExists(absoluteCopyPath);
        await copyFile(getPath(fileName), absoluteCopyPath);
        copies.push(copy);
      }
    }
    return copies;
  },
};
