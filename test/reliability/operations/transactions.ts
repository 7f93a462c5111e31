import { times } from 'lodash';
import { deleteTransaction } from '../../../src/services/commands/transactions/deleteTransaction';
import { markIncomeReceived } from '../../../src/services/commands/transactions/markIncomeReceived';
import { saveTransaction } from '../../../src/services/commands/transactions/saveTransaction';
import { findById, hasValidLinks, type Model } from '../model/books';
import { isDateAllowed } from '../model/calendar';
import { hasRequiredRate, hasValidAmount, recordRateUse } from '../model/money';
import {
  receiveIncome,
  removeTransaction,
  storeTransaction,
} from '../model/transactions';
import {
  pickAttachments,
  pickCategoryId,
  pickDate,
  pickIdentity,
  pickLikelyRecord,
  pickLinkId,
  pickMoney,
  pickRate,
  pickRecord,
} from './inputs';
import type { Operations } from './operation';

const NOTES = [
  null,
  'Café "crème"\n50% \\ off',
  "'); DROP TABLE items; --",
  '領収書 🧾',
];

function pickSoldItems(model: Model, random, identity) {
  return times(random.pickInteger(0, 3), () => ({
    itemId: pickLinkId(random, model.items, identity),
    quantity: random.pickInteger(1, 6),
  })).filter(line => line.itemId);
}

export function pickTransactionContent(model: Model, random, identity) {
  const type = random.pickItem(['income', 'expense']);
  return {
    ...pickMoney(model, random, identity),
    type,
    isRefund: random.pickBoolean(0.15),
    isDeductible: random.pickBoolean(0.5),
    categoryId: pickCategoryId(model, random, { ...identity, type }, 0.85),
    contactId: pickLinkId(random, model.contacts, identity),
    projectId: pickLinkId(random, model.projects, identity),
    soldItems: type === 'income' ? pickSoldItems(model, random, identity) : [],
    notes: random.pickItem(NOTES),
  };
}

export const transactionOperations: Operations = {
  saveTransaction: {
    weight: 14,
    createInput(model, random) {
      const identity = pickIdentity(model, random, 'transactions');
      return {
        ...identity,
        ...pickTransactionContent(model, random, identity),
        date: pickDate(model, random),
        status: random.pickItem(['received', 'pending']),
        dueDate: pickDate(model, random),
        attachments: pickAttachments(random),
      };
    },
    isAllowed: (model, input) =>
      hasValidAmount(model, input) &&
      hasValidLinks(model, input) &&
      isDateAllowed(model, input.date),
    runCommand: saveTransaction,
    updateModel(model, input) {
      recordRateUse(model, input, findById(model.transactions, input.id));
      storeTransaction(model, input);
    },
  },

  markIncomeReceived: {
    weight: 3,
    createInput: (model, random) => ({
      id: pickLikelyRecord(random, model.transactions, 'isPending').id,
      date: pickDate(model, random),
      fxRateToBase: pickRate(random),
    }),
    isAllowed(model, input) {
      const income = findById(model.transactions, input.id);
      return (
        income.isPending &&
        isDateAllowed(model, input.date) &&
        hasRequiredRate(model, { ...income, ...input })
      );
    },
    runCommand: markIncomeReceived,
    updateModel(model, input) {
      const income = findById(model.transactions, input.id);
      receiveIncome(income, input);
      recordRateUse(model, income);
    },
  },

  deleteTransaction: {
    weight: 3,
    createInput: (model, random) => ({
      id: pickRecord(random, model.transactions).id,
    }),
    runCommand: deleteTransaction,
    updateModel: (model, { id }) => removeTransaction(model, id),
  },
};
