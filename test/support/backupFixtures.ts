import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import omit from 'lodash/omit';
import { commitRestore } from '../../src/services/backup/restore/commitRestore';
import { stageBackup } from '../../src/services/backup/restore/stageBackup';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { listSourceTables } from '../../src/services/storage/bulk/sourceTables';
import { listFileReferences } from '../../src/services/storage/repositories/booksContents';
import { createLine, createTestBooks } from './testBooks';

const BACKUP_PATH = 'cache/backup.json';

export async function createPickedFile(
  { files },
  name: string,
  sizeBytes = 100,
) {
  const filePath = `cache/picked/${name}` as const;
  await files.write(
    filePath,
    randomBytes(sizeBytes).toString('base64'),
    'base64',
  );
  return { path: filePath, name, mimeType: 'image/png', sizeBytes };
}

/** Books with an attachment of several chunks, stock, a foreign amount and a part-paid invoice. */
export async function createFilledBooks(openedServices?) {
  const books = await createTestBooks({}, openedServices);
  const receipt = await createPickedFile(
    books.services,
    'receipt.png',
    500_000,
  );
  const expense = await books.addExpense('47.50', {
    notes: 'Καφές, "crème"\nsecond line 🍃',
    attachments: [receipt],
  });
  await books.addIncome('200', { currency: 'EUR', fxRateToBase: '1.1' });
  const item = await books.addItem();
  await books.restockItem(item.id, 10, '80');
  const invoice = await books.sendInvoice([
    createLine('2', '50', { itemId: item.id }),
  ]);
  await books.payInvoice(invoice.id, { amount: '40' });
  return { ...books, expense, item, invoice };
}

export async function createBackupText(services) {
  await writeBackup(services, BACKUP_PATH);
  return Buffer.from(
    await services.files.readBase64(BACKUP_PATH),
    'base64',
  ).toString();
}

export async function stageBackupText(services, text: string, onProgress?) {
  await services.files.write(BACKUP_PATH, text, 'utf8');
  return stageBackup(services, BACKUP_PATH, onProgress);
}

export async function restoreBackupText(services, text: string) {
  return commitRestore(services, await stageBackupText(services, text));
}

/** Every row and every file's content, without the paths that a restore renews. */
export async function dumpBooks({ db, files }) {
  const dump = {};
  for (const { name } of [
    ...(await listSourceTables(db)),
    { name: 'dailyTotals' },
  ]) {
    const { rows } =
      await sql<object>`SELECT * FROM ${sql.table(name)}`.execute(db);
    dump[name] = rows.map(row => omit(row, 'path'));
  }
  for (const file of await listFileReferences(db)) {
    dump[file.id] = await files.readBase64(file.path);
  }
  return dump;
}

/** The paths of all files on the device, relative to its sandbox. */
export function listSandboxFiles({ sandboxDirectory }) {
  return fs
    .readdirSync(sandboxDirectory, { recursive: true, encoding: 'utf8' })
    .filter(name => fs.statSync(path.join(sandboxDirectory, name)).isFile())
    .sort();
}
