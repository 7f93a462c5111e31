import { UserError } from '../../../domain/errors';
import {
  copyInvoiceInput,
  toInvoiceInput,
} from '../../../domain/invoices/copyInvoice';
import { findQuoteInvoice } from '../../../domain/invoices/invoiceActions';
import { quoteAnswerInputSchema } from '../../../domain/invoices/invoiceInput';
import { getRatePairKey } from '../../../domain/settings';
import { idInputSchema } from '../../../domain/validation';
import { getBusiness } from '../../storage/repositories/businesses';
import {
  getInvoice,
  listChildDocuments,
  listInvoiceLines,
  upsertInvoice,
} from '../../storage/repositories/invoices/invoices';
import { defineCommand } from '../defineCommand';
import { getDocumentInStatus, recordEvent } from './documentSteps';
import { saveInvoice } from './saveInvoice';

/** The answer can change until the quote has been invoiced. */
export const answerQuote = defineCommand(
  quoteAnswerInputSchema,
  async (context, { id, answer }) => {
    const quote = await getDocumentInStatus(context, id, {
      quote: ['sent', 'accepted', 'declined'],
    });
    if (findQuoteInvoice(await listChildDocuments(context.db, id))) {
      throw new UserError('invoices.errors.quoteInvoiced');
    }
    if (quote.status !== answer) {
      await upsertInvoice(context.db, { ...quote, status: answer });
      await recordEvent(context, id, answer);
    }
  },
);

/** Accepts the quote and returns a draft invoice with its content. */
export const convertQuoteToInvoice = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const { db, today, settings } = context;
    await answerQuote(context, { id, answer: 'accepted' });
    const quote = await getInvoice(db, id);
    const business = await getBusiness(db, quote.businessId);
    const content = toInvoiceInput(quote, await listInvoiceLines(db, id));
    const pairKey = getRatePairKey(quote.currency, business.baseCurrency);

    const draft = await saveInvoice(context, {
      ...copyInvoiceInput(content, today, business.paymentTermsDays),
      kind: 'invoice',
      fxRateToBase:
        settings.getSettings().exchangeRates[pairKey] ?? quote.fxRateToBase,
    });
    const invoice = { ...draft, parentId: id };
    await upsertInvoice(db, invoice);
    return invoice;
  },
);
