import type { IsoDate } from '../../../domain/dates/isoDate';
import { type MinorUnits, toMinorUnits } from '../../../domain/money/money';
import { calculateDailyLosses } from '../../../domain/stock/unitCost';
import { getBusiness } from '../../storage/repositories/businesses';
import { getItem } from '../../storage/repositories/stock/items';
import { listAdjustmentsSinceFirstRestock } from '../../storage/repositories/stock/stockMovements';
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
import { reverseMovements } from './reverseMovements';

async function getLossAmountsByDate(
  { db }: CommandContext,
  itemId: string,
  baseCurrency: string,
): Promise<Map<IsoDate, MinorUnits>> {
  const adjustments = await listAdjustmentsSinceFirstRestock(db, itemId);
  const amounts = new Map<IsoDate, MinorUnits>();
  for (const [date, loss] of calculateDailyLosses(adjustments)) {
    const amount = toMinorUnits(loss, baseCurrency);
    if (amount > 0) {
      amounts.set(date, amount);
    }
  }
  return amounts;
}

/**
 * The cost of restocked goods has not reached profit yet, so each day's net
 * decrease in the count has one expense. Returns the new amount of each expense
 * that changed, which is zero for a removed one.
 */
export async function syncStockLosses(context: CommandContext, itemId: string) {
  const { db } = context;
  const item = await getItem(db, itemId);
  const { businessId } = item;
  const { baseCurrency } = await getBusiness(db, businessId);
  const amountsByDate = await getLossAmountsByDate(
    context,
    itemId,
    baseCurrency,
  );
  const transactions = await listOwnedTransactions(db, 'itemId', item);
  const expenses = transactions.filter(({ source }) => source === 'stockLoss');

  const changedAmounts = new Map<IsoDate, MinorUnits>();
  for (const expense of expenses) {
    if (!amountsByDate.has(expense.date)) {
      await removeTransaction(db, expense.id);
      changedAmounts.set(expense.date, 0);
    }
  }
  const expensesByDate = new Map(expenses.map(row => [row.date, row]));
  for (const [date, amount] of amountsByDate) {
    const existing = expensesByDate.get(date);
    if (existing?.amount === amount) {
      continue;
    }
    const category = await ensureSystemCategory(
      context,
      businessId,
      'stockLoss',
    );
    await storeTransaction(context, baseCurrency, {
      ...existing,
      ...toCategoryFields(category),
      type: 'expense',
      source: 'stockLoss',
      isDeductible: category.isDeductibleByDefault,
      currency: baseCurrency,
      businessId,
      itemId,
      amount,
      date,
    });
    changedAmounts.set(date, amount);
  }
  return changedAmounts;
}

/** Puts back the units that were counted down on `date`, and removes their expense. */
export async function undoStockLoss(
  context: CommandContext,
  itemId: string,
  date: IsoDate,
) {
  const adjustments = await listAdjustmentsSinceFirstRestock(
    context.db,
    itemId,
  );
  await reverseMovements(
    context,
    adjustments.filter(adjustment => adjustment.date === date),
  );
  await syncStockLosses(context, itemId);
}
