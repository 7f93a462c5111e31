import fs from 'node:fs';
import {
  createBackupText,
  createFilledBooks,
  dumpBooks,
  stageBackupText,
} from '../../../test/support/backupFixtures';
import { createLine } from '../../../test/support/testBooks';
import {
  createTestDevice,
  openTestServices,
} from '../../../test/support/testServices';
import {
  BOOKS_DATABASE_NAME,
  setPragmas,
  withDatabase,
} from '../storage/databases/connections';
import { listCopies } from '../storage/databases/databaseCopies';
import { openDatabase } from '../storage/databases/openDatabase';
import { listSnapshots } from '../storage/databases/snapshots';
import { readSchemaVersion } from '../storage/migrations/applyMigrations';
import { MIGRATIONS } from '../storage/migrations/migrations';
import { listDocumentCounters } from '../storage/repositories/invoices/documentCounters';
import { recoverBooks } from './restore/recoverBooks';
import { runMaintenance } from './runMaintenance';

const CORRUPT_CONTENT = 'x'.repeat(8192);

async function createClosedBooks(changeAfterBackup?) {
  const device = createTestDevice();
  const books = await createFilledBooks(await openTestServices(device));
  const backupText = await createBackupText(books.services);
  const dump = await dumpBooks(books.services);
  await changeAfterBackup?.(books);
  await books.db.destroy();
  return {
    device,
    backupText,
    dump,
    booksPath: device.databases.getPath(BOOKS_DATABASE_NAME),
  };
}

describe('opening', () => {
  test('leaves a damaged file untouched', async () => {
    const { device, booksPath } = await createClosedBooks();
    fs.writeFileSync(booksPath, CORRUPT_CONTENT);

    await expect(openDatabase(device)).rejects.toMatchObject({
      code: 'SQLITE_NOTADB',
    });
    expect(fs.readFileSync(booksPath, 'utf8')).toBe(CORRUPT_CONTENT);
  });

  test('leaves the file of a newer version untouched', async () => {
    const { device, booksPath } = await createClosedBooks(({ db }) =>
      setPragmas(db, ['user_version = 99']),
    );
    const expectedBytes = fs.readFileSync(booksPath);

    await expect(openDatabase(device)).rejects.toThrow(
      'backup.errors.newerDatabase',
    );
    expect(fs.readFileSync(booksPath).equals(expectedBytes)).toBe(true);
  });

  test('does not start afresh when the file is gone but a snapshot remains', async () => {
    const { device, booksPath } = await createClosedBooks(({ services }) =>
      runMaintenance(services),
    );
    fs.rmSync(booksPath);

    await expect(openDatabase(device)).rejects.toThrow(
      'backup.errors.missingDatabase',
    );
  });

  test('takes a snapshot before a migration', async () => {
    const { device } = await createClosedBooks();

    await (
      await openDatabase(device, [
        ...MIGRATIONS,
        ['CREATE TABLE loans (id TEXT)'],
      ])
    ).destroy();

    const [snapshot] = await listCopies(device.databases, ['beforeMigration']);
    expect(
      await withDatabase(device.databases, snapshot.name, readSchemaVersion),
    ).toBe(MIGRATIONS.length);
  });

  test('succeeds when an older snapshot cannot be pruned after a migration', async () => {
    const { device } = await createClosedBooks();
    await (await openDatabase(device, [...MIGRATIONS, []])).destroy();
    jest.spyOn(device.databases, 'remove').mockRejectedValue(new Error('EIO'));

    const db = await openDatabase(device, [...MIGRATIONS, [], []]);

    expect(await readSchemaVersion(db)).toBe(MIGRATIONS.length + 2);
    await db.destroy();
  });

  test('keeps the books as they were when a migration fails', async () => {
    const { device, dump } = await createClosedBooks();
    const failingMigration = [
      'DELETE FROM invoiceEvents',
      'DROP TABLE unknown',
    ];

    await expect(
      openDatabase(device, [...MIGRATIONS, failingMigration]),
    ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

    expect(await dumpBooks(await openTestServices(device))).toEqual(dump);
    expect(await listSnapshots(device.databases)).toEqual([]);
  });
});

describe('recovering', () => {
  test('restores the backup and keeps the damaged file aside', async () => {
    const { device, booksPath, backupText, dump } = await createClosedBooks();
    fs.writeFileSync(booksPath, CORRUPT_CONTENT);

    await recoverBooks(device, await stageBackupText(device, backupText));

    expect(await dumpBooks(await openTestServices(device))).toEqual(dump);
    const [damagedCopy] = await listCopies(device.databases, ['unreadable']);
    expect(
      fs.readFileSync(device.databases.getPath(damagedCopy.name), 'utf8'),
    ).toBe(CORRUPT_CONTENT);
  });

  test('keeps the highest invoice counter that a snapshot holds', async () => {
    const { device, booksPath, backupText } = await createClosedBooks(
      async books => {
        await books.addDraft([createLine('1', '10')]);
        await runMaintenance(books.services);
      },
    );
    fs.writeFileSync(booksPath, CORRUPT_CONTENT);

    await recoverBooks(device, await stageBackupText(device, backupText));

    const { db } = await openTestServices(device);
    expect(await listDocumentCounters(db)).toMatchObject([
      { nextInvoiceNo: 3 },
    ]);
  });

  test('that stops between its two renames does not lead to empty books', async () => {
    const { device, booksPath, backupText } = await createClosedBooks();
    fs.writeFileSync(booksPath, CORRUPT_CONTENT);
    const staged = await stageBackupText(device, backupText);
    const { rename } = device.databases;
    jest
      .spyOn(device.databases, 'rename')
      .mockImplementationOnce(rename)
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(recoverBooks(device, staged)).rejects.toThrow('EIO');

    await expect(openDatabase(device)).rejects.toThrow(
      'backup.errors.missingDatabase',
    );
  });
});
