import type { TransactionFilter } from '../../domain/transactions/transactionFilter';
import type { ScreenRegistry } from '../screenRegistry';
import type { TransactionEditorParams } from './editor/transactionValues';
import { TransactionEditorScreen } from './TransactionEditorScreen';
import { TransactionResultsScreen } from './TransactionResultsScreen';
import { TransactionsScreen } from './TransactionsScreen';

export type TransactionRoutes = {
  Transactions: undefined;
  /** The transactions behind a figure. */
  TransactionResults: {
    title: string;
    subtitle?: string;
    filter: TransactionFilter;
  };
  TransactionEditor: TransactionEditorParams;
};

export const transactionScreens: ScreenRegistry<TransactionRoutes> = {
  Transactions: { getComponent: () => TransactionsScreen },
  TransactionResults: { getComponent: () => TransactionResultsScreen },
  TransactionEditor: {
    getComponent: () => TransactionEditorScreen,
    isTabBarHidden: true,
  },
};
