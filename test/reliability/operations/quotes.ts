import {
  answerQuote,
  convertQuoteToInvoice,
} from '../../../src/services/commands/invoices/quotes';
import { findById, type Model } from '../model/books';
import { shiftDays } from '../model/calendar';
import { addDocument } from '../model/documents';
import { getRateKey, recordRateUse } from '../model/money';
import { defineDocumentOperation } from './documentOperation';
import { pickLikelyRecord } from './inputs';
import type { Operations } from './operation';

function canAnswer(quote, model: Model): boolean {
  const isInvoiced = model.documents.some(
    ({ quoteId, status }) => quoteId === quote.id && status !== 'void',
  );
  return quote.kind === 'quote' && quote.status !== 'draft' && !isInvoiced;
}

export const quoteOperations: Operations = {
  answerQuote: {
    weight: 2,
    createInput: (model, random) => ({
      id: pickLikelyRecord(random, model.documents, { kind: 'quote' }).id,
      answer: random.pickItem(['accepted', 'declined']),
    }),
    isAllowed: (model, { id }) =>
      canAnswer(findById(model.documents, id), model),
    runCommand: answerQuote,
    updateModel(model, { id, answer }) {
      findById(model.documents, id).status = answer;
    },
  },

  convertQuoteToInvoice: defineDocumentOperation({
    weight: 2,
    runCommand: convertQuoteToInvoice,
    canApply: (quote, model) =>
      canAnswer(quote, model) && quote.contactId !== null,
    updateDocument(model, quote, { id }) {
      const { paymentTermsDays } = findById(model.businesses, quote.businessId);
      quote.status = 'accepted';
      const invoice = addDocument(model, {
        ...quote,
        id,
        kind: 'invoice',
        quoteId: quote.id,
        issueDate: model.today,
        dueDate: shiftDays(model.today, paymentTermsDays),
        fxRateToBase:
          model.lastRates[getRateKey(model, quote)] ?? quote.fxRateToBase,
      });
      recordRateUse(model, invoice);
    },
  }),
};
