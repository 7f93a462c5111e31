import { filter, omit, remove } from 'lodash';
import { addDueOccurrences } from '../../../src/services/commands/recurrences/addDueOccurrences';
import {
  deleteRecurrence,
  setRecurrencePaused,
} from '../../../src/services/commands/recurrences/recurrenceStatus';
import {
  saveInvoiceRecurrence,
  saveTransactionRecurrence,
} from '../../../src/services/commands/recurrences/saveRecurrence';
import { takeAdditions } from '../../../src/services/commands/recurrences/takeAdditions';
import {
  findById,
  hasValidLinks,
  type Model,
  upsertRecord,
} from '../model/books';
import { shiftDays } from '../model/calendar';
import { addDocument } from '../model/documents';
import { hasValidAmount } from '../model/money';
import { hasValidPricing } from '../model/pricing';
import { listDueOccurrences } from '../model/recurrences';
import { storeTransaction } from '../model/transactions';
import {
  pickDate,
  pickDocumentContent,
  pickIdentity,
  pickRecord,
} from './inputs';
import type { Operations } from './operation';
import { pickTransactionContent } from './transactions';

function pickRecurrence(model: Model, random, pickContent) {
  const identity = pickIdentity(model, random, 'recurrences');
  const nextDate = pickDate(model, random);
  const items = filter(model.items, { businessId: identity.businessId });
  return {
    ...identity,
    ...pickContent({ ...model, items }, random, identity),
    // Identifies the records that the recurrence adds.
    notes: identity.id,
    frequency: random.pickItem(['weekly', 'monthly', 'quarterly', 'yearly']),
    nextDate,
    endDate: random.pickBoolean(0.6)
      ? shiftDays(nextDate, random.pickInteger(-3, 70))
      : null,
    paymentTermsDays: random.pickInteger(0, 30),
  };
}

function isValidRecurrence(model: Model, input): boolean {
  const hasEnded = input.endDate !== null && input.endDate < input.nextDate;
  const isNew = !findById(model.recurrences, input.id);
  // A deleted item does not prevent the save; the recurrence waits for an edit.
  return (
    hasValidLinks(model, omit(input, 'lines', 'soldItems')) &&
    !(isNew && hasEnded)
  );
}

function storeRecurrence(model: Model, input) {
  const recurrence = upsertRecord(model.recurrences, {
    lines: null,
    ...input,
    startDate: input.nextDate,
  });
  recurrence.earliestDate = recurrence.lastDate
    ? shiftDays(recurrence.lastDate, 1)
    : input.nextDate;
}

function addOccurrence(model: Model, { recurrence, date }, id: string) {
  if (recurrence.lines) {
    const dueDate = shiftDays(date, recurrence.paymentTermsDays);
    addDocument(model, {
      ...recurrence,
      id,
      kind: 'invoice',
      issueDate: date,
      dueDate,
    });
  } else {
    storeTransaction(model, { ...recurrence, id, date, status: 'pending' });
  }
  recurrence.lastDate = date;
  recurrence.earliestDate = shiftDays(date, 1);
}

export const recurrenceOperations: Operations = {
  saveTransactionRecurrence: {
    weight: 2,
    createInput: (model, random) =>
      pickRecurrence(model, random, pickTransactionContent),
    isAllowed: (model, input) =>
      input.categoryId !== null &&
      hasValidAmount(model, input) &&
      isValidRecurrence(model, input),
    runCommand: saveTransactionRecurrence,
    updateModel: storeRecurrence,
  },

  saveInvoiceRecurrence: {
    weight: 2,
    createInput: (model, random) =>
      pickRecurrence(model, random, pickDocumentContent),
    isAllowed: (model, input) =>
      input.contactId !== null &&
      hasValidPricing(model, input) &&
      isValidRecurrence(model, input),
    runCommand: saveInvoiceRecurrence,
    updateModel: storeRecurrence,
  },

  setRecurrencePaused: {
    weight: 2,
    createInput: (model, random) => ({
      id: pickRecord(random, model.recurrences).id,
      isPaused: random.pickBoolean(0.4),
    }),
    runCommand: setRecurrencePaused,
    updateModel(model, { id, isPaused }) {
      const recurrence = findById(model.recurrences, id);
      if (
        recurrence.isPaused &&
        !isPaused &&
        recurrence.earliestDate < model.today
      ) {
        recurrence.earliestDate = model.today;
      }
      recurrence.isPaused = isPaused;
    },
  },

  deleteRecurrence: {
    weight: 1,
    createInput: (model, random) => ({
      id: pickRecord(random, model.recurrences).id,
    }),
    runCommand: deleteRecurrence,
    updateModel: (model, { id }) => remove(model.recurrences, { id }),
  },

  addDueOccurrences: {
    weight: 4,
    isResumable: true,
    runCommand: services =>
      addDueOccurrences(services, error => Promise.reject(error)),
    readGeneratedIds: ({ db }) =>
      db
        .selectFrom('transactions')
        .select(['id', 'notes', 'date'])
        .unionAll(
          db
            .selectFrom('invoices')
            .select(['id', 'notes', 'issueDate as date']),
        )
        .execute(),
    updateModel(model, _input, rows) {
      for (const occurrence of listDueOccurrences(model)) {
        const row = rows.findLast(
          ({ notes, date }) =>
            notes === occurrence.recurrence.id && date === occurrence.date,
        );
        addOccurrence(model, occurrence, row?.id ?? 'missing-occurrence');
      }
    },
  },

  takeAdditions: { weight: 1, runCommand: takeAdditions },
};
