import { sql } from 'kysely';
import type { Contact } from '../../../../domain/contact';
import type { IsoDate } from '../../../../domain/dates/isoDate';
import {
  buildStatementAccounts,
  type StatementEntry,
} from '../../../../domain/receivables/clientStatement';
import type { Database } from '../../schema';
import { getContact } from '../contacts';

export interface ClientStatementSelection {
  contactId: string;
  /** Null selects the whole history. */
  startDate: IsoDate | null;
}

/** Income that was received at once was never owed, so `sales` omits it. */
async function listStatementEntries(db: Database, { id, businessId }: Contact) {
  const { rows } = await sql<StatementEntry>`
    WITH billed AS (
      SELECT id, number, issueDate, dueDate, total, balance, currency FROM invoices
      WHERE contactId = ${id} AND kind = 'invoice' AND status NOT IN ('draft', 'void')
    ), sales AS MATERIALIZED (
      SELECT id, status, date, saleDate, dueDate, amount, currency FROM transactions
      WHERE businessId = ${businessId} AND contactId = ${id}
        AND (pendingIncome > 0 OR (income > 0 AND saleDate NOT NULL))
    )
    SELECT 'invoice' AS kind, id AS recordId, number, issueDate AS date,
      iif(balance > 0, dueDate, NULL) AS dueDate, total AS amount, currency
    FROM billed
    UNION ALL
    SELECT settlements.kind, document.id, document.number, date, NULL, -amount, billed.currency
    FROM billed
    JOIN settlements ON settlements.invoiceId = billed.id
    JOIN invoices AS document ON document.id = coalesce(creditNoteId, billed.id)
    WHERE amount > 0
    UNION ALL
    SELECT 'refund', billed.id, number, refund.date, NULL, refund.amount, billed.currency
    FROM billed
    JOIN settlements ON settlements.invoiceId = billed.id
    JOIN transactions AS refund ON refund.id = settlements.transactionId
    WHERE settlements.kind = 'creditNote' AND refund.isRefund
    UNION ALL
    SELECT 'sale', id, NULL, coalesce(saleDate, date),
      iif(status = 'pending', dueDate, NULL), amount, currency
    FROM sales
    UNION ALL
    SELECT 'salePayment', id, NULL, date, NULL, -amount, currency
    FROM sales WHERE status = 'received'`.execute(db);
  return rows;
}

export async function getClientStatement(
  db: Database,
  { contactId, startDate }: ClientStatementSelection,
) {
  const client = await getContact(db, contactId);
  const entries = await listStatementEntries(db, client);
  return { client, accounts: buildStatementAccounts(entries, startDate) };
}
