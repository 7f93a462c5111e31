import { UserError } from '../../../domain/errors';
import {
  assertDateWithinOneYear,
  receiptInputSchema,
} from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import { getTransaction } from '../../storage/repositories/transactions/transactions';
import { defineCommand } from '../defineCommand';
import { storeLastRate } from '../storeLastRate';
import { storeTransaction } from './storeTransaction';

/** The day the money arrived becomes the date; the original one is kept as `saleDate`. */
export const markIncomeReceived = defineCommand(
  receiptInputSchema,
  async (context, { id, date, fxRateToBase }) => {
    assertDateWithinOneYear(date, context.today);
    const pending = await getTransaction(context.db, id);
    if (pending.status !== 'pending') {
      throw new UserError('transactions.errors.notPending');
    }
    const { baseCurrency } = await getBusiness(context.db, pending.businessId);
    const received = await storeTransaction(context, baseCurrency, {
      ...pending,
      status: 'received',
      saleDate: pending.date,
      date,
      fxRateToBase,
    });
    await storeLastRate(context, baseCurrency, received);
    return received;
  },
);
