import max from 'lodash/max';
import type { Invoice } from '../../../domain/invoices/invoice';
import {
  getSettledStatus,
  type Settlement,
} from '../../../domain/invoices/settlement';
import {
  isZeroShare,
  replaySettlements,
  type Share,
  toTransactionAmounts,
} from '../../../domain/invoices/shares';
import { convertToBase } from '../../../domain/money/money';
import type { Transaction } from '../../../domain/transactions/transaction';
import { getBusiness } from '../../storage/repositories/businesses';
import {
  listChildDocuments,
  upsertInvoice,
} from '../../storage/repositories/invoices/invoices';
import {
  listSettlements,
  upsertSettlement,
} from '../../storage/repositories/invoices/settlements';
import {
  listOwnedTransactions,
  removeTransaction,
} from '../../storage/repositories/transactions/transactions';
import { ensureSystemCategory } from '../categories';
import type { CommandContext } from '../defineCommand';
import {
  storeTransaction,
  toCategoryFields,
} from '../transactions/storeTransaction';
import { updatePaymentFees } from './updatePaymentFees';

interface Ledger {
  invoice: Invoice;
  baseCurrency: string;
  transactions: Transaction[];
}

/** A refund or write-off goes to the category that the invoice's income went to. */
async function getIncomeCategoryFields(
  context: CommandContext,
  { invoice, transactions }: Ledger,
) {
  const payment = transactions
    .filter(({ source }) => source === 'invoicePayment')
    .at(-1);
  if (payment) {
    return { categoryId: payment.categoryId, treatment: payment.treatment };
  }
  return toCategoryFields(
    await ensureSystemCategory(context, invoice.businessId, 'sales'),
  );
}

/** Creates, updates or removes the settlement's transaction so that it holds `share`. */
async function bookShare(
  context: CommandContext,
  ledger: Ledger,
  settlement: Settlement,
  share: Share,
  fxRateToBase: string,
) {
  const { invoice, baseCurrency, transactions } = ledger;
  const existing = transactions.find(
    ({ id }) => id === settlement.transactionId,
  );
  if (isZeroShare(share)) {
    if (existing) {
      await upsertSettlement(context.db, {
        ...settlement,
        transactionId: null,
      });
      await removeTransaction(context.db, existing.id);
    }
    return;
  }

  const transaction = await storeTransaction(context, baseCurrency, {
    ...(await getIncomeCategoryFields(context, ledger)),
    type: 'income',
    source: settlement.kind === 'payment' ? 'invoicePayment' : settlement.kind,
    businessId: invoice.businessId,
    invoiceId: invoice.id,
    currency: invoice.currency,
    date: settlement.date,
    fxRateToBase,
    ...existing,
    contactId: invoice.contactId,
    projectId: invoice.projectId,
    ...toTransactionAmounts(share),
  });
  if (existing) {
    await updatePaymentFees(context, baseCurrency, transactions, {
      previous: existing,
      current: transaction,
    });
  } else {
    const transactionId = transaction.id;
    await upsertSettlement(context.db, { ...settlement, transactionId });
  }
}

/**
 * Replays the settlements of a sent invoice and stores all that follows from
 * them: each transaction's tax and cost, any refund, the balance and the status.
 */
export async function reconcileInvoice(
  context: CommandContext,
  invoice: Invoice,
): Promise<Invoice> {
  const { db } = context;
  const { baseCurrency } = await getBusiness(db, invoice.businessId);
  const settlements = await listSettlements(db, invoice.id);
  const creditNotes = await listChildDocuments(db, invoice.id);
  const transactions = await listOwnedTransactions(db, 'invoiceId', invoice);
  const ledger = { invoice, baseCurrency, transactions };

  const { bookings, balance } = replaySettlements(
    invoice,
    settlements,
    creditNotes,
  );
  for (const { settlement, share } of bookings) {
    const { fxRateToBase } =
      creditNotes.find(({ id }) => id === settlement.creditNoteId) ?? invoice;
    await bookShare(context, ledger, settlement, share, fxRateToBase);
  }

  const status = getSettledStatus(invoice.total, settlements);
  const payments = settlements.filter(({ kind }) => kind === 'payment');
  const lastPaymentDate = max(payments.map(({ date }) => date)) ?? null;
  const reconciled: Invoice = {
    ...invoice,
    status,
    balance,
    baseBalance: convertToBase(
      { amount: balance, currency: invoice.currency },
      invoice.fxRateToBase,
      baseCurrency,
    ),
    paidDate: status === 'paid' ? lastPaymentDate : null,
  };
  await upsertInvoice(db, reconciled);
  return reconciled;
}
