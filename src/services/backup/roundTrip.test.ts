import sortBy from 'lodash/sortBy';
import { addSampleBooks } from '../../../dev/sampleBooks/loadSampleBooks';
import {
  createBackupText,
  createFilledBooks,
  createPickedFile,
  dumpBooks,
  restoreBackupText,
  stageBackupText,
} from '../../../test/support/backupFixtures';
import { seedLargeBooks } from '../../../test/support/largeBooks';
import { createLine, createTestBooks } from '../../../test/support/testBooks';
import { openTestServices } from '../../../test/support/testServices';
import { runInTransaction } from '../commands/defineCommand';
import { listViolatedInvariants } from '../storage/invariants';
import { MIGRATIONS } from '../storage/migrations/migrations';
import { listFileReferences } from '../storage/repositories/booksContents';
import { commitRestore } from './restore/commitRestore';
import { writeBackup } from './writeBackup';

function reverseKeys(_key: string, value: unknown) {
  const isObject =
    typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('a new phone gets every record and attachment', async () => {
  const { services } = await createFilledBooks();
  await runInTransaction(services, addSampleBooks);
  const newPhone = await openTestServices();

  await restoreBackupText(newPhone, await createBackupText(services));

  expect(await dumpBooks(newPhone)).toEqual(await dumpBooks(services));
});

test('a restore removes the records added after the backup', async () => {
  const books = await createFilledBooks();
  const expectedDump = await dumpBooks(books.services);
  const text = await createBackupText(books.services);
  await books.addExpense('5');
  await createTestBooks({ name: 'Shop' }, books.services);

  await restoreBackupText(books.services, text);

  expect(await dumpBooks(books.services)).toEqual(expectedDump);
});

test('totals, stock and search follow the changes made after a restore', async () => {
  const books = await createFilledBooks();
  await restoreBackupText(
    books.services,
    await createBackupText(books.services),
  );

  await books.addIncome('9', {
    notes: 'creme brulee',
    soldItems: [{ itemId: books.item.id, quantity: 1 }],
  });

  expect(await books.listTransactions({ search: 'creme' })).toHaveLength(2);
  expect(await listViolatedInvariants(books.db)).toEqual([]);
});

test('a low-stock alert that was sent stays sent', async () => {
  const books = await createFilledBooks();
  await books.db
    .updateTable('items')
    .set({ lowStockThreshold: 8, isLowAlertSent: true })
    .execute();

  await restoreBackupText(
    books.services,
    await createBackupText(books.services),
  );

  expect(await books.getItem(books.item.id)).toMatchObject({
    quantity: 8,
    isLowAlertSent: true,
  });
});

test('a backup re-saved with a BOM, CRLF, tabs and reversed keys restores', async () => {
  const { services } = await createFilledBooks();
  const backup = JSON.parse(await createBackupText(services));
  const text =
    `\uFEFF${JSON.stringify(backup, reverseKeys, '\t')}\n`.replaceAll(
      '\n',
      '\r\n',
    );
  const newPhone = await openTestServices();

  await restoreBackupText(newPhone, text);

  expect(await dumpBooks(newPhone)).toEqual(await dumpBooks(services));
});

test('a backup of an older schema goes through the migrations', async () => {
  const text = await createBackupText((await createFilledBooks()).services);
  MIGRATIONS.push(['ALTER TABLE contacts RENAME COLUMN kind TO role']);
  try {
    const newPhone = await openTestServices();
    await restoreBackupText(newPhone, text);

    expect((await dumpBooks(newPhone)).contacts).toMatchObject([
      { name: 'Acme', role: 'client' },
    ]);
  } finally {
    MIGRATIONS.pop();
  }
});

test('restoring older books does not lower the invoice counter', async () => {
  const books = await createFilledBooks();
  const text = await createBackupText(books.services);
  await books.addDraft([createLine('1', '10')]);

  await restoreBackupText(books.services, text);

  expect((await books.addDraft([createLine('1', '10')])).number).toBe(
    'INV-0003',
  );
});

test('a missing attachment is reported and blocks neither backup nor restore', async () => {
  const { services, db } = await createFilledBooks();
  await services.files.remove((await listFileReferences(db))[0].path);

  const backup = await writeBackup(services, 'cache/other.json');
  const staged = await stageBackupText(
    services,
    await createBackupText(services),
  );
  await commitRestore(services, staged);

  expect(backup.missingFileNames).toEqual(['receipt.png']);
  expect(staged.missingFileNames).toEqual(['receipt.png']);
  expect(await listFileReferences(db)).toHaveLength(1);
});

test('replacing the books reports ascending progress', async () => {
  const { services } = await createFilledBooks();
  const staged = await stageBackupText(
    services,
    await createBackupText(services),
  );
  const fractions: number[] = [];

  await commitRestore(services, staged, fraction => fractions.push(fraction));

  expect(fractions).toEqual(sortBy(fractions));
  expect(fractions[0]).toBeLessThan(0.5);
  expect(fractions.at(-1)).toBeGreaterThan(0.5);
});

test('an empty attachment is not taken for a missing one', async () => {
  const { services, addExpense } = await createTestBooks();
  await addExpense('1', {
    attachments: [await createPickedFile(services, 'empty.txt', 0)],
  });

  const staged = await stageBackupText(
    services,
    await createBackupText(services),
  );

  expect(staged.missingFileNames).toEqual([]);
});

test('no id, name or path in a backup decides where a file is written', async () => {
  const { services, db } = await createFilledBooks();
  const backup = JSON.parse(await createBackupText(services));
  const target = '../../databases/sumleaf.db';
  Object.assign(backup.tables.storedFiles[0], {
    id: target,
    name: target,
    path: target,
  });
  backup.files = { [target]: ['AAAA'] };

  await restoreBackupText(services, JSON.stringify(backup));

  const [{ path }] = await listFileReferences(db);
  expect(path).toMatch(/^data\/files\/[\da-z]{16}\.db$/);
  expect(await services.files.readBase64(path)).toBe('AAAA');
});

test('books of several pages and batches come back whole', async () => {
  const services = await openTestServices();
  await seedLargeBooks(services, {
    attachmentCount: 0,
    transactionCount: 10_001,
  });
  const text = await createBackupText(services);

  await restoreBackupText(services, text);

  expect(JSON.parse(text).tables.transactions).toHaveLength(10_001);
  expect((await createBackupText(services)) === text).toBe(true);
});

test.each(['a\uFEFFb', 'a\u0000b', 'a\\u0041 "b"\t\u2028c', '007', '{"a": 1}'])(
  'the note %j comes back unchanged',
  async notes => {
    const { services, addExpense, listTransactions } = await createTestBooks();
    await addExpense('1', { notes });

    await restoreBackupText(services, await createBackupText(services));

    expect(await listTransactions()).toMatchObject([{ notes }]);
  },
);
