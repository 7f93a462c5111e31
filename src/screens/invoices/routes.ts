import type { ScreenRegistry } from '../screenRegistry';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoiceEditorScreen } from './InvoiceEditorScreen';
import { InvoiceResultsScreen } from './InvoiceResultsScreen';
import { InvoicesScreen } from './InvoicesScreen';

export type InvoiceRoutes = {
  Invoices: undefined;
  /** The invoices behind a figure. */
  InvoiceResults: {
    title: string;
    businessIds: string[];
    status?: 'unpaid' | 'overdue';
    contactId?: string;
    projectId?: string;
  };
  InvoiceDetail: { id: string };
  InvoiceEditor: {
    /** The document to edit or, with `intent`, to duplicate or to credit. */
    id?: string;
    intent?: 'duplicate' | 'credit';
    kind?: 'invoice' | 'quote';
    businessId?: string;
    contactId?: string;
    projectId?: string;
  };
};

export const invoiceScreens: ScreenRegistry<InvoiceRoutes> = {
  Invoices: { getComponent: () => InvoicesScreen },
  InvoiceResults: { getComponent: () => InvoiceResultsScreen },
  InvoiceDetail: {
    getComponent: () => InvoiceDetailScreen,
    isTabBarHidden: true,
  },
  InvoiceEditor: {
    getComponent: () => InvoiceEditorScreen,
    isTabBarHidden: true,
  },
};
