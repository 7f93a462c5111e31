import { idInputSchema } from '../../../domain/validation';
import { getSettlement } from '../../storage/repositories/invoices/settlements';
import {
  getTransaction,
  removeTransaction,
} from '../../storage/repositories/transactions/transactions';
import { defineCommand } from '../defineCommand';
import { undoSettlement } from '../invoices/undoSettlement';
import { repriceStock } from '../stock/repriceStock';
import { reverseTransactionMovements } from '../stock/reverseMovements';
import { undoStockLoss } from '../stock/stockLosses';

/** Also reverses what the transaction did to stock or to its invoice. */
export const deleteTransaction = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const { source, itemId, date } = await getTransaction(context.db, id);
    if (source === 'manual') {
      await reverseTransactionMovements(context, [id]);
      await removeTransaction(context.db, id);
    } else if (itemId === null) {
      const settlement = await getSettlement(context.db, 'transactionId', id);
      await undoSettlement(context, { id: settlement.id });
    } else if (source === 'restock') {
      await removeTransaction(context.db, id);
      await repriceStock(context, itemId);
    } else {
      await undoStockLoss(context, itemId, date);
    }
  },
);
