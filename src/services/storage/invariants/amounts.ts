import { sql } from 'kysely';
import { defineInvariant } from './defineInvariant';
import { isDecimal } from './values';

/** `columnsByMember` gives the column that each member of the parts must add up to. */
function selectMismatchedTaxParts(
  table: string,
  columnsByMember: Record<string, string>,
) {
  const readMember = (name: string) =>
    sql`(taxParts ->> (part.fullkey || ${sql.lit(`.${name}`)}))`;
  const sumConditions = Object.entries(columnsByMember).map(
    ([member, column]) => sql`sum(${readMember(member)}) = ${sql.ref(column)}`,
  );
  return sql`SELECT 1 FROM ${sql.table(table)} WHERE taxParts NOT NULL AND (
    SELECT json_type(taxParts) = 'array' AND ${sql.join(sumConditions, sql` AND `)}
      AND min((${isDecimal(readMember('taxPct'))}) IS TRUE)
    FROM json_each(taxParts) AS part
  ) IS NOT TRUE`;
}

export const AMOUNT_INVARIANTS = {
  baseAmountsMatch: defineInvariant(
    sql`SELECT 1 FROM transactions WHERE baseAmount <> amount
      AND currency = (SELECT baseCurrency FROM businesses WHERE id = businessId)`,
    sql`SELECT 1 FROM invoices WHERE (baseTotal <> total OR baseBalance <> balance)
      AND currency = (SELECT baseCurrency FROM businesses WHERE id = businessId)`,
  ),

  taxPartsMatchAmounts: defineInvariant(
    selectMismatchedTaxParts('transactions', {
      amount: 'amount',
      taxAmount: 'taxAmount',
      baseAmount: 'baseAmount',
      baseTaxAmount: 'baseTaxAmount',
    }),
    selectMismatchedTaxParts('invoices', {
      amount: 'total',
      taxAmount: 'taxTotal',
      baseAmount: 'baseTotal',
      baseTaxAmount: 'baseTaxTotal',
    }),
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
