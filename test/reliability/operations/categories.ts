import { remove } from 'lodash';
import {
  deleteCategory,
  saveCategory,
} from '../../../src/services/commands/categories';
import { findById, type Model, upsertRecord } from '../model/books';
import { listAssignableCategories, pickIdentity, pickRecord } from './inputs';
import type { Operations } from './operation';
import { isValidReplacement, pickReassignment, reassignLinks } from './records';

const SYSTEM_CATEGORIES = {
  sales: { type: 'income', treatment: 'standard' },
  bankFees: {
    type: 'expense',
    treatment: 'standard',
    isDeductibleByDefault: true,
  },
  transferIn: { type: 'income', treatment: 'outsideProfit', isFixed: true },
  transferOut: { type: 'expense', treatment: 'outsideProfit', isFixed: true },
  restock: { type: 'expense', treatment: 'restock', isFixed: true },
  stockLoss: { type: 'expense', treatment: 'standard', isFixed: true },
  taxPayment: { type: 'expense', treatment: 'taxPayment', isFixed: true },
};

/** The app creates system categories on demand. The model reads only their ids. */
export async function registerSystemCategories(model: Model, { db }) {
  const rows = await db
    .selectFrom('categories')
    .select(['id', 'businessId', 'systemKey'])
    .where('systemKey', 'is not', null)
    .orderBy('businessId')
    .orderBy('systemKey')
    .execute();
  for (const row of rows) {
    if (!findById(model.categories, row.id)) {
      model.categories.push({ ...row, ...SYSTEM_CATEGORIES[row.systemKey] });
    }
  }
}

export const categoryOperations: Operations = {
  saveCategory: {
    weight: 4,
    createInput(model, random) {
      const identity = pickIdentity(model, random, 'categories');
      const existing = findById(model.categories, identity.id);
      return {
        ...identity,
        name: identity.id,
        type: existing?.type ?? random.pickItem(['income', 'expense']),
        isOutsideProfit: !existing?.isFixed && random.pickBoolean(0.25),
        isDeductibleByDefault: true,
      };
    },
    runCommand: saveCategory,
    updateModel(model, input) {
      const category = upsertRecord(model.categories, input);
      category.isDeductibleByDefault = !input.isOutsideProfit;
      if (!category.isFixed) {
        category.treatment = input.isOutsideProfit
          ? 'outsideProfit'
          : 'standard';
      }
    },
  },

  deleteCategory: {
    weight: 2,
    createInput(model, random) {
      const category = pickRecord(random, model.categories);
      return pickReassignment(
        random,
        category,
        listAssignableCategories(model, category.type),
      );
    },
    isAllowed: (model, input) =>
      !findById(model.categories, input.id).isFixed &&
      isValidReplacement(input),
    runCommand: deleteCategory,
    updateModel(model, input) {
      const [category] = remove(model.categories, { id: input.id });
      const replacement = findById(model.categories, input.replacementId);
      const invoiceTransactions = model.documents
        .flatMap(document => document.settlements)
        .map(settlement => settlement.transaction);
      for (const transaction of [
        ...model.transactions,
        ...invoiceTransactions,
      ]) {
        if (replacement && transaction?.category === category) {
          transaction.category = replacement;
        }
      }
      reassignLinks(model, 'categoryId', input);
    },
  },
};
