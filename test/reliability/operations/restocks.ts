import { find, isMatch, remove } from 'lodash';
import { saveRestock } from '../../../src/services/commands/stock/saveRestock';
import { deleteTransaction } from '../../../src/services/commands/transactions/deleteTransaction';
import {
  findById,
  findSystemCategory,
  getBaseCurrency,
  hasValidLinks,
  type Model,
  upsertRecord,
} from '../model/books';
import { isDateAllowed } from '../model/calendar';
import {
  getIncludedTax,
  hasValidAmount,
  recordRateUse,
  toBase,
  toMajor,
  toMinor,
} from '../model/money';
import {
  addMovement,
  divideCost,
  recalculateAverageCost,
} from '../model/stock';
import {
  pickAttachments,
  pickDate,
  pickIdentity,
  pickLinkId,
  pickMoney,
  pickRecord,
} from './inputs';
import type { Operations } from './operation';

/** The unit cost of a restock excludes its tax. */
function getLot(model: Model, restock) {
  const convertAmount = text =>
    toBase(model, restock, toMinor(text, restock.currency));
  const netCost = toMajor(
    convertAmount(restock.amount) - convertAmount(getIncludedTax(restock)),
    getBaseCurrency(model, restock),
  );
  return {
    quantity: restock.quantity,
    unitCost: divideCost(netCost, restock.quantity),
  };
}

export const restockOperations: Operations = {
  saveRestock: {
    weight: 7,
    createInput(model, random) {
      const { id } = pickIdentity(model, random, 'restocks');
      const item =
        findById(model.items, findById(model.restocks, id)?.itemId) ??
        pickRecord(random, model.items);
      return {
        id,
        businessId: item.businessId,
        itemId: item.id,
        quantity: random.pickInteger(1, 30),
        ...pickMoney(model, random, item),
        date: pickDate(model, random),
        contactId: pickLinkId(random, model.contacts, item),
        attachments: pickAttachments(random),
      };
    },
    isAllowed(model, input) {
      const isNew = !findById(model.restocks, input.id);
      const isDigital = findById(model.items, input.itemId).kind === 'digital';
      return (
        !(isNew && isDigital) &&
        hasValidAmount(model, input) &&
        hasValidLinks(model, input) &&
        isDateAllowed(model, input.date)
      );
    },
    runCommand: saveRestock,
    updateModel(model, input) {
      recordRateUse(model, input, findById(model.restocks, input.id));
      const category = findSystemCategory(model, input, 'restock');
      upsertRecord(model.restocks, { ...input, type: 'expense', category });

      const item = findById(model.items, input.itemId);
      const lot = getLot(model, input);
      const movement = find(model.movements, { ownerId: input.id });
      if (!movement) {
        addMovement(model, item, {
          ...lot,
          kind: 'restock',
          ownerId: input.id,
        });
        recalculateAverageCost(model, item);
      } else if (!isMatch(movement, lot)) {
        Object.assign(movement, lot);
        recalculateAverageCost(model, item, { isRestockChanged: true });
      }
    },
  },

  deleteRestock: {
    weight: 2,
    createInput: (model, random) => ({
      id: pickRecord(random, model.restocks).id,
    }),
    runCommand: deleteTransaction,
    updateModel(model, { id }) {
      const [restock] = remove(model.restocks, { id });
      remove(model.movements, { ownerId: id });
      recalculateAverageCost(model, findById(model.items, restock.itemId), {
        isRestockChanged: true,
      });
    },
  },
};
