import { QuickActionRow } from '../common/QuickActionRow';
import { useAppNavigation } from '../navigation';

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
