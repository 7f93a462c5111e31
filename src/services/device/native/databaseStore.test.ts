import { readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { databaseStoreContract } from '../../../../test/contracts/databaseStoreContract';
import {
  PLATFORMS,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';

// React Native's Jest resolver ignores the package's "node" export condition.
const packageDirectory = dirname(
  require.resolve('@op-engineering/op-sqlite/package.json'),
);
const nodeBuild = require(join(packageDirectory, 'node/dist'));
jest.doMock('@op-engineering/op-sqlite', () => nodeBuild);

// Unlike the phone build, the Node build returns rows only for SELECT.
const supportedCases = databaseStoreContract.filter(
  contractCase => !contractCase.hasNonSelectQueries,
);

describe.each(PLATFORMS)('databaseStore on %s', platform => {
  let runtime;
  let store;

  function writeCorruptFiles(fileNames) {
    fileNames.forEach(name => writeFileSync(store.getPath(name), name));
  }

  function listFiles() {
    return readdirSync(dirname(store.getPath('a.db')));
  }

  beforeEach(() => {
    runtime = startNativeRuntime(platform);
    store = require('./databaseStore').databaseStore;
  });

  test.each(supportedCases)('$name', ({ run }) => run(store));

  describe('with files left by a killed process', () => {
    beforeEach(async () => {
      await (await store.open('a.db')).close();
      writeCorruptFiles(['a.db', 'a.db-wal', 'a.db-shm']);
    });

    test('rename moves the journals and drops those of the destination', async () => {
      writeCorruptFiles(['b.db-journal']);

      await store.rename('a.db', 'b.db');

      expect(listFiles()).toEqual(['b.db', 'b.db-shm', 'b.db-wal']);
    });

    test('remove deletes the journals', async () => {
      await store.remove('a.db');

      expect(listFiles()).toEqual([]);
    });

    test('copyToDirectory copies the WAL, also over an earlier copy', async () => {
      await store.copyToDirectory('a.db', 'cache/export');

      const copies = await store.copyToDirectory('a.db', 'cache/export');

      const { fileStore } = require('./fileStore');
      expect(copies).toEqual(['cache/export/a.db', 'cache/export/a.db-wal']);
      expect(atob(await fileStore.readBase64(copies[1]))).toBe('a.db-wal');
    });
  });

  test('databases are marked as excluded from backups', async () => {
    await store.open('a.db');

    expect(runtime.isExcludedFromBackup(store.getPath('a.db'))).toBe(true);
  });
});
