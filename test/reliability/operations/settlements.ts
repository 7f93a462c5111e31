import { pick } from 'lodash';
import { undoSettlement } from '../../../src/services/commands/invoices/undoSettlement';
import { updateInvoiceTransaction } from '../../../src/services/commands/invoices/updateInvoiceTransaction';
import { deleteTransaction } from '../../../src/services/commands/transactions/deleteTransaction';
import { listSettlements } from '../../../src/services/storage/repositories/invoices/settlements';
import { findById, isValidLink, type Model } from '../model/books';
import { isDateAllowed } from '../model/calendar';
import { canRemoveSettlement, removeSettlement } from '../model/documents';
import { hasRequiredRate, recordRateUse } from '../model/money';
import { updateFee } from '../model/payments';
import {
  pickAttachments,
  pickCategoryId,
  pickDate,
  pickRate,
  pickRecord,
} from './inputs';
import type { Operations } from './operation';

// The app generates settlement ids, so inputs name one by `invoiceId` and `index`.

function pickSettlement(model: Model, random, isCandidate) {
  const references = model.documents.flatMap(({ id, settlements }) =>
    settlements.flatMap((settlement, index) =>
      isCandidate(settlement) ? [{ invoiceId: id, index }] : [],
    ),
  );
  return pickRecord(random, references);
}

function getSettlement(model: Model, { invoiceId, index }) {
  const invoice = findById(model.documents, invoiceId);
  return { invoice, settlement: invoice.settlements[index] };
}

async function readSettlement({ db }, { invoiceId, index }) {
  return (await listSettlements(db, invoiceId))[index];
}

function hasTransaction(settlement): boolean {
  return settlement.transaction !== null;
}

const REMOVAL = {
  weight: 2,
  isAllowed(model: Model, input) {
    const { invoice, settlement } = getSettlement(model, input);
    return canRemoveSettlement(invoice, settlement);
  },
  updateModel(model: Model, input) {
    const { invoice, settlement } = getSettlement(model, input);
    removeSettlement(model, invoice, settlement);
  },
};

export const settlementOperations: Operations = {
  undoSettlement: {
    ...REMOVAL,
    createInput: (model, random) => pickSettlement(model, random, () => true),
    runCommand: async (services, input) =>
      undoSettlement(services, await readSettlement(services, input)),
  },

  deleteInvoiceTransaction: {
    ...REMOVAL,
    createInput: (model, random) =>
      pickSettlement(model, random, hasTransaction),
    async runCommand(services, input) {
      const { transactionId } = await readSettlement(services, input);
      return deleteTransaction(services, { id: transactionId });
    },
  },

  updateInvoiceTransaction: {
    weight: 3,
    createInput(model, random) {
      const reference = pickSettlement(model, random, hasTransaction);
      const { businessId } = findById(model.documents, reference.invoiceId);
      return {
        ...reference,
        date: pickDate(model, random),
        fxRateToBase: pickRate(random),
        categoryId: pickCategoryId(model, random, {
          businessId,
          type: 'income',
        }),
        attachments: pickAttachments(random),
      };
    },
    isAllowed(model, input) {
      const { invoice, settlement } = getSettlement(model, input);
      return (
        (settlement.kind === 'payment' || input.date >= invoice.issueDate) &&
        isDateAllowed(model, input.date) &&
        hasRequiredRate(model, { ...invoice, ...input }) &&
        isValidLink(model.categories, input.categoryId, invoice)
      );
    },
    async runCommand(services, input) {
      const { transactionId } = await readSettlement(services, input);
      return updateInvoiceTransaction(services, {
        ...input,
        id: transactionId,
      });
    },
    updateModel(model, input) {
      const { invoice, settlement } = getSettlement(model, input);
      recordRateUse(
        model,
        { ...invoice, ...input },
        { ...invoice, ...settlement.transaction },
      );
      const previous = { ...settlement, ...settlement.transaction };
      updateFee(
        model,
        settlement,
        previous,
        pick(input, 'date', 'fxRateToBase'),
      );
      settlement.date = input.date;
      settlement.transaction = {
        fxRateToBase: input.fxRateToBase,
        category:
          findById(model.categories, input.categoryId) ??
          settlement.transaction.category,
      };
    },
  },
};
