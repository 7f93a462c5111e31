import { sql } from 'kysely';
import type { Database } from '../../schema';

const PAGE_SIZE = 50;

// An adjustment owns no transaction, but its day may have a stock loss. The
// unary plus makes the planner search by item instead of by date.
const SOURCE_TRANSACTION_ID = sql<string>`iif(
  movement.kind = 'adjustment',
  (SELECT id FROM transactions
    WHERE businessId = movement.businessId AND itemId = movement.itemId
      AND +date = movement.date AND source = 'stockLoss'),
  movement.transactionId
)`;

/** Last recorded first. The cursor is the `sequence` of the previous page's last row. */
export async function listMovementPage(
  db: Database,
  itemId: string,
  cursor: number | null = null,
) {
  const rows = await db
    .selectFrom('stockMovements as movement')
    .leftJoin('transactions as source', join =>
      join.on('source.id', '=', SOURCE_TRANSACTION_ID),
    )
    .leftJoin('invoices', 'invoices.id', 'movement.invoiceId')
    .leftJoin('contacts', join =>
      join.on(
        'contacts.id',
        '=',
        sql`coalesce(source.contactId, invoices.contactId)`,
      ),
    )
    .select(['movement.id', 'movement.sequence', 'movement.businessId'])
    .select(['movement.kind', 'movement.date', 'movement.invoiceId'])
    .select(['movement.quantity', 'movement.unitCost'])
    .select([
      'source.id as transactionId',
      'source.source as transactionSource',
      'invoices.number as invoiceNumber',
      'contacts.name as contactName',
    ])
    .where('movement.itemId', '=', itemId)
    .where('movement.sequence', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .orderBy('movement.sequence', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return { rows, nextCursor: rows[PAGE_SIZE - 1]?.sequence ?? null };
}

export type MovementListRow = Awaited<
  ReturnType<typeof listMovementPage>
>['rows'][number];
