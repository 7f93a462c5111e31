import type { RestockInput } from '../../domain/stock/item';

import type { ScreenRegistry } from '../screenRegistry';

export type InventoryRoutes = {
  Inventory: undefined;
  ItemDetail: { id: string };
  /** `id` is the transaction of an existing restock. */
  RestockEditor: {
    businessId: string;
    id?: string;
    itemId?: string;
    /** What was typed in the expense form before switching. */
    typedValues?: Partial<RestockInput>;
  };
};

export const inventoryScreens: ScreenRegistry<InventoryRoutes> = {};
