import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type { ItemDetails } from '../../../../domain/stock/item';
import type { Database } from '../../schema';
import { sumColumn } from '../../sqlHelpers';
import { getItem } from './items';

export async function getItemDetails(
  db: Database,
  id: string,
): Promise<ItemDetails> {
  const item = await getItem(db, id);
  const totals = await db
    .selectFrom('stockMovements')
    .select(['kind', sumColumn('quantity').as('quantity')])
    .where('itemId', '=', id)
    .where('kind', 'in', ['sale', 'return', 'restock'])
    .groupBy('kind')
    .execute();
  const [restocks, salesAndReturns] = partition(
    totals,
    total => total.kind === 'restock',
  );

  return {
    ...item,
    unitsSold: sumBy(salesAndReturns, total => -total.quantity),
    isRestocked: restocks.length > 0,
    hasTradingHistory: totals.length > 0,
  };
}
