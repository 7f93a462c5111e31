import { UserError } from '../../../domain/errors';
import { canVoid } from '../../../domain/invoices/settlement';
import { idInputSchema } from '../../../domain/validation';
import {
  getInvoice,
  listChildDocuments,
  removeInvoice,
  upsertInvoice,
} from '../../storage/repositories/invoices/invoices';
import { listSettlements } from '../../storage/repositories/invoices/settlements';
import { type CommandContext, defineCommand } from '../defineCommand';
import { reverseDocumentMovements } from '../stock/reverseMovements';
import {
  DRAFT_FIELDS,
  getDocumentInStatus,
  recordEvent,
} from './documentSteps';
import { issueDocument } from './issueDocument';

/** Keeps the number, and reverses what the document did to stock. */
export async function voidDocument(context: CommandContext, id: string) {
  const document = await getInvoice(context.db, id);
  await reverseDocumentMovements(context, id);
  await upsertInvoice(context.db, {
    ...document,
    status: 'void',
    balance: 0,
    baseBalance: 0,
    soldItemsCost: 0,
  });
  await recordEvent(context, id, 'voided');
}

export const markInvoiceSent = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const draft = await getDocumentInStatus(context, id, {
      invoice: ['draft'],
      quote: ['draft'],
    });
    await recordEvent(context, id, 'sent');
    return issueDocument(context, {
      ...draft,
      status: 'sent',
      sentAt: context.now,
    });
  },
);

/** Undoes a send. iOS reports a completed share even when the owner only copied the file. */
export const returnInvoiceToDraft = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const document = await getDocumentInStatus(context, id, {
      invoice: ['sent'],
      quote: ['sent'],
    });
    const settlements = await listSettlements(context.db, id);
    // A void credit note has no settlement, but still refers to the invoice.
    const children = await listChildDocuments(context.db, id);
    if (settlements.length > 0 || children.length > 0) {
      throw new UserError('invoices.errors.invalidStatus');
    }
    await reverseDocumentMovements(context, id);
    const { parentId } = document;
    await upsertInvoice(context.db, { ...document, ...DRAFT_FIELDS, parentId });
    await recordEvent(context, id, 'unsent');
  },
);

export const recordReminderSent = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const invoice = await getDocumentInStatus(context, id, {
      invoice: ['sent'],
    });
    await upsertInvoice(context.db, {
      ...invoice,
      lastReminderAt: context.now,
    });
    await recordEvent(context, id, 'reminded');
  },
);

export const voidInvoice = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const invoice = await getInvoice(context.db, id);
    if (!canVoid(invoice, await listSettlements(context.db, id))) {
      throw new UserError('invoices.errors.cannotVoid');
    }
    await voidDocument(context, id);
  },
);

/** The number of a deleted draft is not used again. */
export const deleteDraft = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    await getDocumentInStatus(context, id, {
      invoice: ['draft'],
      quote: ['draft'],
    });
    await removeInvoice(context.db, id);
  },
);
