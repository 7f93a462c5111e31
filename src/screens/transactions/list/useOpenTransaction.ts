import type { Transaction } from '../../../domain/transactions/transaction';
import { useAppNavigation } from '../../navigation';

export function useOpenTransaction() {
  const navigation = useAppNavigation();
  return ({
    id,
    businessId,
    source,
  }: Pick<Transaction, 'id' | 'businessId' | 'source'>) => {
    if (source === 'restock') {
      navigation.navigate('RestockEditor', { id, businessId });
    } else {
      navigation.navigate('TransactionEditor', { id });
    }
  };
}
