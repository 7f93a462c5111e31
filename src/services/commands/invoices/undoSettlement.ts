import { UserError } from '../../../domain/errors';
import {
  canUndoSettlement,
  findLastPaymentOrWriteOff,
} from '../../../domain/invoices/settlement';
import { idInputSchema } from '../../../domain/validation';
import { getInvoice } from '../../storage/repositories/invoices/invoices';
import {
  getSettlement,
  listSettlements,
  removeSettlement,
} from '../../storage/repositories/invoices/settlements';
import { removeTransaction } from '../../storage/repositories/transactions/transactions';
import { defineCommand } from '../defineCommand';
import { reverseTransactionMovements } from '../stock/reverseMovements';
import { getDocumentInStatus, recordEvent } from './documentSteps';
import { voidDocument } from './invoiceStatus';
import { reconcileInvoice } from './reconcileInvoice';

/** Removes a payment or a write-off, or voids a credit note, with its transaction. */
export const undoSettlement = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const { db } = context;
    const settlement = await getSettlement(db, 'id', id);
    const invoice = await getInvoice(db, settlement.invoiceId);
    const settlements = await listSettlements(db, invoice.id);
    if (!canUndoSettlement(id, invoice.total, settlements)) {
      throw new UserError('invoices.errors.laterSettlement');
    }

    await removeSettlement(db, id);
    if (settlement.transactionId) {
      await reverseTransactionMovements(context, [settlement.transactionId]);
      await removeTransaction(db, settlement.transactionId);
    }
    if (settlement.creditNoteId) {
      await voidDocument(context, settlement.creditNoteId);
    }
    const { status } = await reconcileInvoice(context, invoice);
    if (status === 'sent' && invoice.status !== 'sent') {
      await recordEvent(context, invoice.id, 'reopened');
    }
  },
);

/** Removes the write-off or the last payment, never an earlier deposit. */
export const returnInvoiceToSent = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    await getDocumentInStatus(context, id, { invoice: ['paid', 'writtenOff'] });
    const last = findLastPaymentOrWriteOff(
      await listSettlements(context.db, id),
    );
    if (last) {
      await undoSettlement(context, { id: last.id });
    }
  },
);

export const voidCreditNote = defineCommand(
  idInputSchema,
  async (context, { id }) => {
    const settlement = await getSettlement(context.db, 'creditNoteId', id);
    await undoSettlement(context, { id: settlement.id });
  },
);
