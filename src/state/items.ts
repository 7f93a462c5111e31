import {
  adjustStock,
  deleteItem,
  saveItem,
} from '../services/commands/stock/items';
import { saveRestock } from '../services/commands/stock/saveRestock';
import { getItemDetails } from '../services/storage/repositories/stock/itemDetails';
import { listLowStockItems } from '../services/storage/repositories/stock/items';
import { listMovementPage } from '../services/storage/repositories/stock/movementPages';
import { getTransactionDetails } from '../services/storage/repositories/transactions/transactionDetails';
import { useBooksQuery, usePagedQuery } from './useBooksQuery';
import { useCommand } from './useCommand';
import { useSavedRecord } from './useSavedRecord';

/** Lowest quantity first. */
export function useLowStockItems(businessIds: string[]) {
  return useBooksQuery(['lowStockItems', businessIds], ({ db }) =>
    listLowStockItems(db, businessIds),
  );
}

export function useItemDetails(id: string) {
  return useBooksQuery(['itemDetails', id], ({ db }) => getItemDetails(db, id));
}

export function useMovementPages(itemId: string) {
  return usePagedQuery(
    ['movementPages', itemId],
    ({ db }, cursor: number | null) => listMovementPage(db, itemId, cursor),
  );
}

export function useItemEditorData(id: string | undefined) {
  return useSavedRecord('item', id, getItemDetails);
}

/** `id` is the restock's transaction. */
export function useRestockEditorData(id: string | undefined) {
  return useSavedRecord('restock', id, getTransactionDetails);
}

export const useSaveItem = () => useCommand(saveItem);
export const useDeleteItem = () => useCommand(deleteItem);
export const useAdjustStock = () => useCommand(adjustStock);
export const useSaveRestock = () => useCommand(saveRestock);
