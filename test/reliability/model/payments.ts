import { pick } from 'lodash';
import { findById, findSystemCategory, type Model } from './books';
import { addSettlement, getBalance } from './documents';
import { recordRateUse, toMinor } from './money';
import { storeFee } from './transactions';

export function getPaidAmount(invoice, { amount }): number {
  return amount === undefined
    ? getBalance(invoice)
    : toMinor(amount, invoice.currency);
}

export function addPayment(model: Model, input, feeId?: string) {
  const invoice = findById(model.documents, input.invoiceId);
  const fields = {
    ...input,
    ...pick(invoice, 'businessId', 'projectId', 'currency'),
  };
  const amount = getPaidAmount(invoice, input);
  const payment = addSettlement(model, invoice, {
    kind: 'payment',
    amount,
    date: input.date,
  });
  if (amount > 0) {
    const category =
      findById(model.categories, input.categoryId) ??
      findSystemCategory(model, invoice, 'sales');
    payment.transaction = { category, fxRateToBase: input.fxRateToBase };
    recordRateUse(model, fields);
  }
  if (input.fee) {
    storeFee(model, { ...fields, id: feeId, payment });
  }
  return payment;
}

/** A fee follows its payment in each field that the owner has not set differently. */
export function updateFee(model: Model, payment, previous, changes) {
  const fee = model.transactions.find(other => other.payment === payment);
  for (const field of Object.keys(changes)) {
    if (fee && fee[field] === previous[field]) {
      fee[field] = changes[field];
    }
  }
}
