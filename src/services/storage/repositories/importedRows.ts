import { sql, type SqlBool } from 'kysely';
import type { DateRange } from '../../../domain/dates/isoDate';
import type { DecimalText } from '../../../domain/money/decimal';
import type { ImportedRow } from '../../../domain/statementImport';
import type { Transaction } from '../../../domain/transactions/transaction';
import { selectJsonList } from '../jsonList';
import type { Database } from '../schema';
import { toTransactionRow } from './transactions';

/** A match whose transaction was deleted is forgotten, so its row can be imported again. */
function selectEarlierRows(
  db: Database,
  importIds: string[],
  range: DateRange,
) {
  return db
    .selectFrom('importedRows')
    .select(['sequence', 'importId', 'effect', 'transactionId', 'date'])
    .select(['statedAmount', 'statedCurrency', 'accountId', 'bankId'])
    .select(['hint', 'keywords', 'categorizedAt'])
    .where('importId', 'in', selectJsonList(importIds))
    .where(build => build.between('date', range.from, range.to))
    .where(sql<SqlBool>`(effect = 'added' OR transactionId NOT NULL)`);
}

export async function countRowsInRange(
  db: Database,
  importId: string,
  range: DateRange,
): Promise<number> {
  const { count } = await db
    .selectFrom('importedRows')
    .select(db.fn.countAll<number>().as('count'))
    .where('importId', '=', importId)
    .where(build => build.between('date', range.from, range.to))
    .executeTakeFirstOrThrow();
  return count;
}

export function listRowsByAmount(
  db: Database,
  importIds: string[],
  range: DateRange,
  amounts: DecimalText[],
) {
  // The unary plus keeps this one index scan, instead of a search for each amount.
  return selectEarlierRows(db, importIds, range)
    .where(sql`+statedAmount`, 'in', selectJsonList(amounts))
    .execute();
}

export type EarlierRow = Awaited<ReturnType<typeof listRowsByAmount>>[number];

export function listPayoutRows(
  db: Database,
  importIds: string[],
  range: DateRange,
): Promise<EarlierRow[]> {
  return selectEarlierRows(db, importIds, range)
    .where('hint', '=', 'payout')
    .execute();
}

/** The caller sizes the batch to stay within SQLite's 32,766 parameters. */
export async function insertImportBatch(
  db: Database,
  transactions: Transaction[],
  rows: ImportedRow[],
) {
  if (transactions.length > 0) {
    await db
      .insertInto('transactions')
      .values(transactions.map(toTransactionRow))
      .execute();
  }
  await db.insertInto('importedRows').values(rows).execute();
}
