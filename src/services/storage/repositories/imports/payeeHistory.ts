import { sql, type SqlBool } from 'kysely';
import { TRANSACTION_TYPES } from '../../../../domain/transactions/transaction';
import type { Database } from '../../schema';
import { selectJsonList, sumColumn } from '../../sqlHelpers';

// The unary plus keeps the planner on the payee index.
function buildBusinessCondition(businessId: string) {
  return sql<SqlBool>`+importId IN (SELECT id FROM statementImports WHERE businessId = ${businessId})`;
}

/** For each payee and direction: the row that the owner categorized last, or else the newest. */
export function listPayeeHistory(
  db: Database,
  businessId: string,
  payeeKeys: string[],
) {
  const latestSequences = sql<number>`(
    SELECT (
      SELECT sequence FROM importedRows
      WHERE payeeKey = payee.value AND isMoneyIn = direction.value
        AND +transactionId NOT NULL AND ${buildBusinessCondition(businessId)}
      ORDER BY categorizedAt DESC, sequence DESC LIMIT 1
    )
    FROM json_each(${JSON.stringify(payeeKeys)}) payee, json_each('[0, 1]') direction
  )`;
  return db
    .selectFrom('importedRows')
    .innerJoin('transactions', 'transactions.id', 'transactionId')
    .select(['payeeKey', 'hint', 'categorizedAt'])
    .select(['type', 'isRefund', 'categoryId', 'treatment'])
    .where('importedRows.sequence', 'in', latestSequences)
    .execute();
}

/** What earlier imports paid to each payee, transfers aside. */
export function listPayeeSpending(
  db: Database,
  businessId: string,
  payeeKeys: string[],
) {
  return db
    .selectFrom('importedRows')
    .innerJoin('transactions', 'transactions.id', 'transactionId')
    .select(['payeeKey', sumColumn('amount').as('amount')])
    .where('payeeKey', 'in', selectJsonList(payeeKeys))
    .where('isMoneyIn', '=', false)
    .where(buildBusinessCondition(businessId))
    .where('type', '=', 'expense')
    .where('treatment', '<>', 'outsideProfit')
    .groupBy('payeeKey')
    .execute();
}

/** The newest categorized income and expense of each contact. */
export function listContactCategories(
  db: Database,
  businessId: string,
  contactIds: string[],
) {
  const latestSequences = sql<number>`(
    SELECT (
      SELECT sequence FROM transactions
      WHERE businessId = ${businessId} AND contactId = contact.value
        AND transactions.type = transactionType.value AND +categoryId NOT NULL
      ORDER BY date DESC LIMIT 1
    )
    FROM json_each(${JSON.stringify(contactIds)}) contact,
      json_each(${JSON.stringify(TRANSACTION_TYPES)}) transactionType
  )`;
  return db
    .selectFrom('transactions')
    .select(['contactId as key', 'type', 'categoryId'])
    .where('sequence', 'in', latestSequences)
    .execute();
}

/** The newest categorized income and expense whose folded notes are one of `texts`. */
export function listNoteCategories(
  db: Database,
  businessId: string,
  texts: string[],
) {
  // Beside `max`, SQLite takes the other columns from the row that has the maximum.
  return db
    .selectFrom('transactions')
    .select(['searchText as key', 'type', 'categoryId'])
    .select(db.fn.max('sequence').as('sequence'))
    .where(sql`+businessId`, '=', businessId)
    .where('searchText', 'in', selectJsonList(texts))
    .where('categoryId', 'is not', null)
    .where('parentId', 'is', null)
    .groupBy(['searchText', 'type'])
    .execute();
}
