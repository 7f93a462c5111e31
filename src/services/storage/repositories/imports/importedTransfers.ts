import { sql } from 'kysely';
import type { Database } from '../../schema';
import { selectJsonList } from '../../sqlHelpers';

// These updates leave `updatedAt` alone, so that they do not count as the owner's edits.

const TRANSFER_CATEGORY_ID = sql<string>`(
  SELECT id FROM categories WHERE businessId = transactions.businessId
    AND systemKey = iif(transactions.type = 'income', 'transferIn', 'transferOut')
)`;

function selectConvertible(db: Database, transactionIds: string[]) {
  return db
    .selectFrom('transactions')
    .where('id', 'in', selectJsonList(transactionIds))
    .where('treatment', '=', 'standard')
    .where('isRefund', '=', false)
    .where('soldItemsCost', '=', 0);
}

/** Those of `transactionIds` that count in profit and can become transfers. */
export async function listConvertibleIds(
  db: Database,
  transactionIds: string[],
): Promise<string[]> {
  const rows = await selectConvertible(db, transactionIds)
    .select('id')
    .execute();
  return rows.map(row => row.id);
}

export async function convertToTransfers(
  db: Database,
  importId: string,
  transactionIds: string[],
) {
  const convertible = selectConvertible(db, transactionIds);
  await db
    .replaceInto('importedTransfers')
    .columns(['transactionId', 'previousCategoryId', 'importId'])
    .expression(
      convertible.select([
        'id',
        'categoryId',
        sql.val(importId).as('importId'),
      ]),
    )
    .execute();
  await db
    .updateTable('transactions')
    .set({ categoryId: TRANSFER_CATEGORY_ID, treatment: 'outsideProfit' })
    .where('id', 'in', convertible.select('id'))
    .execute();
}

/** Skips a transaction that the owner has moved out of the transfer category since. */
export async function revertTransfers(db: Database, importId: string) {
  await sql`
    UPDATE transactions
    SET categoryId = previous.id, treatment = coalesce(previous.treatment, 'standard')
    FROM importedTransfers LEFT JOIN categories previous ON previous.id = previousCategoryId
    WHERE importId = ${importId} AND transactions.id = transactionId
      AND transactions.categoryId = ${TRANSFER_CATEGORY_ID}
      AND transactions.type = coalesce(previous.type, transactions.type)`.execute(
    db,
  );
}
