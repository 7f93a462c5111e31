import { sql, type SqlBool } from 'kysely';
import type { DateRange, IsoDate } from '../../../../domain/dates/isoDate';
import type { DecimalText } from '../../../../domain/money/decimal';
import type { ImportedRow, RowHint } from '../../../../domain/statementImport';
import type { Transaction } from '../../../../domain/transactions/transaction';
import { insertRows } from '../../bulk/jsonRows';
import type { Database } from '../../schema';
import { selectJsonList } from '../../sqlHelpers';
import { insertTransactions } from '../transactions/transactions';

/** A match whose transaction was deleted is forgotten, so its row can be imported again. */
function selectEarlierRows(db: Database) {
  return db
    .selectFrom('importedRows')
    .select(['sequence', 'importId', 'effect', 'transactionId', 'date'])
    .select(['statedAmount', 'statedCurrency', 'accountId', 'bankId'])
    .select(['hint', 'keywords'])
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

export type AmountSearch = [amount: DecimalText, date: IsoDate];

/** Includes every row with a searched amount within `paddingDays` of its date. */
export function listRowsByAmount(
  db: Database,
  importIds: string[],
  searches: AmountSearch[],
  paddingDays: number,
) {
  const sequences = sql<number>`(
    WITH searches AS MATERIALIZED (
      SELECT value ->> 0 AS amount,
        date(min(value ->> 1), ${`-${paddingDays} days`}) AS fromDate,
        date(max(value ->> 1), ${`+${paddingDays} days`}) AS toDate
      FROM json_each(${JSON.stringify(searches)}) GROUP BY 1
    )
    SELECT sequence FROM statementImports CROSS JOIN searches CROSS JOIN importedRows
    WHERE statementImports.id IN ${selectJsonList(importIds)}
      AND lastDate >= (SELECT min(fromDate) FROM searches)
      AND firstDate <= (SELECT max(toDate) FROM searches)
      AND lastDate >= fromDate AND firstDate <= toDate
      AND importId = statementImports.id AND statedAmount = amount
      AND date BETWEEN fromDate AND toDate
  )`;
  return selectEarlierRows(db).where('sequence', 'in', sequences).execute();
}

export type EarlierRow = Awaited<ReturnType<typeof listRowsByAmount>>[number];

export function listRowsByHint(
  db: Database,
  importIds: string[],
  range: DateRange,
  hint: RowHint,
): Promise<EarlierRow[]> {
  return selectEarlierRows(db)
    .where('importId', 'in', selectJsonList(importIds))
    .where(build => build.between('date', range.from, range.to))
    .where('hint', '=', hint)
    .execute();
}

export async function insertImportBatch(
  db: Database,
  transactions: Transaction[],
  rows: ImportedRow[],
) {
  await insertTransactions(db, transactions);
  await insertRows(db, 'importedRows', rows);
}
