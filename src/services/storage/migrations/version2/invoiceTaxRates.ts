import { sql } from 'kysely';
import attempt from 'lodash/attempt';
import groupBy from 'lodash/groupBy';
import isError from 'lodash/isError';
import { buildDocumentTaxParts } from '../../../../domain/invoices/pricing';
import {
  replaySettlements,
  toTransactionAmounts,
} from '../../../../domain/invoices/shares';
import { calculateTotals } from '../../../../domain/invoices/totals';
import type { DecimalText } from '../../../../domain/money/decimal';
import { convertToBase, type MinorUnits } from '../../../../domain/money/money';
import { resolveTaxRates } from '../../../../domain/transactions/taxRates';
import type { Database } from '../../schema';

/** A record with a malformed number is left without rates, so that its books still open. */
function flatMapValid<Row, Result>(
  rows: Row[],
  mapRow: (row: Row) => Result[],
): Result[] {
  return rows.flatMap(row => {
    const results = attempt(() => mapRow(row));
    return isError(results) ? [] : results;
  });
}

function createConverter(
  { currency, baseCurrency }: { currency: string; baseCurrency: string },
  fxRateToBase: DecimalText,
) {
  return (amount: MinorUnits) =>
    convertToBase({ amount, currency }, fxRateToBase, baseCurrency);
}

async function listSplitDocuments(db: Database) {
  const documents = await db
    .selectFrom('invoices')
    .innerJoin('businesses', 'businesses.id', 'businessId')
    .select(['invoices.id', 'parentId', 'currency', 'baseCurrency'])
    .select(['fxRateToBase', 'taxPct', 'isTaxIncluded', 'discount'])
    .select(['total', 'taxTotal', 'soldItemsCost'])
    .execute();
  const lines = await db
    .selectFrom('invoiceLines')
    .select(['invoiceId', 'quantity', 'unitPrice', 'taxPct'])
    .execute();
  const linesById = groupBy(lines, 'invoiceId');
  return flatMapValid(documents, document => {
    const totals = calculateTotals(linesById[document.id] ?? [], document);
    const taxParts = buildDocumentTaxParts(
      totals,
      createConverter(document, document.fxRateToBase),
    );
    const isExact =
      totals.total === document.total && totals.taxTotal === document.taxTotal;
    return isExact ? [{ ...document, taxParts }] : [];
  });
}

async function listSplitTransactions(
  db: Database,
  documents: Awaited<ReturnType<typeof listSplitDocuments>>,
) {
  const settlements = await db
    .selectFrom('settlements')
    .leftJoin('transactions', 'transactions.id', 'transactionId')
    .select(['settlements.invoiceId', 'kind', 'settlements.amount'])
    .select(['creditNoteId', 'transactionId', 'fxRateToBase'])
    .orderBy('settlements.sequence')
    .execute();
  const settlementsById = groupBy(settlements, 'invoiceId');
  const childrenById = groupBy(documents, 'parentId');
  const taxedDocuments = documents.filter(({ taxParts }) => taxParts !== null);
  return flatMapValid(taxedDocuments, invoice => {
    const { bookings } = replaySettlements(
      invoice,
      settlementsById[invoice.id] ?? [],
      childrenById[invoice.id] ?? [],
    );
    return bookings.map(({ settlement, share }) => {
      const amounts = toTransactionAmounts(share);
      const toBase = createConverter(
        invoice,
        settlement.fxRateToBase ?? invoice.fxRateToBase,
      );
      return {
        ...amounts,
        ...resolveTaxRates(amounts, toBase),
        id: settlement.transactionId,
      };
    });
  });
}

/**
 * The rates of a document, its payments and its refunds follow from its lines.
 * Other transactions get none, since several rates can give one rounded amount.
 */
export async function storeInvoiceTaxRates(db: Database) {
  const documents = await listSplitDocuments(db);
  const transactions = await listSplitTransactions(db, documents);
  await sql`UPDATE invoices SET taxParts = value ->> 'taxParts'
    FROM json_each(${JSON.stringify(documents)})
    WHERE invoices.id = value ->> 'id'`.execute(db);
  await sql`UPDATE transactions SET taxPct = value ->> 'taxPct', taxParts = value ->> 'taxParts'
    FROM json_each(${JSON.stringify(transactions)})
    WHERE transactions.id = value ->> 'id'
      AND amount = value ->> 'amount' AND taxAmount = value ->> 'taxAmount'`.execute(
    db,
  );
}
