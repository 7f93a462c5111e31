import { sql } from 'kysely';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { getOverdueCutoff } from '../../../domain/dates/overdue';
import {
  type Cell,
  formatBaseMoney,
  formatBoolean,
  formatMoney,
  formatPlain,
  formatText,
} from './cells';
import { createLinkColumns, type CsvTable } from './csvTable';

const IS_MONEY_OUT = sql`(transactions.type = 'income') = transactions.isRefund`;

/** Positive for money in, and negative for money out. `column` is never negative. */
function formatCashFlow(column: string, currencyColumn: string): Cell {
  const { pattern, values } = formatMoney(column, currencyColumn);
  const sign = sql`iif(${IS_MONEY_OUT} AND ${sql.ref(column)} > 0, '-', NULL)`;
  return { pattern: `%s${pattern}`, values: [sign, ...values] };
}

/** Takes the amount's sign, so that a refund lowers the column's sum. `column` can be negative. */
function formatSignedTax(column: string, currencyColumn: string): Cell {
  const tax = sql.ref(column);
  return formatMoney(
    sql`iif(${IS_MONEY_OUT}, -${tax}, ${tax})`,
    currencyColumn,
  );
}

export function createTransactionsCsv(today: IsoDate): CsvTable {
  return {
    fileName: 'transactions.csv',
    table: 'transactions',
    keyColumns: ['businessId', 'date', 'sequence'],
    joins: {
      businesses: 'transactions.businessId',
      categories: 'transactions.categoryId',
      contacts: 'transactions.contactId',
      projects: 'transactions.projectId',
      invoices: 'transactions.invoiceId',
    },
    columns: {
      id: formatPlain('transactions.id'),
      ...createLinkColumns('business', 'businesses'),
      date: formatPlain('transactions.date'),
      type: formatPlain('transactions.type'),
      is_refund: formatBoolean('transactions.isRefund'),
      amount: formatCashFlow('transactions.amount', 'transactions.currency'),
      currency: formatPlain('transactions.currency'),
      exchange_rate: formatPlain('transactions.fxRateToBase'),
      base_amount: formatCashFlow(
        'transactions.baseAmount',
        'businesses.baseCurrency',
      ),
      base_currency: formatPlain('businesses.baseCurrency'),
      tax_amount: formatSignedTax(
        'transactions.taxAmount',
        'transactions.currency',
      ),
      base_tax_amount: formatSignedTax(
        'transactions.baseTaxAmount',
        'businesses.baseCurrency',
      ),
      cost_of_goods: formatBaseMoney('transactions.costOfGoods'),
      ...createLinkColumns('category', 'categories'),
      outside_profit: formatBoolean(
        sql`transactions.treatment IN ('outsideProfit', 'restock')`,
      ),
      ...createLinkColumns('contact', 'contacts'),
      ...createLinkColumns('project', 'projects'),
      status: formatPlain(sql`iif(
        transactions.status = 'pending' AND transactions.dueDate <= ${sql.lit(getOverdueCutoff(today))},
        'overdue', transactions.status)`),
      due_date: formatPlain('transactions.dueDate'),
      sale_date: formatPlain('transactions.saleDate'),
      deductible: formatBoolean('transactions.isDeductible'),
      ...createLinkColumns('invoice', 'invoices', 'number'),
      source: formatPlain('transactions.source'),
      notes: formatText('transactions.notes'),
      created_at: formatPlain('transactions.createdAt'),
      updated_at: formatPlain('transactions.updatedAt'),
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
