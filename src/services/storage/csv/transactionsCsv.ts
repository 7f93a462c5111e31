import { sql } from 'kysely';
import type { Business } from '../../../domain/business';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { getOverdueCutoff } from '../../../domain/dates/overdue';
import { formatBoolean, formatPlain, formatText } from './cells';
import type { CsvTable } from './csvTable';
import { createLinkColumns, createLookupColumns } from './linkTables';
import { formatMoney, formatMoneyIn, formatTaxParts } from './moneyCells';

// Tax takes the amount's sign too, so that a refund lowers its column's sum.
const IS_MONEY_OUT = sql`(transactions.type = 'income') = transactions.isRefund`;

/** The rows of one business. With its id and currency as constants, each row takes less work. */
export function createTransactionsCsv(
  { id, baseCurrency }: Business,
  today: IsoDate,
): CsvTable {
  const signedMoney = { isNegated: IS_MONEY_OUT, usualCurrency: baseCurrency };
  return {
    fileName: 'transactions.csv',
    table: 'transactions',
    condition: sql`transactions.businessId = ${id}`,
    keyColumns: ['date', 'sequence'],
    columns: {
      id: formatPlain('transactions.id'),
      ...createLookupColumns('business', 'businesses', sql.lit(id)),
      date: formatPlain('transactions.date'),
      type: formatPlain('transactions.type'),
      is_refund: formatBoolean('transactions.isRefund'),
      amount: formatMoney(
        'transactions.amount',
        'transactions.currency',
        signedMoney,
      ),
      currency: formatPlain('transactions.currency'),
      exchange_rate: formatPlain('transactions.fxRateToBase'),
      base_amount: formatMoneyIn(
        baseCurrency,
        'transactions.baseAmount',
        IS_MONEY_OUT,
      ),
      base_currency: formatPlain(sql.lit(baseCurrency)),
      tax_amount: formatMoney(
        'transactions.taxAmount',
        'transactions.currency',
        signedMoney,
      ),
      base_tax_amount: formatMoneyIn(
        baseCurrency,
        'transactions.baseTaxAmount',
        IS_MONEY_OUT,
      ),
      cost_of_goods: formatMoneyIn(baseCurrency, 'transactions.costOfGoods'),
      ...createLinkColumns('category', 'categories', 'transactions.categoryId'),
      outside_profit: formatBoolean(
        sql`transactions.treatment IN ('outsideProfit', 'restock')`,
      ),
      ...createLinkColumns('contact', 'contacts', 'transactions.contactId'),
      ...createLookupColumns('project', 'projects', 'transactions.projectId'),
      status: formatPlain(sql`iif(
        transactions.status = 'pending' AND transactions.dueDate <= ${sql.lit(getOverdueCutoff(today))},
        'overdue', transactions.status)`),
      due_date: formatPlain('transactions.dueDate'),
      sale_date: formatPlain('transactions.saleDate'),
      deductible: formatBoolean('transactions.isDeductible'),
      ...createLookupColumns('invoice', 'invoices', 'transactions.invoiceId'),
      source: formatPlain('transactions.source'),
      notes: formatText('transactions.notes'),
      created_at: formatPlain('transactions.createdAt'),
      updated_at: formatPlain('transactions.updatedAt'),
      tax_percent: formatPlain('transactions.taxPct'),
      tax_by_rate: formatTaxParts('transactions'),
    },
  };
}

export const ATTACHMENTS_CSV: CsvTable = {
  fileName: 'attachments.csv',
  table: 'storedFiles',
  condition: sql`storedFiles.transactionId NOT NULL`,
  joins: { transactions: 'storedFiles.transactionId' },
  columns: {
    id: formatPlain('storedFiles.id'),
    transaction_id: formatPlain('storedFiles.transactionId'),
    transaction_date: formatPlain('transactions.date'),
    name: formatText('storedFiles.name'),
    mime_type: formatText('storedFiles.mimeType'),
    size_bytes: formatPlain('storedFiles.sizeBytes'),
  },
};
