import { every, remove, some } from 'lodash';
import {
  deleteDraft,
  markInvoiceSent,
  recordReminderSent,
  returnInvoiceToDraft,
  voidInvoice,
} from '../../../src/services/commands/invoices/invoiceStatus';
import { saveInvoice } from '../../../src/services/commands/invoices/saveInvoice';
import { findById, hasValidLinks, type Model } from '../model/books';
import { isDateAllowed, shiftDays } from '../model/calendar';
import {
  addDocument,
  isUnpaidInvoice,
  sumSettled,
  updateSettlementTransactions,
  voidDocument,
} from '../model/documents';
import { recordRateUse } from '../model/money';
import { updateFee } from '../model/payments';
import { getTotals, hasValidPricing } from '../model/pricing';
import { setSoldLines } from '../model/stock';
import { defineDocumentOperation } from './documentOperation';
import { pickDate, pickDocumentContent, pickIdentity } from './inputs';
import type { Operations } from './operation';

function isUnsettled({ status, settlements }): boolean {
  return status === 'sent' && settlements.length === 0;
}

function canCorrect(document, input): boolean {
  return (
    document.status === 'sent' &&
    every(document.settlements, { kind: 'payment' }) &&
    (isUnsettled(document) || input.currency === document.currency) &&
    getTotals(input).amount >= sumSettled(document)
  );
}

function takeStock(model: Model, document) {
  if (document.kind === 'invoice' && document.status === 'sent') {
    setSoldLines(model, document.id, document.lines);
  }
}

export const invoiceOperations: Operations = {
  saveInvoice: {
    weight: 18,
    createInput(model, random) {
      const identity = pickIdentity(model, random, 'documents');
      const issueDate = pickDate(model, random);
      return {
        ...identity,
        ...pickDocumentContent(model, random, identity),
        kind: random.pickBoolean(0.75) ? 'invoice' : 'quote',
        issueDate,
        dueDate: shiftDays(issueDate, random.pickInteger(-1, 30)),
      };
    },
    isAllowed(model, input) {
      const existing = findById(model.documents, input.id);
      return (
        (!existing ||
          existing.status === 'draft' ||
          canCorrect(existing, input)) &&
        input.contactId !== null &&
        input.dueDate >= input.issueDate &&
        isDateAllowed(model, input.issueDate) &&
        hasValidLinks(model, input) &&
        hasValidPricing(model, input)
      );
    },
    runCommand: saveInvoice,
    updateModel(model, input) {
      const existing = findById(model.documents, input.id);
      recordRateUse(model, input, existing);
      if (!existing) {
        addDocument(model, input);
        return;
      }
      for (const payment of existing.settlements) {
        updateFee(model, payment, existing, { projectId: input.projectId });
      }
      Object.assign(existing, input, { kind: existing.kind });
      takeStock(model, existing);
      updateSettlementTransactions(model, existing);
    },
  },

  markInvoiceSent: defineDocumentOperation({
    weight: 20,
    runCommand: markInvoiceSent,
    canApply: ({ status, contactId }) =>
      status === 'draft' && contactId !== null,
    updateDocument(model, document) {
      document.status = 'sent';
      takeStock(model, document);
    },
  }),

  returnInvoiceToDraft: defineDocumentOperation({
    weight: 2,
    runCommand: returnInvoiceToDraft,
    // Even a void credit note names its invoice, which therefore stays issued.
    canApply: (document, model) =>
      isUnsettled(document) &&
      !some(model.documents, { invoiceId: document.id }),
    updateDocument(model, document) {
      document.status = 'draft';
      setSoldLines(model, document.id, []);
    },
  }),

  recordReminderSent: defineDocumentOperation({
    weight: 1,
    runCommand: recordReminderSent,
    canApply: isUnpaidInvoice,
  }),

  voidInvoice: defineDocumentOperation({
    weight: 2,
    runCommand: voidInvoice,
    canApply: document => document.kind === 'invoice' && isUnsettled(document),
    updateDocument: voidDocument,
  }),

  deleteDraft: defineDocumentOperation({
    weight: 1,
    runCommand: deleteDraft,
    canApply: ({ status }) => status === 'draft',
    updateDocument: (model, { id }) => remove(model.documents, { id }),
  }),
};
