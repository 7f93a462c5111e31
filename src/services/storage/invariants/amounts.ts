import { sql } from 'kysely';
import { defineInvariant } from './defineInvariant';

export const AMOUNT_INVARIANTS = {
  baseAmountsMatch: defineInvariant(
    sql`SELECT 1 FROM transactions WHERE baseAmount <> amount
      AND currency = (SELECT baseCurrency FROM businesses WHERE id = businessId)`,
    sql`SELECT 1 FROM invoices WHERE (baseTotal <> total OR baseBalance <> balance)
      AND currency = (SELECT baseCurrency FROM businesses WHERE id = businessId)`,
  ),

  balancesMatchSettlements: defineInvariant(
    sql`SELECT 1 FROM (
      SELECT invoices.kind, status, total, balance,
        count(settlements.id) AS settlementCount,
        coalesce(sum(settlements.amount), 0) AS settledAmount
      FROM invoices LEFT JOIN settlements ON settlements.invoiceId = invoices.id
      GROUP BY invoices.id
    ) WHERE NOT CASE
      WHEN kind <> 'invoice' OR status IN ('draft', 'void') THEN settlementCount = 0
      WHEN status = 'sent'
        THEN balance = total - settledAmount AND (balance > 0 OR settlementCount = 0)
      ELSE settlementCount > 0 AND settledAmount >= total END`,
  ),

  paymentsMatchIncome: defineInvariant(
    sql`SELECT 1 FROM settlements payment
      LEFT JOIN transactions income
        ON income.id = payment.transactionId AND income.invoiceId = payment.invoiceId
      WHERE payment.kind = 'payment' AND payment.amount <> coalesce(income.amount, 0)`,
    sql`SELECT 1 FROM transactions WHERE source = 'invoicePayment'
      AND NOT EXISTS (SELECT 1 FROM settlements WHERE transactionId = transactions.id)`,
  ),

  creditNotesMatchSettlements: defineInvariant(
    sql`SELECT 1 FROM invoices note
      LEFT JOIN settlements ON settlements.creditNoteId = note.id
      WHERE iif(
        note.status = 'issued',
        settlements.invoiceId IS NOT note.parentId OR settlements.amount IS NOT note.total,
        settlements.id NOT NULL
      )`,
  ),
};
