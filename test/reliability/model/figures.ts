import { filter, sumBy } from 'lodash';
import type { Model } from './books';
import { listBookedShares } from './documents';
import { getIncludedTax, toBase, toMinor } from './money';
import { getSoldCost, listStockLosses } from './stock';
import { addTaxByRate, scaleTaxByRate } from './taxRates';

const POSTING_DEFAULTS = {
  projectId: null,
  isPending: false,
  isDeductible: false,
  tax: 0,
  cost: 0,
  taxByRate: {},
  isStockLoss: false,
};

function toPosting(model: Model, record) {
  const sign = record.isRefund ? -1 : 1;
  const convertAmount = text =>
    sign * toBase(model, record, toMinor(text, record.currency));
  const tax = convertAmount(getIncludedTax(record));
  return {
    ...record,
    amount: convertAmount(record.amount),
    tax,
    taxByRate: { [record.taxPct ?? null]: tax },
    cost: getSoldCost(model, record),
  };
}

function listInvoicePostings(model: Model, invoice) {
  return listBookedShares(model, invoice)
    .filter(({ settlement }) => settlement.transaction)
    .map(({ settlement, amount, tax, cost, taxByRate }) => {
      const record = { ...invoice, ...settlement.transaction };
      return {
        ...record,
        type: 'income',
        date: settlement.date,
        amount: toBase(model, record, amount),
        tax: toBase(model, record, tax),
        taxByRate: scaleTaxByRate(taxByRate, value =>
          toBase(model, record, value),
        ),
        cost,
      };
    });
}

/** One posting for each row of the transaction list, signed and in the base currency. */
export function listPostings(model: Model) {
  const losses = model.items.flatMap(item => listStockLosses(model, item));
  return [
    ...[...model.transactions, ...model.restocks].map(record =>
      toPosting(model, record),
    ),
    ...model.documents.flatMap(invoice => listInvoicePostings(model, invoice)),
    ...losses.map(loss => ({
      ...loss,
      type: 'expense',
      isDeductible: true,
      isStockLoss: true,
    })),
  ].map(posting => ({
    ...POSTING_DEFAULTS,
    ...posting,
    treatment: posting.category?.treatment ?? 'standard',
  }));
}

export function calculateFigures(postings) {
  const standard = filter(postings, { treatment: 'standard' });
  const received = filter(standard, { type: 'income', isPending: false });
  const purchases = filter(standard, { type: 'expense' });
  const taxPayments = filter(postings, { treatment: 'taxPayment' });
  const restockTax = sumBy(filter(postings, { treatment: 'restock' }), 'tax');

  const income = sumBy(received, 'amount');
  const taxRemitted = sumBy(taxPayments, 'amount');
  const expenses = sumBy(purchases, 'amount') + taxRemitted + restockTax;
  const costOfGoods = sumBy(received, 'cost');
  const profit = income - expenses - costOfGoods;
  const taxCollected = sumBy(received, 'tax');
  const taxOnPurchases = sumBy(purchases, 'tax') + restockTax;
  const taxOwed = taxCollected - taxOnPurchases - taxRemitted;
  return {
    income,
    expenses,
    costOfGoods,
    profit,
    pendingIncome: sumBy(filter(standard, 'isPending'), 'amount'),
    deductibleExpenses: sumBy(
      filter([...purchases, ...taxPayments], 'isDeductible'),
      'amount',
    ),
    taxCollected,
    taxOnPurchases,
    taxRemitted,
    taxOwed,
    profitExcludingTax: profit - taxOwed,
  };
}

export function calculateTaxByRate(postings) {
  const sumByRate = figure =>
    addTaxByRate(
      postings
        .filter(posting => calculateFigures([posting])[figure] !== 0)
        .map(posting => posting.taxByRate),
    );
  return {
    receipts: sumByRate('taxCollected'),
    purchases: sumByRate('taxOnPurchases'),
  };
}

/** Money in minus money out. */
export function calculateListTotal(postings): number {
  return sumBy(
    filter(postings, { isPending: false, isStockLoss: false }),
    ({ type, amount }) => (type === 'income' ? amount : -amount),
  );
}
