import { useAppNavigation } from '../navigation';

const RECORD_ROUTES = {
  invoice: 'InvoiceDetail',
  income: 'TransactionEditor',
  expense: 'TransactionEditor',
  recurrence: 'RecurrenceEditor',
} as const;

export function useOpenRecord() {
  const navigation = useAppNavigation();
  return (kind: keyof typeof RECORD_ROUTES, id: string) =>
    navigation.navigate(RECORD_ROUTES[kind], { id });
}
