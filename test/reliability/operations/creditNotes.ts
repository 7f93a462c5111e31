import { filter, find, pick, sumBy } from 'lodash';
import { issueCreditNote } from '../../../src/services/commands/invoices/issueCreditNote';
import { voidCreditNote } from '../../../src/services/commands/invoices/undoSettlement';
import { findById, type Model } from '../model/books';
import { isDateAllowed } from '../model/calendar';
import {
  addDocument,
  addSettlement,
  canRemoveSettlement,
  getStatus,
  removeSettlement,
  sumSettled,
} from '../model/documents';
import { getTotals, hasValidPricing } from '../model/pricing';
import { recalculateAverageCosts, setSoldLines } from '../model/stock';
import { defineDocumentOperation } from './documentOperation';
import { createRecordId, pickDate, pickLikelyRecord, pickRate } from './inputs';
import type { Operations } from './operation';

function canCredit(document): boolean {
  return (
    document.kind === 'invoice' &&
    ['sent', 'paid'].includes(getStatus(document))
  );
}

/** True when no more units come back than the client still holds. */
function canReturnLines(model: Model, invoice, lines): boolean {
  const creditNotes = filter(model.documents, { invoiceId: invoice.id });
  const movements = [invoice, ...creditNotes].flatMap(({ id }) =>
    filter(model.movements, { ownerId: id }),
  );
  return filter(lines, 'itemId').every(({ itemId }) => {
    const changes = filter([...movements, ...lines], { itemId });
    return sumBy(changes, change => Number(change.quantity)) <= 0;
  });
}

/** Goods come back as they left: at that cost, and uncounted if they were digital. */
function returnGoods(model: Model, creditNote) {
  setSoldLines(model, creditNote.id, creditNote.lines, 1);
  for (const movement of filter(model.movements, { ownerId: creditNote.id })) {
    const sale = find(model.movements, {
      ownerId: creditNote.invoiceId,
      itemId: movement.itemId,
    });
    Object.assign(movement, pick(sale, 'unitCost', 'isCounted'));
  }
  recalculateAverageCosts(model);
}

function findCredit(model: Model, creditNote) {
  const invoice = findById(model.documents, creditNote.invoiceId);
  const settlement = invoice?.settlements.find(
    other => other.creditNote === creditNote,
  );
  return { invoice, settlement };
}

export const creditNoteOperations: Operations = {
  issueCreditNote: {
    weight: 8,
    createInput(model, random) {
      const invoice = pickLikelyRecord(random, model.documents, canCredit);
      const isWhole = random.pickBoolean(0.3);
      return {
        id: createRecordId(model, 'documents'),
        invoiceId: invoice.id,
        ...pick(invoice, 'taxPct', 'isTaxIncluded'),
        lines: isWhole
          ? invoice.lines
          : [{ ...random.pickItem(invoice.lines), quantity: '1' }],
        discount: isWhole ? invoice.discount : null,
        isStockReturned: random.pickBoolean(0.6),
        issueDate: pickDate(model, random),
        fxRateToBase: pickRate(random),
      };
    },
    isAllowed(model, input) {
      const invoice = findById(model.documents, input.invoiceId);
      const content = { ...invoice, ...input };
      const { amount } = getTotals(content);
      return (
        canCredit(invoice) &&
        isDateAllowed(model, input.issueDate) &&
        input.issueDate >= invoice.issueDate &&
        hasValidPricing(model, content) &&
        amount > 0 &&
        amount + sumSettled(invoice, 'creditNote') <=
          getTotals(invoice).amount &&
        (!input.isStockReturned || canReturnLines(model, invoice, input.lines))
      );
    },
    runCommand: issueCreditNote,
    updateModel(model, input) {
      const invoice = findById(model.documents, input.invoiceId);
      const creditNote = addDocument(model, {
        ...pick(invoice, 'businessId', 'currency'),
        ...input,
        kind: 'creditNote',
      });
      if (input.isStockReturned) {
        returnGoods(model, creditNote);
      }
      addSettlement(model, invoice, {
        kind: 'creditNote',
        amount: getTotals(creditNote).amount,
        date: input.issueDate,
        creditNote,
      });
    },
  },

  voidCreditNote: defineDocumentOperation({
    weight: 2,
    runCommand: voidCreditNote,
    canApply(creditNote, model) {
      const { invoice, settlement } = findCredit(model, creditNote);
      return (
        settlement !== undefined && canRemoveSettlement(invoice, settlement)
      );
    },
    updateDocument(model, creditNote) {
      const { invoice, settlement } = findCredit(model, creditNote);
      removeSettlement(model, invoice, settlement);
    },
  }),
};
