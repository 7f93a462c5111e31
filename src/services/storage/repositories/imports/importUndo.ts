import { sql, type SqlBool } from 'kysely';
import type { StatementImport } from '../../../../domain/statementImport';
import type { Database } from '../../schema';
import { selectJsonList } from '../../sqlHelpers';

/** The row's transaction or fee was saved again, or a later import matched it. */
function buildEditedCondition({ id, createdAt }: StatementImport) {
  return sql<SqlBool>`(
    EXISTS (
      SELECT 1 FROM transactions
      WHERE id = importedRows.feeTransactionId AND updatedAt <> ${createdAt}
    ) OR effect <> 'linked' AND (
      EXISTS (
        SELECT 1 FROM transactions
        WHERE (id = importedRows.transactionId OR parentId = importedRows.transactionId)
          AND updatedAt <> ${createdAt}
      ) OR EXISTS (
        SELECT 1 FROM importedRows later
        WHERE later.transactionId = importedRows.transactionId AND +later.importId > ${id}
      )
    )
  )`;
}

export async function countEditedRows(
  db: Database,
  statementImport: StatementImport,
): Promise<number> {
  const { count } = await db
    .selectFrom('importedRows')
    .select(db.fn.countAll<number>().as('count'))
    .where('importId', '=', statementImport.id)
    .where(buildEditedCondition(statementImport))
    .executeTakeFirstOrThrow();
  return count;
}

/** Last imported first, which is the order that invoice payments must be undone in. */
export function listRowsToUndo(
  db: Database,
  statementImport: StatementImport,
  isKeepingEdited: boolean,
) {
  return db
    .selectFrom('importedRows')
    .select(['sequence', 'effect', 'previousRate', 'previousCurrency'])
    .select(['transactionId', 'feeTransactionId'])
    .where('importId', '=', statementImport.id)
    .$if(isKeepingEdited, query =>
      query.where(build => build.not(buildEditedCondition(statementImport))),
    )
    .orderBy('sequence', 'desc')
    .execute();
}

export type RowToUndo = Awaited<ReturnType<typeof listRowsToUndo>>[number];

export async function removeImportBatch(
  db: Database,
  rowSequences: number[],
  transactionIds: string[],
) {
  await db
    .deleteFrom('importedRows')
    .where('sequence', 'in', selectJsonList(rowSequences))
    .execute();
  await db
    .deleteFrom('transactions')
    .where('id', 'in', selectJsonList(transactionIds))
    .execute();
}
