import { taxPctSchema } from '../../../../domain/money/amountInput';
import {
  type DecimalText,
  toDecimalText,
} from '../../../../domain/money/decimal';
import { parseNumber } from '../../../../domain/money/parseNumber';
import { TRANSACTION_TYPES } from '../../../../domain/transactions/transaction';
import { taxPartsSchema } from '../../../../domain/transactions/transactionInput';
import { parseAmountCell } from '../cells/amountCell';
import { parseCurrencyCell } from '../cells/currencyCell';
import { type DateOrder, parseDateCell } from '../cells/dateCell';
import { toKeywords } from '../cells/textCell';
import type { ColumnRole, SumleafFields } from '../types';

const IDENTIFYING_COLUMNS = [
  'id',
  'date',
  'type',
  'is_refund',
  'amount',
  'outside_profit',
];

// `status` has no role: pending income is a transaction, unlike a bank's pending row.
const ROLE_BY_COLUMN = new Map<string, ColumnRole>([
  ['id', 'bankId'],
  ['date', 'date'],
  ['amount', 'amount'],
  ['currency', 'currency'],
  ['category', 'category'],
  ['contact', 'payee'],
  ['notes', 'notes'],
]);

const STATUSES = ['received', 'pending', 'overdue'] as const;

const TAX_PART = /^(\S+)%: (\S+) of (\S+)$/;

function listColumnNames(header: string[]): string[] {
  return header.map(name => toKeywords(name).replaceAll(' ', '_'));
}

export function isSumleafHeader(header: string[]): boolean {
  const names = listColumnNames(header);
  return IDENTIFYING_COLUMNS.every(name => names.includes(name));
}

export function getSumleafRoles(header: string[]): ColumnRole[] {
  return listColumnNames(header).map(
    name => ROLE_BY_COLUMN.get(name) ?? 'ignored',
  );
}

/** The export groups no digits, so a single mark is decimal, as in a rate. */
function parseUnsignedDecimal(cell: string): DecimalText | null {
  const amount = parseAmountCell(cell);
  const syntax = {
    decimalMark: '.',
    maxDecimals: Infinity,
    isRate: true,
  } as const;
  return amount && toDecimalText(parseNumber(amount.digits, syntax));
}

/** An invalid rate is dropped; the tax amount stands without it. */
function parseTaxRate(cell: string): DecimalText | null {
  if (cell === '') {
    return null;
  }
  return taxPctSchema.safeParse(parseUnsignedDecimal(cell)).data ?? null;
}

/** Reads `19%: 19.00 of 119.00 / 7%: 7.00 of 107.00`. */
function parseTaxParts(cell: string): SumleafFields['taxParts'] {
  if (cell === '') {
    return null;
  }
  const parts = cell.split(' / ').map(text => {
    const [, taxPct, taxAmount, amount] = TAX_PART.exec(text) ?? [];
    return { taxPct, taxAmount, amount };
  });
  return taxPartsSchema.parse(parts);
}

export function createSumleafFieldReader(header: string[]) {
  const names = listColumnNames(header);

  return (
    cells: string[],
    dateOrder: DateOrder,
    isPositive: boolean,
  ): SumleafFields => {
    const getCell = (name: string) => cells[names.indexOf(name)] ?? '';
    const hasValue = (name: string, value: string) =>
      getCell(name).toLowerCase() === value;
    const isRefund = hasValue('is_refund', 'true');
    const signedType = isPositive === isRefund ? 'expense' : 'income';
    return {
      type:
        TRANSACTION_TYPES.find(type => hasValue('type', type)) ?? signedType,
      isRefund,
      exchangeRate: parseUnsignedDecimal(getCell('exchange_rate')),
      baseCurrency: parseCurrencyCell(getCell('base_currency')),
      taxAmount: parseUnsignedDecimal(getCell('tax_amount')),
      taxPct: parseTaxRate(getCell('tax_percent')),
      taxParts: parseTaxParts(getCell('tax_by_rate')),
      isOutsideProfit: hasValue('outside_profit', 'true'),
      isRestock: hasValue('source', 'restock'),
      projectName: getCell('project') || null,
      status: STATUSES.find(status => hasValue('status', status)) ?? null,
      dueDate: parseDateCell(getCell('due_date'))?.[dateOrder] ?? null,
      isDeductible: hasValue('deductible', 'true'),
    };
  };
}
