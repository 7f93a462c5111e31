import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { FilePath } from '../../src/services/device/files';
import type {
  DatabaseStore,
  SqlConnection,
  SqlValue,
} from '../../src/services/device/sql';

const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

/** op-sqlite binds a 32-bit integer as INTEGER and any other number as REAL. */
function toBoundValue(value: SqlValue) {
  return typeof value === 'number' && (value | 0) === value
    ? BigInt(value)
    : value;
}

function openConnection(filePath: string): SqlConnection {
  const database = new Sqlite(filePath);
  // Matches the phone's build, so that tests fail if the app relies on a default.
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA cache_size = -2000');
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      const values = parameters.map(toBoundValue);
      return statement.reader
        ? { rows: statement.all(values), changedRowCount: 0 }
        : { rows: [], changedRowCount: statement.run(values).changes };
    },
    async close() {
      database.close();
    },
  };
}

/** Real SQLite files under `sandboxDirectory`. */
export function createNodeDatabaseStore(
  sandboxDirectory: string,
): DatabaseStore {
  const directory = path.join(sandboxDirectory, 'databases');
  fs.mkdirSync(directory, { recursive: true });
  const getPath = (name: string) => path.join(directory, name);
  const listSuffixes = (name: string, suffixes = JOURNAL_SUFFIXES) =>
    ['', ...suffixes].filter(suffix => fs.existsSync(getPath(name + suffix)));

  return {
    getPath,
    open: async name => openConnection(getPath(name)),
    list: async () =>
      fs
        .readdirSync(directory)
        .filter(
          name => !JOURNAL_SUFFIXES.some(suffix => name.endsWith(suffix)),
        ),
    async rename(name, newName) {
      for (const suffix of listSuffixes(name)) {
        fs.renameSync(getPath(name + suffix), getPath(newName + suffix));
      }
    },
    async remove(name) {
      for (const suffix of listSuffixes(name)) {
        fs.rmSync(getPath(name + suffix));
      }
    },
    copyToDirectory: async (name, targetDirectory) =>
      listSuffixes(name, ['-wal']).map(suffix => {
        const copyPath: FilePath = `${targetDirectory}/${name}${suffix}`;
        fs.cpSync(
          getPath(name + suffix),
          path.join(sandboxDirectory, copyPath),
        );
        return copyPath;
      }),
  };
}
