import { remove, some } from 'lodash';
import {
  deleteBusiness,
  saveBusiness,
} from '../../../src/services/commands/businesses';
import { findById, type Model, upsertRecord } from '../model/books';
import { COUNTERS } from '../model/summary';
import {
  createRecordId,
  pickAttachments,
  pickCurrency,
  pickRecord,
} from './inputs';
import type { Operations } from './operation';

function hasAmounts(model: Model, businessId: string): boolean {
  const { transactions, documents, projects, items, recurrences } = model;
  return some([transactions, documents, projects, items, recurrences].flat(), {
    businessId,
  });
}

export const businessOperations: Operations = {
  saveBusiness: {
    weight: 3,
    createInput(model, random) {
      const isEdit = model.businesses.length > 1 && random.pickBoolean(0.8);
      const existing = isEdit ? random.pickItem(model.businesses) : undefined;
      const counters = COUNTERS.map(name => [
        name,
        existing
          ? existing[name] + random.pickItem([0, 0, 0, 0, 3, 9998, -1])
          : 1,
      ]);
      return {
        id: existing?.id ?? createRecordId(model, 'businesses'),
        name: 'Business',
        logo: pickAttachments(random)[0] ?? null,
        baseCurrency:
          existing && random.pickBoolean(0.7)
            ? existing.baseCurrency
            : pickCurrency(random),
        paymentTermsDays: random.pickItem([0, 14, 30]),
        invoicePrefix: random.pickItem(['INV-', 'FV/2026/', '']),
        quotePrefix: 'QUO-',
        creditNotePrefix: 'CN-',
        ...Object.fromEntries(counters),
      };
    },
    isAllowed(model, input) {
      const existing = findById(model.businesses, input.id) ?? input;
      return (
        COUNTERS.every(name => input[name] >= existing[name]) &&
        (input.baseCurrency === existing.baseCurrency ||
          !hasAmounts(model, input.id))
      );
    },
    runCommand: saveBusiness,
    updateModel: (model, input) => upsertRecord(model.businesses, input),
  },

  deleteBusiness: {
    weight: 1,
    // The first business stays, so that the rest of the sequence has targets.
    createInput: (model, random) => ({
      id: pickRecord(random, model.businesses.slice(1)).id,
    }),
    runCommand: deleteBusiness,
    updateModel(model, { id }) {
      remove(model.businesses, { id });
      for (const records of Object.values(model).filter(Array.isArray)) {
        remove(records, { businessId: id });
      }
    },
  },
};
