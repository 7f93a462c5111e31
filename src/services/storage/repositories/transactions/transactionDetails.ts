import type { TransactionDetails } from '../../../../domain/transactions/transactionDetails';
import type { Database } from '../../schema';
import { listOwnedMovements } from '../stock/stockMovements';
import { listAttachments } from '../storedFiles';
import { getTransaction } from './transactions';

export async function getTransactionDetails(
  db: Database,
  id: string,
): Promise<TransactionDetails> {
  return {
    transaction: await getTransaction(db, id),
    attachments: await listAttachments(db, id),
    movements: await listOwnedMovements(db, { column: 'transactionId', id }),
  };
}
