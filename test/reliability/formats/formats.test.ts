import fs from 'node:fs';
import { sql } from 'kysely';
import { isEmpty, keyBy, map, pickBy, range } from 'lodash';
import {
  BOOKS_DATABASE_NAME,
  withDatabase,
} from '../../../src/services/storage/databases/connections';
import { listViolatedInvariants } from '../../../src/services/storage/invariants';
import { applyMigrations } from '../../../src/services/storage/migrations/applyMigrations';
import { MIGRATIONS } from '../../../src/services/storage/migrations/migrations';
import { createTestDevice, openTestServices } from '../../support/testServices';
import { restoreBackup } from '../support/backupFiles';
import { readStoredFiles, readSummary, readTables } from '../support/readBooks';
import { PICKED_CONTENT } from '../support/sandbox';
import { BACKUP_PATH, getFixtureDirectory } from './fixturePaths';

const EXPECTED_SUMMARY = {
  studio: {
    nextInvoiceNo: 6,
    nextQuoteNo: 2,
    nextCreditNoteNo: 2,
    transactionCount: 13,
    figures: {
      income: 593_00,
      expenses: 306_00,
      costOfGoods: 120_00,
      profit: 167_00,
      taxCollected: 63_00,
      taxOwed: -94_00,
      profitExcludingTax: 261_00,
    },
    taxByRate: {
      receipts: { 10: 25_00, null: 38_00 },
      purchases: { null: 152_00 },
    },
    outstanding: { pendingIncome: 110_00, unpaidInvoices: 825_00 },
    items: { mug: { quantity: 83, unitCost: 8, isLowStock: true } },
    projects: { project: { income: 275_00, actualCost: 123_00 } },
  },
  shop: { transactionCount: 4, figures: { income: 4950, expenses: 700 } },
};

const EXPECTED_DOCUMENTS = {
  'INV-0001': { status: 'sent', total: 1100_00, balance: 825_00 },
  'INV-0002': { status: 'paid', total: 100_00 },
  'INV-0003': { status: 'writtenOff', total: 20_00 },
  'INV-0004': { status: 'void', total: 40_00 },
  'INV-0005': { status: 'draft', total: 60_00 },
  'QUO-0001': { status: 'accepted', total: 60_00 },
  'CN-0001': { status: 'issued', total: 20_00 },
};

function createFixtureDevice(version: number) {
  const device = createTestDevice();
  fs.cpSync(getFixtureDirectory(version), device.sandboxDirectory, {
    recursive: true,
  });
  return device;
}

async function assertFixtureBooks(services) {
  const summary = await readSummary(services);
  expect(summary).toMatchObject(EXPECTED_SUMMARY);
  expect(keyBy(summary.studio.documents, 'number')).toMatchObject(
    EXPECTED_DOCUMENTS,
  );
  expect(map(await readStoredFiles(services), 'content')).toEqual([
    PICKED_CONTENT,
    PICKED_CONTENT,
  ]);
  expect(await listViolatedInvariants(services.db)).toEqual([]);
}

async function readSchema(db) {
  const { rows } =
    await sql`SELECT name, sql FROM sqlite_schema ORDER BY name`.execute(db);
  return rows;
}

describe.each(range(1, MIGRATIONS.length + 1))('schema version %i', version => {
  test('its database opens with the same figures', async () => {
    await assertFixtureBooks(
      await openTestServices(createFixtureDevice(version)),
    );
  });

  test('its backup restores on a new phone with the same figures and settings', async () => {
    const backup =
      await createFixtureDevice(version).files.readBase64(BACKUP_PATH);
    const services = await openTestServices();
    await services.files.write(BACKUP_PATH, backup, 'base64');

    await restoreBackup(services, BACKUP_PATH);

    await assertFixtureBooks(services);
    expect(services.settings.getSettings()).toMatchObject({
      dailyReminderTime: '19:30',
      exchangeRates: { 'EUR/USD': '1.1', 'BHD/JPY': '400' },
    });
  });

  // Append a migration. Only before this version's release, run `npm run test:fixtures` instead.
  test('its migrations still create the schema of its database', async () => {
    const { databases } = createFixtureDevice(version);

    const migratedSchema = await withDatabase(
      databases,
      'migrated.db',
      async db => {
        await applyMigrations(db, 0, MIGRATIONS.slice(0, version));
        return readSchema(db);
      },
    );

    expect(migratedSchema).toEqual(
      await withDatabase(databases, BOOKS_DATABASE_NAME, readSchema),
    );
  });
});

test('the newest fixture has rows in every table', async () => {
  const services = await openTestServices(
    createFixtureDevice(MIGRATIONS.length),
  );

  expect(pickBy(await readTables(services), isEmpty)).toEqual({});
});
