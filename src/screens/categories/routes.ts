import type { TransactionType } from '../../domain/transactions/transaction';
import type { ScreenRegistry } from '../screenRegistry';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryEditorScreen } from './CategoryEditorScreen';

export type CategoryRoutes = {
  Categories: undefined;
  /** `type` presets a new category. */
  CategoryEditor: { id?: string; type?: TransactionType };
};

export const categoryScreens: ScreenRegistry<CategoryRoutes> = {
  Categories: { getComponent: () => CategoriesScreen },
  CategoryEditor: {
    getComponent: () => CategoryEditorScreen,
    isTabBarHidden: true,
  },
};
