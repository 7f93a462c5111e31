import { UserError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import { toMajorUnits } from '../../../domain/money/money';
import {
  restockInputSchema,
  type StockMovement,
} from '../../../domain/stock/item';
import {
  calculateAverageUnitCost,
  calculateUnitCost,
} from '../../../domain/stock/unitCost';
import { getRestockTaxSubject } from '../../../domain/transactions/taxRateHistory';
import {
  assertDateWithinOneYear,
  readAmountAndTax,
} from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import { getItem, updateItem } from '../../storage/repositories/stock/items';
import {
  listOwnedMovements,
  upsertMovements,
} from '../../storage/repositories/stock/stockMovements';
import { findTransaction } from '../../storage/repositories/transactions/transactions';
import { ensureSystemCategory } from '../categories';
import { defineCommand } from '../defineCommand';
import { replaceAttachments } from '../storeFiles';
import { storeLastRate } from '../storeLastRate';
import { storeLastTaxRate } from '../storeLastTaxRate';
import {
  storeTransaction,
  toCategoryFields,
} from '../transactions/storeTransaction';
import { repriceStock } from './repriceStock';

/** Records a purchase of stock: money out that reaches profit later, as cost of goods. */
export const saveRestock = defineCommand(
  restockInputSchema,
  async (context, input) => {
    const { db } = context;
    const { id = createId(), itemId, quantity, date } = input;
    assertDateWithinOneYear(date, context.today);
    const item = await getItem(db, itemId);
    const existing = await findTransaction(db, id);
    if (
      existing &&
      (existing.source !== 'restock' || existing.itemId !== itemId)
    ) {
      throw new UserError('transactions.errors.amountIsLinked');
    }
    if (!existing && item.kind === 'digital') {
      throw new UserError('inventory.errors.digitalHasNoStock');
    }

    const { businessId } = item;
    const { baseCurrency } = await getBusiness(db, businessId);
    const currency = input.currency ?? baseCurrency;
    const category = await ensureSystemCategory(context, businessId, 'restock');
    const transaction = await storeTransaction(context, baseCurrency, {
      ...existing,
      ...toCategoryFields(category),
      ...readAmountAndTax(input, currency),
      id,
      businessId,
      itemId,
      date,
      currency,
      type: 'expense',
      source: 'restock',
      fxRateToBase: input.fxRateToBase,
      contactId: input.contactId,
      notes: input.notes,
    });

    const owner = { column: 'transactionId', id } as const;
    const [previous] = await listOwnedMovements(db, owner);
    const netCost = transaction.baseAmount - transaction.baseTaxAmount;
    const movement: StockMovement = {
      id: previous?.id ?? createId(),
      kind: 'restock',
      businessId,
      itemId,
      date,
      quantity,
      stockChange: quantity,
      unitCost: calculateUnitCost(
        toMajorUnits(netCost, baseCurrency),
        quantity,
      ),
      transactionId: id,
      invoiceId: null,
    };
    await upsertMovements(db, [movement]);
    if (!previous) {
      await updateItem(db, itemId, {
        unitCost: calculateAverageUnitCost(item, movement),
      });
    } else if (
      previous.quantity !== quantity ||
      previous.unitCost !== movement.unitCost
    ) {
      await repriceStock(context, itemId);
    }
    await replaceAttachments(context, id, input.attachments);
    await storeLastRate(context, baseCurrency, transaction, existing);
    if (!existing) {
      const subject = getRestockTaxSubject(businessId);
      await storeLastTaxRate(context, subject, [itemId], input.taxPct);
    }
    return transaction;
  },
);
