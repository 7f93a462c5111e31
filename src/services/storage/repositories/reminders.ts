import type { IsoDate } from '../../../domain/dates/isoDate';
import type { Invoice } from '../../../domain/invoices/invoice';
import type { Item } from '../../../domain/stock/item';
import type { Database } from '../schema';
import { SENT_CLIENT_NAME } from './invoices/invoices';

export interface UnpaidInvoice extends Pick<
  Invoice,
  'id' | 'number' | 'dueDate' | 'balance' | 'currency'
> {
  clientName: string;
}

export type LowStockItem = Pick<Item, 'id' | 'name' | 'quantity'>;

/** Of every business. */
export function listUnpaidInvoicesDueFrom(
  db: Database,
  earliestDueDate: IsoDate,
): Promise<UnpaidInvoice[]> {
  return (
    db
      .selectFrom('invoices')
      .select(['id', 'number', 'dueDate', 'balance', 'currency'])
      .select(SENT_CLIENT_NAME.as('clientName'))
      // Naming the businesses lets SQLite use `invoicesByStatus`.
      .where('businessId', 'in', db.selectFrom('businesses').select('id'))
      .where('kind', '=', 'invoice')
      .where('status', '=', 'sent')
      .where('dueDate', '>=', earliestDueDate)
      .where('balance', '>', 0)
      .execute()
  );
}

/**
 * Low items with no alert yet, whose stock has both risen and fallen. That
 * leaves out an item that was entered low, and one that was never stocked.
 */
export function listItemsAwaitingAlert(db: Database): Promise<LowStockItem[]> {
  return db
    .selectFrom('items')
    .select(['id', 'name', 'quantity'])
    .where('isLowStock', '=', true)
    .where('isLowAlertSent', '=', false)
    .where(({ and, exists, selectFrom }) => {
      const movements = selectFrom('stockMovements')
        .select('sequence')
        .whereRef('itemId', '=', 'items.id');
      return and([
        exists(movements.where('stockChange', '>', 0)),
        exists(movements.where('stockChange', '<', 0)),
      ]);
    })
    .orderBy('quantity')
    .execute();
}

export async function markLowAlertsSent(db: Database, itemIds: string[]) {
  await db
    .updateTable('items')
    .set({ isLowAlertSent: true })
    .where('id', 'in', itemIds)
    .execute();
}
