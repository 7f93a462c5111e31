import type { ReceivableFilter } from '../../domain/receivables/receivable';
import type { ScreenRegistry } from '../screenRegistry';
import { ClientStatementScreen } from './ClientStatementScreen';
import { ForecastScreen } from './ForecastScreen';
import { ReceivableResultsScreen } from './ReceivableResultsScreen';
import { ReceivablesScreen } from './ReceivablesScreen';

export type ReceivableRoutes = {
  Receivables: undefined;
  /** The unpaid invoices and pending income behind a figure. */
  ReceivableResults: {
    title: string;
    subtitle?: string;
    filter: ReceivableFilter;
  };
  ClientStatement: { contactId: string };
  Forecast: undefined;
};

export const receivableScreens: ScreenRegistry<ReceivableRoutes> = {
  Receivables: { getComponent: () => ReceivablesScreen },
  ReceivableResults: { getComponent: () => ReceivableResultsScreen },
  ClientStatement: {
    getComponent: () => ClientStatementScreen,
    isTabBarHidden: true,
  },
  Forecast: { getComponent: () => ForecastScreen },
};
