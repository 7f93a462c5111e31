import { sql } from 'kysely';
import {
  restoreBackup,
  saveBackupTo,
} from '../../../test/reliability/support/backupFiles';
import {
  createFilledBooks,
  dumpBooks,
  stageBackupText,
} from '../../../test/support/backupFixtures';
import { openTestServices } from '../../../test/support/testServices';
import { setPragmas } from '../storage/databases/connections';
import { listSnapshots } from '../storage/databases/snapshots';
import { listViolatedInvariants } from '../storage/invariants';
import { stageBackup } from './restore/stageBackup';
import { stageSnapshot } from './restore/stageSnapshot';
import { runMaintenance } from './runMaintenance';
import { saveBackup } from './saveBackup';

const BACKUP_PATH = 'data/backup.json';
const WRONG_BASE_AMOUNT = 'UPDATE transactions SET baseAmount = 1';
const DANGLING_LINK = 'DELETE FROM contacts';

async function createDamagedBooks(statement: string) {
  const books = await createFilledBooks();
  await setPragmas(books.db, ['foreign_keys = OFF']);
  await sql.raw(statement).execute(books.db);
  await setPragmas(books.db, ['foreign_keys = ON']);
  await saveBackupTo(books.services, BACKUP_PATH);
  return books;
}

describe.each([
  ['linksResolve', DANGLING_LINK],
  ['baseAmountsMatch', WRONG_BASE_AMOUNT],
  // A phone whose clock is wrong writes such a time.
  [
    'datesAreValid',
    `UPDATE transactions SET createdAt = '0001-01-01T00:00:00.000Z'`,
  ],
])('books that violate %s', (name, statement) => {
  test('are restored from their backup row for row', async () => {
    const { services, addExpense } = await createDamagedBooks(statement);
    const expectedDump = await dumpBooks(services);
    await addExpense('1');

    await restoreBackup(services, BACKUP_PATH);

    expect(await dumpBooks(services)).toEqual(expectedDump);
  });

  test('have the violation reported before their backup is restored', async () => {
    const { services } = await createDamagedBooks(statement);
    expect(await stageBackup(services, BACKUP_PATH)).toMatchObject({
      violatedInvariants: [name],
    });
  });

  test('have their snapshot accepted', async () => {
    const { services } = await createDamagedBooks(statement);
    await runMaintenance(services);
    const [snapshot] = await listSnapshots(services.databases);
    expect(await stageSnapshot(services, snapshot)).toMatchObject({
      violatedInvariants: [name],
    });
  });
});

test('a backup that waives one invariant is refused for damage to another', async () => {
  const { services } = await createDamagedBooks(WRONG_BASE_AMOUNT);
  const text = Buffer.from(
    await services.files.readBase64(BACKUP_PATH),
    'base64',
  ).toString();

  await expect(
    stageBackupText(
      services,
      text.replace('"currency": "EUR"', '"currency": "ZZZ"'),
    ),
  ).rejects.toThrow('backup.errors.inconsistent');
});

test('foreign keys are enforced again after restoring a dangling link', async () => {
  const { services, addExpense } = await createDamagedBooks(DANGLING_LINK);
  await restoreBackup(services, BACKUP_PATH);
  await expect(addExpense('1', { contactId: 'unknown' })).rejects.toThrow(
    'common.errors.notFound',
  );
});

test('restoring a backup repairs wrong derived data', async () => {
  const { services, db } = await createDamagedBooks(
    'UPDATE dailyTotals SET profit = 1',
  );
  await restoreBackup(services, BACKUP_PATH);
  expect(await listViolatedInvariants(db)).toEqual([]);
});

describe('the backup is saved', () => {
  let services;

  beforeEach(async () => {
    services = {
      ...(await openTestServices()),
      sharer: { saveFile: async () => 'saved' },
    };
  });

  test('when the books cannot be checked', async () => {
    const listViolations = () => Promise.reject(new Error('SQLITE_CORRUPT'));
    expect(await saveBackup(services, undefined, listViolations)).toMatchObject(
      { isSaved: true },
    );
  });

  test('when its time cannot be stored', async () => {
    jest
      .spyOn(services.keyValues, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    expect(await saveBackup(services)).toMatchObject({ isSaved: true });
  });
});
