import compact from 'lodash/compact';
import type { ProgressListener } from '../../concurrency/progress';
import { getBusiness } from '../../storage/repositories/businesses';
import { revertTransfers } from '../../storage/repositories/imports/importedTransfers';
import {
  countEditedRows,
  listRowsToUndo,
  removeImportBatch,
  type RowToUndo,
} from '../../storage/repositories/imports/importUndo';
import {
  getActiveImport,
  markImportUndone,
  removeStatementImport,
} from '../../storage/repositories/imports/statementImports';
import { getTransaction } from '../../storage/repositories/transactions/transactions';
import {
  type CommandContext,
  type CommandServices,
  runInTransaction,
} from '../defineCommand';
import { reverseTransactionMovements } from '../stock/reverseMovements';
import { deleteTransaction } from '../transactions/deleteTransaction';
import { storeTransaction } from '../transactions/storeTransaction';
import { removeNamedRecords } from './namedRecords';
import { writeInBatches } from './writeInBatches';

interface UndoImportInput {
  id: string;
  /** Leaves the transactions that `countEditedRows` counts as they are. */
  isKeepingEdited: boolean;
  /** Throwing from it rolls the undo back. */
  onProgress?: ProgressListener;
}

async function returnToPending(
  context: CommandContext,
  id: string,
  { previousRate, previousCurrency }: RowToUndo,
) {
  const income = await getTransaction(context.db, id);
  if (income.status !== 'received' || income.saleDate === null) {
    return;
  }
  const { baseCurrency } = await getBusiness(context.db, income.businessId);
  await storeTransaction(context, baseCurrency, {
    ...income,
    status: 'pending',
    date: income.saleDate,
    saleDate: null,
    fxRateToBase:
      income.currency === previousCurrency ? previousRate : income.fxRateToBase,
  });
}

async function undoBatch(context: CommandContext, rows: RowToUndo[]) {
  for (const row of rows) {
    const { effect, transactionId } = row;
    if (transactionId && effect === 'paidInvoice') {
      await deleteTransaction(context, { id: transactionId });
    } else if (transactionId && effect === 'receivedIncome') {
      await returnToPending(context, transactionId, row);
    }
  }
  const createdIds = compact(
    rows.flatMap(row => [
      row.effect === 'added' && row.transactionId,
      row.feeTransactionId,
    ]),
  );
  await reverseTransactionMovements(context, createdIds);
  await removeImportBatch(
    context.db,
    rows.map(row => row.sequence),
    createdIds,
  );
}

/** Removes what an import created and reverses its matches, in one SQL transaction. */
export function undoImport(
  services: CommandServices,
  { id, isKeepingEdited, onProgress }: UndoImportInput,
): Promise<void> {
  return runInTransaction(services, async context => {
    const { db } = context;
    const statementImport = await getActiveImport(db, id);
    const hasKeptRows =
      isKeepingEdited && (await countEditedRows(db, statementImport)) > 0;
    const rows = await listRowsToUndo(db, statementImport, hasKeptRows);

    await writeInBatches(rows, batch => undoBatch(context, batch), onProgress);
    await revertTransfers(db, id);
    await removeNamedRecords(db, statementImport);
    if (hasKeptRows) {
      await markImportUndone(db, id);
    } else {
      await removeStatementImport(db, id);
    }
  });
}
