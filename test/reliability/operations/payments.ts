import {
  recordPayment,
  writeOffInvoice,
} from '../../../src/services/commands/invoices/payments';
import { returnInvoiceToSent } from '../../../src/services/commands/invoices/undoSettlement';
import { findById, isValidLink } from '../model/books';
import { isDateAllowed } from '../model/calendar';
import {
  addSettlement,
  canRemoveSettlement,
  getBalance,
  getStatus,
  isUnpaidInvoice,
  removeSettlement,
} from '../model/documents';
import { DECIMALS, hasRequiredRate, toMajor, toMinor } from '../model/money';
import { addPayment, getPaidAmount } from '../model/payments';
import { defineDocumentOperation } from './documentOperation';
import {
  pickCategoryId,
  pickDate,
  pickDecimal,
  pickLikelyRecord,
  pickRate,
} from './inputs';
import type { Operations } from './operation';

function findLastPaymentOrWriteOff(invoice) {
  return invoice.settlements.findLast(({ kind }) => kind !== 'creditNote');
}

export const paymentOperations: Operations = {
  recordPayment: {
    weight: 14,
    createInput(model, random) {
      const invoice = pickLikelyRecord(
        random,
        model.documents,
        isUnpaidInvoice,
      );
      const { businessId, currency } = invoice;
      const partAmount = random.pickInteger(
        0,
        Math.ceil(getBalance(invoice) * 1.1),
      );
      return {
        invoiceId: invoice.id,
        amount: random.pickBoolean(0.7)
          ? toMajor(partAmount, currency).toFixed()
          : undefined,
        fee: random.pickBoolean(0.3)
          ? pickDecimal(random, 5, DECIMALS[currency])
          : null,
        date: pickDate(model, random),
        fxRateToBase: pickRate(random),
        categoryId: pickCategoryId(
          model,
          random,
          { businessId, type: 'income' },
          0.3,
        ),
      };
    },
    isAllowed(model, input) {
      const invoice = findById(model.documents, input.invoiceId);
      const amount = getPaidAmount(invoice, input);
      const isValidIncome =
        amount <= getBalance(invoice) &&
        hasRequiredRate(model, { ...invoice, ...input }) &&
        isValidLink(model.categories, input.categoryId, invoice);
      return (
        isUnpaidInvoice(invoice) &&
        isDateAllowed(model, input.date) &&
        toMinor(input.fee, invoice.currency) <= amount &&
        (amount === 0 ? getBalance(invoice) === 0 : isValidIncome)
      );
    },
    runCommand: recordPayment,
    async readGeneratedIds({ db }, { transactionId }) {
      const fee = await db
        .selectFrom('transactions')
        .select('id')
        .where('parentId', '=', transactionId)
        .executeTakeFirst();
      return fee?.id;
    },
    updateModel: addPayment,
  },

  writeOffInvoice: {
    weight: 5,
    createInput: (model, random) => ({
      invoiceId: pickLikelyRecord(random, model.documents, isUnpaidInvoice).id,
      date: pickDate(model, random),
    }),
    isAllowed(model, { invoiceId, date }) {
      const invoice = findById(model.documents, invoiceId);
      return (
        isUnpaidInvoice(invoice) &&
        isDateAllowed(model, date) &&
        date >= invoice.issueDate
      );
    },
    runCommand: writeOffInvoice,
    updateModel(model, { invoiceId, date }) {
      const invoice = findById(model.documents, invoiceId);
      addSettlement(model, invoice, {
        kind: 'writeOff',
        amount: getBalance(invoice),
        date,
      });
    },
  },

  returnInvoiceToSent: defineDocumentOperation({
    weight: 2,
    runCommand: returnInvoiceToSent,
    canApply: invoice =>
      ['paid', 'writtenOff'].includes(getStatus(invoice)) &&
      canRemoveSettlement(invoice, findLastPaymentOrWriteOff(invoice)),
    updateDocument: (model, invoice) =>
      removeSettlement(model, invoice, findLastPaymentOrWriteOff(invoice)),
  }),
};
