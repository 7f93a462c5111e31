import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { UserError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import type {
  ImportedRow,
  StatementImport,
} from '../../../domain/statementImport';
import {
  buildTransaction,
  type TransactionFields,
} from '../../../domain/transactions/buildTransaction';
import type { Transaction } from '../../../domain/transactions/transaction';
import type { ProgressListener } from '../../concurrency/progress';
import { isImportedRow } from '../../statements/planning/summarizePlan';
import type { ImportPlan, PlannedRow } from '../../statements/planning/types';
import { insertImportBatch } from '../../storage/repositories/imports/importedRows';
import { convertToTransfers } from '../../storage/repositories/imports/importedTransfers';
import {
  insertStatementImport,
  listStatementImports,
  upsertLayoutSettings,
} from '../../storage/repositories/imports/statementImports';
import { ensureSystemCategory } from '../categories';
import {
  type CommandContext,
  type CommandServices,
  runInTransaction,
} from '../defineCommand';
import { storeLastRate } from '../storeLastRate';
import { applyMatch } from './applyMatch';
import {
  type RowEffect,
  toFeeFields,
  toImportedRow,
  toTransactionFields,
} from './buildRecords';
import { createNamedRecords } from './namedRecords';
import { writeInBatches } from './writeInBatches';

interface ImportInput {
  plan: ImportPlan;
  /** Throwing from it rolls the import back. */
  onProgress?: ProgressListener;
}

/** Running one plan twice, or after an undo, would repeat or miss rows. */
async function assertPlanIsCurrent({ db }: CommandContext, plan: ImportPlan) {
  const imports = await listStatementImports(db, [plan.file.businessId]);
  if (
    !isEqual(
      imports.map(({ id }) => id),
      plan.earlierImportIds,
    )
  ) {
    throw new UserError('statements.errors.stalePlan');
  }
}

async function importBatch(
  context: CommandContext,
  statementImport: StatementImport,
  baseCurrency: string,
  rows: PlannedRow[],
) {
  const { businessId } = statementImport;
  const transactions: Transaction[] = [];
  const importedRows: ImportedRow[] = [];
  const feeCategory = rows.some(row => row.fee !== 0)
    ? await ensureSystemCategory(context, businessId, 'bankFees')
    : null;

  function addTransaction(fields: TransactionFields): string {
    const transaction = buildTransaction(fields, baseCurrency, context.now);
    transactions.push(transaction);
    return transaction.id;
  }

  for (const row of rows) {
    const rowEffect: RowEffect = row.match
      ? await applyMatch(context, row, row.match)
      : {
          effect: 'added',
          transactionId: addTransaction(toTransactionFields(row, businessId)),
          isFeeBooked: false,
          previousRate: null,
          previousCurrency: null,
        };
    const feeTransactionId =
      feeCategory && row.fee !== 0 && !rowEffect.isFeeBooked
        ? addTransaction(toFeeFields(row, rowEffect.transactionId, feeCategory))
        : null;
    importedRows.push(
      toImportedRow(row, statementImport, rowEffect, feeTransactionId),
    );
  }
  await insertImportBatch(context.db, transactions, importedRows);
}

async function storeAnswers(context: CommandContext, plan: ImportPlan) {
  await upsertLayoutSettings(
    context.db,
    plan.layoutKey,
    JSON.stringify(plan.settings),
  );
  // Sumleaf's CSV holds old rates, which must not replace the last one used.
  if (plan.file.format !== 'sumleaf') {
    for (const row of uniqBy(plan.rows, ({ currency }) => currency)) {
      await storeLastRate(context, plan.baseCurrency, row);
    }
  }
}

/** Carries out a plan from `planImport`, in one SQL transaction. */
export function importStatement(
  services: CommandServices,
  { plan, onProgress }: ImportInput,
): Promise<StatementImport> {
  return runInTransaction(services, async context => {
    const { db } = context;
    await assertPlanIsCurrent(context, plan);
    const rows = plan.rows.filter(isImportedRow);
    const newRows = rows.filter(row => row.outcome === 'new');
    const statementImport: StatementImport = {
      ...plan.file,
      id: createId(),
      firstDate: plan.range.from,
      lastDate: plan.range.to,
      addedCount: newRows.length,
      matchedCount: rows.length - newRows.length,
      isUndone: false,
      createdAt: context.now,
    };

    await insertStatementImport(db, statementImport);
    await createNamedRecords(db, statementImport, newRows);
    await writeInBatches(
      rows,
      batch => importBatch(context, statementImport, plan.baseCurrency, batch),
      onProgress,
    );
    if (newRows.some(row => Number(row.source.sumleaf?.taxAmount) > 0)) {
      await ensureSystemCategory(context, plan.file.businessId, 'taxPayment');
    }
    if (plan.isConvertingEarlierTransfers) {
      await convertToTransfers(db, statementImport.id, plan.earlierTransferIds);
    }
    await storeAnswers(context, plan);
    return statementImport;
  });
}
