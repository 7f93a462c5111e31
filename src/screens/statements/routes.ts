import type { ScreenRegistry } from '../screenRegistry';
import { StatementImportsScreen } from './StatementImportsScreen';
import {
  type StatementReviewParams,
  StatementReviewScreen,
} from './StatementReviewScreen';

export type StatementRoutes = {
  StatementImports: undefined;
  StatementReview: StatementReviewParams;
};

export const statementScreens: ScreenRegistry<StatementRoutes> = {
  StatementImports: { getComponent: () => StatementImportsScreen },
  StatementReview: {
    getComponent: () => StatementReviewScreen,
    isTabBarHidden: true,
  },
};
