import assert from 'node:assert/strict';
import type { DatabaseStore } from '../../src/services/device/sql';
import { assertRows, type ContractCase, createDatabase } from './support';

async function createClosedDatabase(
  store: DatabaseStore,
  name: string,
  value: number,
) {
  const connection = await createDatabase(store, name, [value]);
  await connection.close();
}

async function assertNames(store: DatabaseStore, expected: string[]) {
  assert.deepEqual([...(await store.list())].sort(), expected);
}

async function assertValue(store: DatabaseStore, name: string, value: number) {
  await assertRows(await store.open(name), 'SELECT value FROM items', [
    { value },
  ]);
}

export const fileCases: ContractCase[] = [
  {
    name: 'lists an open database without its journal files',
    async run(store) {
      await createDatabase(store, 'a.db', [1]);

      await assertNames(store, ['a.db']);
    },
  },
  {
    name: 'getPath works in VACUUM INTO and ATTACH',
    async run(store) {
      const connection = await createDatabase(store, 'a.db', [1]);
      const copyPath = await store.getPath('b.db');

      await connection.execute('VACUUM INTO ?', [copyPath]);
      await connection.execute('ATTACH ? AS copy', [copyPath]);

      await assertNames(store, ['a.db', 'b.db']);
      await assertRows(connection, 'SELECT value FROM copy.items', [
        { value: 1 },
      ]);
    },
  },
  {
    name: 'rename keeps the rows',
    async run(store) {
      await createClosedDatabase(store, 'a.db', 1);

      await store.rename('a.db', 'b.db');

      await assertNames(store, ['b.db']);
      await assertValue(store, 'b.db', 1);
    },
  },
  {
    name: 'rename replaces an existing database',
    async run(store) {
      await createClosedDatabase(store, 'a.db', 1);
      await createClosedDatabase(store, 'b.db', 2);

      await store.rename('a.db', 'b.db');

      await assertValue(store, 'b.db', 1);
    },
  },
  {
    name: 'rename of a missing database keeps the destination',
    async run(store) {
      await createClosedDatabase(store, 'b.db', 2);

      // The interface leaves open whether this rejects.
      await Promise.allSettled([store.rename('a.db', 'b.db')]);

      await assertValue(store, 'b.db', 2);
    },
  },
  {
    name: 'remove deletes a database and ignores a missing one',
    async run(store) {
      await createClosedDatabase(store, 'a.db', 1);

      await store.remove('a.db');
      await store.remove('a.db');

      await assertNames(store, []);
    },
  },
  {
    name: 'copyToDirectory returns the copy and keeps the original',
    async run(store) {
      await createClosedDatabase(store, 'a.db', 1);

      const [copy] = await store.copyToDirectory('a.db', 'cache/export');

      assert.equal(copy, 'cache/export/a.db');
      await assertValue(store, 'a.db', 1);
    },
  },
];
