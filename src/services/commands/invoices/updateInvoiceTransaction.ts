import { assertValidSettlementDate } from '../../../domain/invoices/settlement';
import {
  assertDateWithinOneYear,
  invoiceTransactionInputSchema,
} from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import { getInvoice } from '../../storage/repositories/invoices/invoices';
import {
  getSettlement,
  upsertSettlement,
} from '../../storage/repositories/invoices/settlements';
import {
  getTransaction,
  listOwnedTransactions,
} from '../../storage/repositories/transactions/transactions';
import { getAssignableCategory } from '../categories';
import { defineCommand } from '../defineCommand';
import { replaceAttachments } from '../storeFiles';
import { storeLastRate } from '../storeLastRate';
import {
  storeTransaction,
  toCategoryFields,
} from '../transactions/storeTransaction';
import { reconcileInvoice } from './reconcileInvoice';
import { updatePaymentFees } from './updatePaymentFees';

/** Edits an invoice's payment, refund or write-off, except for its amount. */
export const updateInvoiceTransaction = defineCommand(
  invoiceTransactionInputSchema,
  async (
    context,
    { id, date, fxRateToBase, categoryId, notes, attachments },
  ) => {
    const { db } = context;
    assertDateWithinOneYear(date, context.today);
    const settlement = await getSettlement(db, 'transactionId', id);
    const invoice = await getInvoice(db, settlement.invoiceId);
    // Schema version 1 allowed any date, and such a record must stay editable.
    if (date !== settlement.date) {
      assertValidSettlementDate({ ...settlement, date }, invoice);
    }
    const existing = await getTransaction(db, id);
    const { baseCurrency } = await getBusiness(db, existing.businessId);
    const category =
      categoryId &&
      (await getAssignableCategory(context, categoryId, existing));

    const transaction = await storeTransaction(context, baseCurrency, {
      ...existing,
      ...(category && toCategoryFields(category)),
      date,
      fxRateToBase,
      notes,
    });
    await replaceAttachments(context, id, attachments);
    await upsertSettlement(db, { ...settlement, date });
    await updatePaymentFees(
      context,
      baseCurrency,
      await listOwnedTransactions(db, 'invoiceId', invoice),
      { previous: existing, current: transaction },
    );
    await reconcileInvoice(context, invoice);
    await storeLastRate(context, baseCurrency, transaction, existing);
  },
);
