import { sql } from 'kysely';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { getOverdueCutoff } from '../../../domain/dates/overdue';
import { formatBoolean, formatPlain, formatText } from './cells';
import type { CsvTable } from './csvTable';
import { BASE_CURRENCY, createLinkColumns } from './linkTables';
import { formatBaseMoney, formatMoney, formatTaxParts } from './moneyCells';

// Tax takes the amount's sign too, so that a refund lowers its column's sum.
const IS_MONEY_OUT = sql`(transactions.type = 'income') = transactions.isRefund`;

export function createTransactionsCsv(today: IsoDate): CsvTable {
  return {
    fileName: 'transactions.csv',
    table: 'transactions',
    keyColumns: ['businessId', 'date', 'sequence'],
    columns: {
      id: formatPlain('transactions.id'),
      ...createLinkColumns('business', 'businesses', 'transactions.businessId'),
      date: formatPlain('transactions.date'),
      type: formatPlain('transactions.type'),
      is_refund: formatBoolean('transactions.isRefund'),
      amount: formatMoney(
        'transactions.amount',
        'transactions.currency',
        IS_MONEY_OUT,
      ),
      currency: formatPlain('transactions.currency'),
      exchange_rate: formatPlain('transactions.fxRateToBase'),
      base_amount: formatBaseMoney('transactions.baseAmount', IS_MONEY_OUT),
      base_currency: formatPlain(BASE_CURRENCY),
      tax_amount: formatMoney(
        'transactions.taxAmount',
        'transactions.currency',
        IS_MONEY_OUT,
      ),
      base_tax_amount: formatBaseMoney(
        'transactions.baseTaxAmount',
        IS_MONEY_OUT,
      ),
      cost_of_goods: formatBaseMoney('transactions.costOfGoods'),
      ...createLinkColumns('category', 'categories', 'transactions.categoryId'),
      outside_profit: formatBoolean(
        sql`transactions.treatment IN ('outsideProfit', 'restock')`,
      ),
      ...createLinkColumns('contact', 'contacts', 'transactions.contactId'),
      ...createLinkColumns('project', 'projects', 'transactions.projectId'),
      status: formatPlain(sql`iif(
        transactions.status = 'pending' AND transactions.dueDate <= ${sql.lit(getOverdueCutoff(today))},
        'overdue', transactions.status)`),
      due_date: formatPlain('transactions.dueDate'),
      sale_date: formatPlain('transactions.saleDate'),
      deductible: formatBoolean('transactions.isDeductible'),
      ...createLinkColumns('invoice', 'invoices', 'transactions.invoiceId'),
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
