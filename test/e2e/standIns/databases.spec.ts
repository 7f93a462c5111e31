import type { Page } from '@playwright/test';
import { expect, reopenApp, test } from '../support';

const CREATE_TABLE = [
  'PRAGMA journal_mode = WAL',
  'CREATE TABLE items (value UNIQUE)',
  'INSERT INTO items VALUES (1)',
];

/** Runs `statements` on a new connection and returns the rows of the last. */
function runSql(page: Page, name: string, statements: string[]) {
  return page.evaluate(
    async job => {
      const connection = await window.devControls.device.databases.open(
        job.name,
      );
      let result;
      for (const sql of job.statements) {
        result = await connection.execute(sql);
      }
      await connection.close();
      return result?.rows;
    },
    { name, statements },
  );
}

test('attaches the last of 20 snapshots', async ({ page }) => {
  const snapshots = Array.from(
    { length: 20 },
    (_, index) => `VACUUM INTO '/copy-${index}.db'`,
  );

  const rows = await runSql(page, 'test.db', [
    ...CREATE_TABLE,
    ...snapshots,
    "ATTACH '/copy-19.db' AS copy",
    'SELECT * FROM copy.items',
  ]);

  expect(rows).toEqual([{ value: 1 }]);
});

test('closing a database checkpoints and deletes its WAL', async ({ page }) => {
  await runSql(page, 'test.db', CREATE_TABLE);

  const paths = await page.evaluate(() =>
    window.devControls.device.databases.copyToDirectory('test.db', 'data/test'),
  );

  expect(paths).toEqual(['data/test/test.db']);
});

test('rolls back a transaction that a reload interrupts', async ({ page }) => {
  await runSql(page, 'test.db', CREATE_TABLE);
  await page.evaluate(async () => {
    const connection =
      await window.devControls.device.databases.open('test.db');
    // A small cache makes SQLite write uncommitted pages to the file.
    await connection.execute('PRAGMA cache_size = 5');
    await connection.execute('BEGIN');
    const series =
      'WITH RECURSIVE series(value) AS (SELECT 2 UNION ALL SELECT value + 1 FROM series)';
    await connection.execute(
      `${series} INSERT INTO items SELECT value FROM series LIMIT 20000`,
    );
    // Never finishes, so the worker still holds its files during the reload.
    void connection.execute(`${series} SELECT max(value) FROM series`);
  });

  await reopenApp(page);

  expect(await runSql(page, 'test.db', ['SELECT * FROM items'])).toEqual([
    { value: 1 },
  ]);
});

test('tells a second tab that the app is open elsewhere', async ({ page }) => {
  const secondPage = await page.context().newPage();

  await secondPage.goto('/');

  await expect(
    secondPage.getByText('Sumleaf is open in another tab'),
  ).toBeVisible();
});
