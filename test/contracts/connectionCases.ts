import assert from 'node:assert/strict';
import { assertRows, type ContractCase, createDatabase } from './support';

const VALUES = [
  null,
  0,
  -1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  0.1,
  '',
  '007',
  "O'Brien; -- ? 🍃",
];

export const connectionCases: ContractCase[] = [
  ...VALUES.map(value => ({
    name: `round-trips the parameter ${JSON.stringify(value)}`,
    async run(store) {
      const connection = await createDatabase(store, 'a.db', [value]);

      await assertRows(connection, 'SELECT value FROM items', [{ value }]);
    },
  })),
  {
    name: 'stores a parameter above 32 bits in a STRICT INTEGER column',
    async run(store) {
      const connection = await store.open('a.db');
      await connection.execute('CREATE TABLE amounts (value INTEGER) STRICT');

      await connection.execute('INSERT INTO amounts VALUES (?)', [2 ** 40]);

      await assertRows(
        connection,
        'SELECT CAST(value AS TEXT) AS text FROM amounts',
        [{ text: '1099511627776' }],
      );
    },
  },
  {
    name: 'counts the rows that a write changes',
    async run(store) {
      const connection = await createDatabase(store, 'a.db', [1, 2, 3]);
      const sql = 'DELETE FROM items WHERE value > 1';

      assert.equal((await connection.execute(sql)).changedRowCount, 2);
      assert.equal((await connection.execute(sql)).changedRowCount, 0);
    },
  },
  {
    name: "rejects with SQLite's message",
    async run(store) {
      const connection = await createDatabase(store, 'a.db', [1]);

      await assert.rejects(
        connection.execute('INSERT INTO items VALUES (1)'),
        /UNIQUE constraint failed: items\.value/,
      );
    },
  },
  {
    name: 'rolls back a transaction that spans several calls',
    async run(store) {
      const connection = await createDatabase(store, 'a.db', [1]);

      await connection.execute('BEGIN IMMEDIATE');
      await connection.execute('DELETE FROM items');
      await connection.execute('ROLLBACK');

      await assertRows(connection, 'SELECT value FROM items', [{ value: 1 }]);
    },
  },
  {
    name: 'returns the rows of WITH, PRAGMA and RETURNING',
    hasNonSelectQueries: true,
    async run(store) {
      const connection = await createDatabase(store, 'a.db', [1]);

      await assertRows(
        connection,
        'WITH copy AS (SELECT value FROM items) SELECT value FROM copy',
        [{ value: 1 }],
      );
      await assertRows(connection, 'PRAGMA user_version', [
        { user_version: 0 },
      ]);
      await assertRows(connection, 'DELETE FROM items RETURNING value', [
        { value: 1 },
      ]);
    },
  },
  {
    name: 'matches a substring with the FTS5 trigram tokenizer',
    async run(store) {
      const connection = await store.open('a.db');
      await connection.execute(
        "CREATE VIRTUAL TABLE notes USING fts5(text, tokenize = 'trigram')",
      );
      await connection.execute(
        "INSERT INTO notes VALUES ('Printer ink'), ('Train ticket')",
      );

      await assertRows(
        connection,
        "SELECT text FROM notes WHERE notes MATCH 'RINT'",
        [{ text: 'Printer ink' }],
      );
    },
  },
  {
    name: 'has the JSON functions',
    async run(store) {
      const connection = await store.open('a.db');

      await assertRows(
        connection,
        `SELECT json_group_array(value ->> 'id') AS ids FROM json_each('[{"id":1},{"id":2}]')`,
        [{ ids: '[1,2]' }],
      );
    },
  },
  {
    name: 'sees the commit of a second connection that has since closed',
    async run(store) {
      const first = await createDatabase(store, 'a.db', []);
      const second = await store.open('a.db');

      await second.execute('INSERT INTO items VALUES (1)');
      await second.close();

      await assertRows(first, 'SELECT value FROM items', [{ value: 1 }]);
    },
  },
];
