import { sql } from 'kysely';
import { keyBy, mapValues, pick } from 'lodash';
import { ALL_TIME, toIsoDate } from '../../../src/domain/dates/isoDate';
import { getInvoiceStatus } from '../../../src/domain/invoices/invoice';
import {
  countBusinessRecords,
  listBusinesses,
} from '../../../src/services/storage/repositories/businesses';
import {
  getFigures,
  getOutstanding,
} from '../../../src/services/storage/repositories/reports/figures';
import { listProjectSummaries } from '../../../src/services/storage/repositories/reports/projectSummaries';
import { getTaxByRate } from '../../../src/services/storage/repositories/reports/taxByRate';
import { listItems } from '../../../src/services/storage/repositories/stock/items';
import { listFilterTotals } from '../../../src/services/storage/repositories/transactions/transactionTotals';
import { COUNTERS, getRecentRange, mapById } from '../model/summary';

async function readBusinessSummary({ db, clock }, business) {
  const today = toIsoDate(clock.now());
  const businessIds = [business.id];
  const group = { currency: business.baseCurrency, businessIds };
  const documents = await db
    .selectFrom('invoices')
    .select(['id', 'kind', 'number', 'status', 'dueDate', 'total', 'balance'])
    .where('businessId', '=', business.id)
    .execute();
  const [listTotal] = await listFilterTotals(db, { businessIds }, today);
  const { receipts, purchases } = await getTaxByRate(db, group, ALL_TIME);
  return {
    ...pick(business, 'baseCurrency', ...COUNTERS),
    transactionCount: (await countBusinessRecords(db, business.id))
      .transactions,
    figures: await getFigures(db, group, ALL_TIME),
    listTotal: listTotal?.amount ?? 0,
    taxByRate: mapValues({ receipts, purchases }, totals =>
      mapValues(keyBy(totals, 'taxPct'), 'tax'),
    ),
    recentFigures: await getFigures(db, group, getRecentRange(today)),
    outstanding: await getOutstanding(db, group),
    documents: mapById(documents, document => ({
      ...pick(document, 'number', 'total', 'balance'),
      status: getInvoiceStatus(document, today),
    })),
    items: mapById(await listItems(db, businessIds), item => ({
      ...pick(item, 'quantity', 'isLowStock'),
      unitCost: Number(item.unitCost),
    })),
    projects: mapById(await listProjectSummaries(db, businessIds), project =>
      pick(project, 'income', 'actualCost', 'profit'),
    ),
  };
}

/** What the app shows, in the shape that `summarizeModel` returns. */
export async function readSummary(services) {
  const summary = {};
  for (const business of await listBusinesses(services.db)) {
    summary[business.id] = await readBusinessSummary(services, business);
  }
  return summary;
}

/** Content replaces `path`, which a restore changes. Rejects when a file is missing. */
export async function readStoredFiles({ db, files }) {
  const rows = await db.selectFrom('storedFiles').selectAll().execute();
  return Promise.all(
    rows.map(async ({ path, ...row }) => ({
      ...row,
      content: await files.readBase64(path),
    })),
  );
}

/** Every row of the books by table name, read independently of the backup code. */
export async function readTables(services) {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pragma_table_list
    WHERE schema = 'main' AND type = 'table'
      AND name NOT IN ('sqlite_schema', 'pendingReplacements')
    ORDER BY name`.execute(services.db);
  const tables = {};
  for (const { name } of rows) {
    tables[name] = await services.db.selectFrom(name).selectAll().execute();
  }
  return { ...tables, storedFiles: await readStoredFiles(services) };
}
