import { listLowStockItems } from '../services/storage/repositories/items';
import { useBooksQuery } from './useBooksQuery';

/** Lowest quantity first. */
export function useLowStockItems(businessIds: string[]) {
  return useBooksQuery(['lowStockItems', businessIds], ({ db }) =>
    listLowStockItems(db, businessIds),
  );
}
