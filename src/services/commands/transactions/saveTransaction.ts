import type { z } from 'zod';
import { UserError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import type { Transaction } from '../../../domain/transactions/transaction';
import {
  assertDateWithinOneYear,
  readAmountAndTax,
  transactionInputSchema,
} from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import { findTransaction } from '../../storage/repositories/transactions/transactions';
import { getAssignableCategory } from '../categories';
import { type CommandContext, defineCommand } from '../defineCommand';
import { planSale, storeSale } from '../stock/sales';
import { replaceAttachments } from '../storeFiles';
import { storeLastRate } from '../storeLastRate';
import { storeLastTaxRate } from '../storeLastTaxRate';
import { storeTransaction, toCategoryFields } from './storeTransaction';

type ValidInput = z.output<typeof transactionInputSchema>;

async function resolveCategoryFields(
  context: CommandContext,
  input: ValidInput,
  existing: Transaction | undefined,
) {
  if (input.categoryId) {
    return toCategoryFields(
      await getAssignableCategory(context, input.categoryId, input),
    );
  }
  // A transaction whose outside-profit category was deleted stays outside profit.
  const treatment =
    existing?.categoryId === null ? existing.treatment : 'standard';
  return { categoryId: null, treatment };
}

function resolveStatusFields(
  input: ValidInput,
  existing: Transaction | undefined,
): Pick<Transaction, 'status' | 'dueDate' | 'saleDate'> {
  if (input.type === 'expense' || input.isRefund) {
    return { status: null, dueDate: null, saleDate: null };
  }
  if (input.status === 'pending') {
    return { status: 'pending', dueDate: input.dueDate, saleDate: null };
  }
  const saleDate =
    existing?.status === 'pending' ? existing.date : existing?.saleDate;
  return {
    status: 'received',
    dueDate: input.dueDate,
    saleDate: saleDate ?? null,
  };
}

/** Adds a transaction, or replaces the one with `input.id`. */
export const saveTransaction = defineCommand(
  transactionInputSchema,
  async (context, input) => {
    const { id = createId(), businessId, type, isRefund, date } = input;
    assertDateWithinOneYear(date, context.today);
    const { baseCurrency } = await getBusiness(context.db, businessId);
    const existing = input.id
      ? await findTransaction(context.db, id)
      : undefined;
    if (existing && existing.source !== 'manual') {
      throw new UserError('transactions.errors.amountIsLinked');
    }

    const currency = input.currency ?? baseCurrency;
    const soldItems = type === 'income' ? input.soldItems : [];
    const sale = await planSale(context, {
      owner: { column: 'transactionId', id },
      isNewOwner: !existing,
      kind: isRefund ? 'return' : 'sale',
      lines: soldItems,
      businessId,
      baseCurrency,
      date,
    });
    const transaction = await storeTransaction(context, baseCurrency, {
      ...existing,
      ...readAmountAndTax(input, currency),
      ...resolveStatusFields(input, existing),
      ...(await resolveCategoryFields(context, input, existing)),
      id,
      businessId,
      type,
      isRefund,
      date,
      currency,
      fxRateToBase: input.fxRateToBase,
      soldItemsCost: sale.cost,
      contactId: input.contactId,
      projectId: input.projectId,
      isDeductible: type === 'expense' && input.isDeductible,
      notes: input.notes,
    });
    await storeSale(context, sale);
    if (existing || input.attachments.length > 0) {
      await replaceAttachments(context, id, input.attachments);
    }
    await storeLastRate(context, baseCurrency, transaction, existing);
    if (!existing) {
      const itemIds = soldItems.map(line => line.itemId);
      await storeLastTaxRate(context, input, itemIds, input.taxPct);
    }
    return transaction;
  },
);
