import {
  createBackupText,
  createFilledBooks,
  dumpBooks,
  listSandboxFiles,
  restoreBackupText,
  stageBackupText,
} from '../../../../test/support/backupFixtures';
import { describeError } from '../../../i18n/describeError';
import { setPragmas } from '../../storage/databases/connections';
import { listSnapshots } from '../../storage/databases/snapshots';
import { listViolatedInvariants } from '../../storage/invariants';
import { commitRestore } from './commitRestore';

function editJson(editBackup: (backup) => unknown) {
  return (text: string) => {
    const backup = JSON.parse(text);
    editBackup(backup);
    return JSON.stringify(backup);
  };
}

function editFirstRow(table: string, changes: object) {
  return editJson(backup => Object.assign(backup.tables[table][0], changes));
}

const BAD_FILES = [
  ['an empty file', () => '', 'not a Sumleaf backup'],
  ['a CSV file', () => 'id,date\r\n1,2026-01-01', 'not a Sumleaf backup'],
  ['a JSON array', () => '[1, 2]', 'not a Sumleaf backup'],
  [
    'another app’s JSON',
    () => '{"schemaVersion": 9, "tables": {}}',
    'not a Sumleaf backup',
  ],
  ['a file cut off in its rows', text => text.slice(0, 3000), 'cut off'],
  ['a file cut off in an attachment', text => text.slice(0, -1000), 'cut off'],
  [
    'a file without its last bracket',
    text => text.trimEnd().slice(0, -1),
    'cut off',
  ],
  [
    'a syntax error',
    text => text.replace('"tables": {', '"tables": {,'),
    'damaged',
  ],
  ['text after the end', text => `${text}x`, 'damaged'],
  [
    'a newer schemaVersion',
    editJson(backup => (backup.schemaVersion += 1)),
    'newer version',
  ],
  [
    'a schemaVersion in text',
    editJson(backup => (backup.schemaVersion = '1')),
    'damaged',
  ],
  [
    'an unknown table',
    editJson(backup => (backup.tables.loans = [{ id: 'a' }])),
    'damaged',
  ],
  [
    'a removed table',
    editJson(backup => delete backup.tables.invoiceEvents),
    '“invoiceEvents”',
  ],
  [
    'invalid base64',
    editJson(backup => Object.values(backup.files)[0].push('!!!!')),
    'damaged',
  ],
  [
    'a repeated row',
    editJson(({ tables }) => tables.items.push(tables.items[0])),
    '“items”',
  ],
  [
    'an unknown column',
    editFirstRow('contacts', { nickname: 'A' }),
    '“contacts”',
  ],
  [
    'an amount in words',
    editFirstRow('transactions', { amount: 'ten' }),
    '“transactions”',
  ],
  [
    'a fractional amount',
    editFirstRow('transactions', { amount: 47.5 }),
    '“transactions”',
  ],
  [
    'a dangling reference',
    editFirstRow('transactions', { contactId: 'unknown' }),
    'points to another that is missing',
  ],
  [
    'an unknown currency',
    editFirstRow('transactions', { currency: 'ZZZ' }),
    'currency',
  ],
];

test.each(BAD_FILES)(
  '%s is refused, and changes nothing',
  async (_name, damageText, expectedMessage) => {
    const { services } = await createFilledBooks();
    const text = damageText(await createBackupText(services));
    const expectedDump = await dumpBooks(services);
    const expectedFiles = listSandboxFiles(services);

    const message = await restoreBackupText(services, text).catch(
      describeError,
    );

    expect(message).toContain(expectedMessage);
    expect(await dumpBooks(services)).toEqual(expectedDump);
    expect(listSandboxFiles(services)).toEqual(expectedFiles);
  },
);

test('cancelling the check leaves no staged data', async () => {
  const { services } = await createFilledBooks();
  const text = await createBackupText(services);
  const expectedFiles = listSandboxFiles(services);

  const staging = stageBackupText(services, text, fraction => {
    if (fraction > 0.5) {
      throw new Error('cancelled');
    }
  });

  await expect(staging).rejects.toThrow('cancelled');
  expect(listSandboxFiles(services)).toEqual(expectedFiles);
});

test('a nearly full disk is refused before anything is written', async () => {
  const { services } = await createFilledBooks();
  const text = await createBackupText(services);
  jest.spyOn(services.files, 'getFreeBytes').mockResolvedValue(1000);

  await expect(stageBackupText(services, text)).rejects.toThrow(
    'common.errors.storageFull',
  );
});

test('a disk that fills during the commit leaves the old books working', async () => {
  const largerBooks = await createFilledBooks();
  for (let index = 0; index < 10; index += 1) {
    await largerBooks.addExpense('1', { notes: 'n'.repeat(20_000) });
  }
  const { services, db, addExpense } = await createFilledBooks();
  const expectedDump = await dumpBooks(services);
  const staged = await stageBackupText(
    services,
    await createBackupText(largerBooks.services),
  );
  // SQLite raises this limit to the current size.
  await setPragmas(db, ['max_page_count = 1']);

  const message = await commitRestore(services, staged).catch(describeError);

  expect(message).toContain('storage is full');
  expect(await dumpBooks(services)).toEqual(expectedDump);
  expect(await listSnapshots(services.databases)).toEqual([]);
  await addExpense('1');
  expect(await listViolatedInvariants(db)).toEqual([]);
});
