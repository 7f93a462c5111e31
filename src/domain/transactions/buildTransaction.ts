import type { IsoDateTime } from '../dates/isoDate';
import { ValidationError } from '../errors';
import { createId } from '../ids';
import { readExchangeRate } from '../money/amountInput';
import type { DecimalText } from '../money/decimal';
import { convertToBase, isWithinAmountLimit } from '../money/money';
import type { TaxPart } from '../money/taxParts';
import { resolveTaxRates } from './taxRates';
import type { Transaction } from './transaction';

export type TransactionFields = Pick<
  Transaction,
  'businessId' | 'type' | 'amount' | 'currency' | 'date'
> &
  Partial<Omit<Transaction, 'fxRateToBase' | 'taxParts'>> & {
    fxRateToBase?: DecimalText | null;
    taxParts?: TaxPart[] | null;
  };

/** Completes a new or edited record. Base amounts are rounded here and nowhere else. */
export function buildTransaction(
  fields: TransactionFields,
  baseCurrency: string,
  now: IsoDateTime,
): Transaction {
  const {
    amount,
    currency,
    taxAmount = 0,
    taxPct = null,
    taxParts = null,
  } = fields;
  const fxRateToBase = readExchangeRate(
    fields.fxRateToBase ?? null,
    currency,
    baseCurrency,
  );
  const toBase = (value: number) =>
    convertToBase({ amount: value, currency }, fxRateToBase, baseCurrency);

  const baseAmount = toBase(amount);
  if (!isWithinAmountLimit({ amount: baseAmount, currency: baseCurrency })) {
    throw new ValidationError({
      field: 'fxRateToBase',
      key: 'money.errors.amountTooLarge',
    });
  }
  return {
    isRefund: false,
    soldItemsCost: 0,
    saleDate: null,
    categoryId: null,
    treatment: 'standard',
    contactId: null,
    projectId: null,
    dueDate: null,
    isDeductible: false,
    notes: null,
    source: 'manual',
    invoiceId: null,
    itemId: null,
    parentId: null,
    ...fields,
    id: fields.id ?? createId(),
    status: fields.type === 'income' ? (fields.status ?? 'received') : null,
    fxRateToBase,
    baseAmount,
    taxAmount,
    baseTaxAmount: toBase(taxAmount),
    ...resolveTaxRates({ amount, taxAmount, taxPct, taxParts }, toBase),
    createdAt: fields.createdAt ?? now,
    updatedAt: now,
  };
}
