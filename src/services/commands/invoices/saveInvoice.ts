import { UserError, ValidationError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import type { Invoice } from '../../../domain/invoices/invoice';
import { invoiceInputSchema } from '../../../domain/invoices/invoiceInput';
import { priceDocument } from '../../../domain/invoices/pricing';
import {
  canCorrect,
  sumSettlements,
} from '../../../domain/invoices/settlement';
import { assertDateWithinOneYear } from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import {
  findInvoice,
  replaceInvoiceLines,
  upsertInvoice,
} from '../../storage/repositories/invoices/invoices';
import { listSettlements } from '../../storage/repositories/invoices/settlements';
import { removeUnusedLogos } from '../../storage/repositories/storedFiles';
import { type CommandContext, defineCommand } from '../defineCommand';
import { storeLastRate } from '../storeLastRate';
import {
  assertItemsInBusiness,
  DRAFT_FIELDS,
  recordEvent,
  takeDocumentNumber,
} from './documentSteps';
import { issueDocument } from './issueDocument';

async function assertValidCorrection(
  { db }: CommandContext,
  existing: Invoice,
  corrected: Invoice,
) {
  const settlements = await listSettlements(db, existing.id);
  if (!canCorrect(existing, settlements)) {
    throw new UserError('invoices.errors.invalidStatus');
  }
  if (settlements.length > 0 && corrected.currency !== existing.currency) {
    throw new ValidationError({
      field: 'currency',
      key: 'invoices.errors.currencyHasPayments',
    });
  }
  if (corrected.total < sumSettlements(settlements, 'payment')) {
    throw new UserError('invoices.errors.totalBelowPaid');
  }
}

/** Adds or edits an invoice or a quote. Editing one that was sent is a correction. */
export const saveInvoice = defineCommand(
  invoiceInputSchema,
  async (context, { id = createId(), ...input }) => {
    const { db } = context;
    assertDateWithinOneYear(input.issueDate, context.today, 'issueDate');
    const existing = await findInvoice(db, id);
    const business = await getBusiness(db, (existing ?? input).businessId);
    const { baseCurrency } = business;
    await assertItemsInBusiness(context, business.id, input.lines);
    const identity = existing ?? {
      ...DRAFT_FIELDS,
      id,
      businessId: business.id,
      kind: input.kind,
      number: await takeDocumentNumber(context, business, input.kind),
      createdAt: context.now,
    };
    let invoice: Invoice = {
      ...identity,
      ...priceDocument(input, input.currency ?? baseCurrency, baseCurrency),
      contactId: input.contactId,
      projectId: input.projectId,
      issueDate: input.issueDate,
      dueDate: input.dueDate,
      supplyDate: input.supplyDate,
      notes: input.notes,
    };

    if (existing && existing.status !== 'draft') {
      await assertValidCorrection(context, existing, invoice);
      await replaceInvoiceLines(db, id, input.lines);
      invoice = await issueDocument(context, invoice);
      await removeUnusedLogos(db);
      await recordEvent(context, id, 'corrected');
    } else {
      await upsertInvoice(db, invoice);
      await replaceInvoiceLines(db, id, input.lines);
    }
    if (!existing) {
      await recordEvent(context, id, 'created');
    }
    await storeLastRate(context, baseCurrency, invoice, existing);
    return invoice;
  },
);
