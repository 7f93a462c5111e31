import { filter, find, pullAll, remove } from 'lodash';
import {
  adjustStock,
  deleteItem,
  saveItem,
} from '../../../src/services/commands/stock/items';
import { deleteTransaction } from '../../../src/services/commands/transactions/deleteTransaction';
import { findById, upsertRecord } from '../model/books';
import {
  addMovement,
  adjustQuantity,
  getQuantity,
  listMovements,
  listStockLosses,
  recalculateAverageCosts,
} from '../model/stock';
import { pickDecimal, pickIdentity, pickRecord } from './inputs';
import type { Operations } from './operation';

export const itemOperations: Operations = {
  saveItem: {
    weight: 4,
    createInput(model, random) {
      const identity = pickIdentity(model, random, 'items');
      const existing = findById(model.items, identity.id);
      return {
        ...identity,
        name: 'Item',
        kind: random.pickBoolean(0.8) ? 'physical' : 'digital',
        unitCost:
          existing && random.pickBoolean(0.5)
            ? existing.unitCost
            : pickDecimal(random, 40, random.pickItem([0, 2, 6])),
        quantity: random.pickInteger(-2, 20),
        lowStockThreshold: random.pickInteger(0, 8),
        isArchived: random.pickBoolean(0.05),
      };
    },
    runCommand: saveItem,
    updateModel(model, { quantity, ...fields }) {
      const previousCost = findById(model.items, fields.id)?.unitCost;
      const item = upsertRecord(model.items, fields);
      if (item.unitCost !== previousCost) {
        addMovement(model, item, { kind: 'statedCost' });
      }
      if (item.kind === 'physical') {
        const change = quantity - getQuantity(model, item);
        adjustQuantity(model, item, change);
      }
    },
  },

  adjustStock: {
    weight: 7,
    createInput: (model, random) => ({
      itemId: pickRecord(random, model.items).id,
      change: random.pickInteger(-4, 2),
    }),
    isAllowed: (model, { itemId }) =>
      findById(model.items, itemId).kind === 'physical',
    runCommand: adjustStock,
    updateModel(model, { itemId, change }) {
      adjustQuantity(model, findById(model.items, itemId), change);
    },
  },

  deleteItem: {
    weight: 1,
    createInput: (model, random) => ({
      id: pickRecord(random, model.items).id,
    }),
    runCommand: deleteItem,
    updateModel(model, { id }) {
      const item = findById(model.items, id);
      if (listMovements(model, item).some(movement => movement.ownerId)) {
        item.isArchived = true;
        return;
      }
      remove(model.items, { id });
      const lines = model.documents.flatMap(document => document.lines);
      for (const line of filter(lines, { itemId: id })) {
        line.itemId = null;
      }
    },
  },

  deleteStockLoss: {
    weight: 2,
    createInput(model, random) {
      const losses = model.items.flatMap(item => listStockLosses(model, item));
      const { itemId, date } = pickRecord(random, losses);
      return { itemId, date };
    },
    async runCommand(services, input) {
      const expense = await services.db
        .selectFrom('transactions')
        .select('id')
        .where(build => build.and({ ...input, source: 'stockLoss' }))
        .executeTakeFirstOrThrow();
      return deleteTransaction(services, expense);
    },
    updateModel(model, { itemId, date }) {
      const losses = listStockLosses(model, findById(model.items, itemId));
      pullAll(model.movements, find(losses, { date }).adjustments);
      recalculateAverageCosts(model);
    },
  },
};
