import { useAppNavigation } from '../navigation';
import { QuickActionRow } from '../shared/QuickActionRow';

export function QuickActions() {
  const navigation = useAppNavigation();
  return (
    <QuickActionRow
      onAddIncome={() =>
        navigation.navigate('TransactionEditor', { type: 'income' })
      }
      onAddExpense={() =>
        navigation.navigate('TransactionEditor', { type: 'expense' })
      }
      onAddInvoice={() => navigation.navigate('InvoiceEditor', {})}
    />
  );
}
