import { pick } from 'lodash';
import { findById, type Model } from './books';
import { canRemoveSettlement, removeSettlement } from './documents';
import { recordRateUse } from './money';
import { addPayment } from './payments';
import {
  receiveIncome,
  removeTransaction,
  storeFee,
  storeTransaction,
} from './transactions';

/** Returns the effect that `undoImportedRow` reverses. */
export function applyImportedRow(model: Model, row, { transactionId, feeId }) {
  recordRateUse(model, row);
  if (row.invoiceId) {
    return {
      invoice: findById(model.documents, row.invoiceId),
      payment: addPayment(model, row),
    };
  }
  if (row.incomeId) {
    const income = findById(model.transactions, row.incomeId);
    const previous = pick(income, 'currency', 'fxRateToBase');
    receiveIncome(income, row);
    return { income, previous };
  }
  storeTransaction(model, {
    ...row,
    id: transactionId,
    isDeductible: findById(model.categories, row.categoryId)
      ?.isDeductibleByDefault,
  });
  if (row.fee) {
    storeFee(model, { ...row, id: feeId, parentId: transactionId });
  }
  return { transactionId };
}

export function canUndoImportedRow({ invoice, payment }): boolean {
  return (
    !invoice?.settlements.includes(payment) ||
    canRemoveSettlement(invoice, payment)
  );
}

export function undoImportedRow(model: Model, effect) {
  const { transactionId, invoice, payment, income, previous } = effect;
  if (transactionId) {
    removeTransaction(model, transactionId);
  } else if (invoice?.settlements.includes(payment)) {
    removeSettlement(model, invoice, payment);
  } else if (income?.saleDate) {
    Object.assign(income, {
      isPending: true,
      date: income.saleDate,
      saleDate: null,
    });
    // The previous rate is meaningless once the owner has changed the currency.
    if (income.currency === previous.currency) {
      income.fxRateToBase = previous.fxRateToBase;
    }
  }
}
