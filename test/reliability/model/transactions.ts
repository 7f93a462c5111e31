import { filter, remove } from 'lodash';
import {
  findById,
  findSystemCategory,
  type Model,
  upsertRecord,
} from './books';
import { setSoldLines } from './stock';

/** A record holds its category object, so a deleted category still decides its treatment. */
function resolveCategory(model: Model, input) {
  if (input.categoryId) {
    return findById(model.categories, input.categoryId);
  }
  const previous = findById(model.transactions, input.id)?.category;
  return model.categories.includes(previous) ? undefined : previous;
}

export function storeTransaction(model: Model, input) {
  const isIncome = input.type === 'income';
  const isSale = isIncome && !input.isRefund;
  const isPending = isSale && input.status === 'pending';
  const previous = findById(model.transactions, input.id);
  const saleDate = previous?.isPending ? previous.date : previous?.saleDate;
  setSoldLines(
    model,
    input.id,
    isIncome ? input.soldItems : [],
    input.isRefund ? 1 : -1,
  );
  return upsertRecord(model.transactions, {
    ...input,
    category: resolveCategory(model, input),
    isPending,
    saleDate: isSale && !isPending ? saleDate : null,
  });
}

export function storeFee(model: Model, fields) {
  const category = findSystemCategory(model, fields, 'bankFees');
  storeTransaction(model, {
    ...fields,
    type: 'expense',
    amount: fields.fee,
    categoryId: category.id,
    isDeductible: category.isDeductibleByDefault,
  });
}

export function receiveIncome(income, { date, fxRateToBase }) {
  Object.assign(income, {
    isPending: false,
    saleDate: income.date,
    date,
    fxRateToBase,
  });
}

export function removeTransaction(model: Model, id: string) {
  remove(model.transactions, { id });
  setSoldLines(model, id, []);
  for (const fee of filter(model.transactions, { parentId: id })) {
    removeTransaction(model, fee.id);
  }
}
