import type { ScreenRegistry } from '../screenRegistry';
import { InventoryScreen } from './InventoryScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemEditorScreen } from './ItemEditorScreen';
import type { RestockEditorParams } from './restock/restockValues';
import { RestockEditorScreen } from './RestockEditorScreen';

export type InventoryRoutes = {
  Inventory: undefined;
  ItemDetail: { id: string };
  ItemEditor: { id?: string };
  RestockEditor: RestockEditorParams;
};

export const inventoryScreens: ScreenRegistry<InventoryRoutes> = {
  Inventory: { getComponent: () => InventoryScreen },
  ItemDetail: { getComponent: () => ItemDetailScreen },
  ItemEditor: { getComponent: () => ItemEditorScreen, isTabBarHidden: true },
  RestockEditor: {
    getComponent: () => RestockEditorScreen,
    isTabBarHidden: true,
  },
};
