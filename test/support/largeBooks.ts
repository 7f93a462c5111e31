import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { BYTES_PER_MEGABYTE } from '../../src/domain/fileSize';
import { saveBusiness } from '../../src/services/commands/businesses';
import { saveContact } from '../../src/services/commands/contacts';
import { saveTransaction } from '../../src/services/commands/transactions/saveTransaction';
import { listSourceTables } from '../../src/services/storage/bulk/sourceTables';
import { listCategories } from '../../src/services/storage/repositories/categories';
import { TODAY } from '../standIns/nodeDevice';

const ATTACHMENT_BYTES = 9 * BYTES_PER_MEGABYTE;
const HISTORY_DAY_COUNT = 3650;

/** Copies the first transaction, spread over ten years with varied amounts and notes. */
async function copyFirstTransaction(db, copyCount: number) {
  const tables = await listSourceTables(db);
  const { columns } = tables.find(({ name }) => name === 'transactions');
  const amount = sql`100 + copyIndex * 37 % 90000`;
  const notes = sql`'order ' || copyIndex || ' of paper and ink'`;
  const overrides = {
    sequence: sql`NULL`,
    id: sql`substr(id, 1, 24) || format('%012x', copyIndex)`,
    date: sql`date(date, (copyIndex * ${sql.lit(HISTORY_DAY_COUNT)} / ${sql.lit(copyCount)} - ${sql.lit(HISTORY_DAY_COUNT)}) || ' days')`,
    amount,
    baseAmount: amount,
    notes,
    searchText: notes,
  };
  await sql`
    WITH RECURSIVE copies (copyIndex) AS (
      SELECT 1 UNION ALL SELECT copyIndex + 1 FROM copies WHERE copyIndex < ${copyCount}
    )
    INSERT INTO transactions (${sql.join(columns.map(column => sql.id(column)))})
    SELECT ${sql.join(columns.map(column => overrides[column] ?? sql.id(column)))}
    FROM copies, transactions WHERE sequence = 1`.execute(db);
}

export async function seedLargeBooks(
  services,
  { attachmentCount, transactionCount },
) {
  const { id: businessId } = await saveBusiness(services, {
    name: 'Studio',
    baseCurrency: 'USD',
  });
  const vendor = await saveContact(services, {
    businessId,
    kind: 'vendor',
    name: 'Paper Mill',
  });
  const categories = await listCategories(services.db, [businessId]);
  const expense = {
    businessId,
    type: 'expense',
    amount: '12.50',
    date: TODAY,
    contactId: vendor.id,
    categoryId: categories.find(({ name }) => name === 'Travel').id,
  } as const;

  await saveTransaction(services, expense);
  await copyFirstTransaction(
    services.db,
    transactionCount - attachmentCount - 1,
  );
  for (let index = 0; index < attachmentCount; index += 1) {
    const path = 'cache/scan.pdf';
    await services.files.write(
      path,
      randomBytes(ATTACHMENT_BYTES).toString('base64'),
      'base64',
    );
    await saveTransaction(services, {
      ...expense,
      attachments: [
        {
          path,
          name: 'scan.pdf',
          mimeType: 'application/pdf',
          sizeBytes: ATTACHMENT_BYTES,
        },
      ],
    });
  }
}
