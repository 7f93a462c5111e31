import { useEffect } from 'react';
import type { EventName } from '../../services/diagnostics/events';
import { useDiagnostics } from '../../state/diagnostics';
import { type ScreenName, useCurrentScreenName } from './useCurrentScreenName';

const SCREEN_EVENTS: Partial<Record<ScreenName, EventName>> = {
  Dashboard: 'dashboardViewed',
  Transactions: 'transactionsViewed',
  TransactionEditor: 'transactionEditorViewed',
  Projects: 'projectsViewed',
  Invoices: 'invoicesViewed',
  InvoiceEditor: 'invoiceEditorViewed',
  Reports: 'reportsViewed',
  Inventory: 'inventoryViewed',
  Recurrences: 'recurrencesViewed',
  StatementImports: 'statementImportsViewed',
  Backup: 'backupViewed',
  Settings: 'settingsViewed',
};

export function useScreenEvents() {
  const { trackEvent } = useDiagnostics();
  const screenName = useCurrentScreenName();
  useEffect(() => {
    const eventName = screenName && SCREEN_EVENTS[screenName];
    if (eventName) {
      void trackEvent(eventName);
    }
  }, [screenName, trackEvent]);
}
