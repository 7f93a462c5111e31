import type { ScreenRegistry } from '../screenRegistry';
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
    id?: string;
    kind?: 'invoice' | 'quote';
    businessId?: string;
    contactId?: string;
    projectId?: string;
  };
};

export const invoiceScreens: ScreenRegistry<InvoiceRoutes> = {
  Invoices: { getComponent: () => InvoicesScreen },
  InvoiceResults: { getComponent: () => InvoiceResultsScreen },
};
