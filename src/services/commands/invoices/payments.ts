import type { z } from 'zod';
import { ValidationError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import type { Invoice } from '../../../domain/invoices/invoice';
import {
  paymentInputSchema,
  writeOffInputSchema,
} from '../../../domain/invoices/invoiceInput';
import {
  assertValidSettlementDate,
  type Settlement,
} from '../../../domain/invoices/settlement';
import { readAmount } from '../../../domain/money/amountInput';
import { assertDateWithinOneYear } from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import { upsertSettlement } from '../../storage/repositories/invoices/settlements';
import { ensureSystemCategory, getAssignableCategory } from '../categories';
import { type CommandContext, defineCommand } from '../defineCommand';
import { storeLastRate } from '../storeLastRate';
import {
  storeTransaction,
  toCategoryFields,
} from '../transactions/storeTransaction';
import { getDocumentInStatus } from './documentSteps';
import { reconcileInvoice } from './reconcileInvoice';

type ValidPayment = z.output<typeof paymentInputSchema>;

export async function addSettlement(
  context: CommandContext,
  invoice: Invoice,
  fields: Pick<Settlement, 'kind' | 'amount' | 'date'> & Partial<Settlement>,
): Promise<Settlement> {
  const settlement = {
    id: createId(),
    invoiceId: invoice.id,
    transactionId: null,
    creditNoteId: null,
    createdAt: context.now,
    ...fields,
  };
  await upsertSettlement(context.db, settlement);
  await reconcileInvoice(context, invoice);
  return settlement;
}

function readPaymentAmounts(
  input: ValidPayment,
  { balance, currency }: Invoice,
) {
  const amount =
    input.amount === undefined
      ? balance
      : readAmount('amount', input.amount, currency);
  const fee = readAmount('fee', input.fee, currency);
  if (amount === 0 && balance > 0) {
    throw new ValidationError({
      field: 'amount',
      key: 'money.errors.notPositive',
    });
  }
  if (amount > balance) {
    throw new ValidationError({
      field: 'amount',
      key: 'invoices.errors.paymentAboveBalance',
    });
  }
  if (fee > amount) {
    throw new ValidationError({
      field: 'fee',
      key: 'invoices.errors.feeAbovePayment',
    });
  }
  return { amount, fee };
}

/** Stores the income and its fee. Returns the income's id. */
async function storePaymentTransactions(
  context: CommandContext,
  invoice: Invoice,
  { date, fxRateToBase, categoryId }: ValidPayment,
  { amount, fee }: { amount: number; fee: number },
): Promise<string> {
  const { id: invoiceId, businessId, currency, projectId } = invoice;
  const { baseCurrency } = await getBusiness(context.db, businessId);
  const shared = {
    businessId,
    invoiceId,
    projectId,
    currency,
    fxRateToBase,
    date,
  };

  const category = categoryId
    ? await getAssignableCategory(context, categoryId, {
        businessId,
        type: 'income',
      })
    : await ensureSystemCategory(context, businessId, 'sales');
  const income = await storeTransaction(context, baseCurrency, {
    ...shared,
    ...toCategoryFields(category),
    type: 'income',
    source: 'invoicePayment',
    amount,
  });
  if (fee > 0) {
    const feeCategory = await ensureSystemCategory(
      context,
      businessId,
      'bankFees',
    );
    await storeTransaction(context, baseCurrency, {
      ...shared,
      ...toCategoryFields(feeCategory),
      type: 'expense',
      amount: fee,
      isDeductible: feeCategory.isDeductibleByDefault,
      parentId: income.id,
    });
  }
  await storeLastRate(context, baseCurrency, income);
  return income.id;
}

/** Books a payment as received income. Without `amount` it is "Mark paid". */
export const recordPayment = defineCommand(
  paymentInputSchema,
  async (context, input) => {
    assertDateWithinOneYear(input.date, context.today);
    const invoice = await getDocumentInStatus(context, input.invoiceId, {
      invoice: ['sent'],
    });
    const amounts = readPaymentAmounts(input, invoice);
    return addSettlement(context, invoice, {
      kind: 'payment',
      amount: amounts.amount,
      date: input.date,
      transactionId:
        amounts.amount > 0
          ? await storePaymentTransactions(context, invoice, input, amounts)
          : null,
    });
  },
);

/** Gives up the balance. Only the cost of goods not yet booked reaches profit. */
export const writeOffInvoice = defineCommand(
  writeOffInputSchema,
  async (context, { invoiceId, date }) => {
    assertDateWithinOneYear(date, context.today);
    const invoice = await getDocumentInStatus(context, invoiceId, {
      invoice: ['sent'],
    });
    const writeOff = {
      kind: 'writeOff',
      amount: invoice.balance,
      date,
    } as const;
    assertValidSettlementDate(writeOff, invoice);
    return addSettlement(context, invoice, writeOff);
  },
);
