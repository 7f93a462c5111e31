import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import type { Transaction } from '../../../domain/transactions/transaction';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';
import { DeleteTransactionButton } from './DeleteTransactionButton';
import { LinkedAmountCard } from './LinkedAmountCard';

interface StockLossViewProps {
  transaction: Transaction;
  itemId: string;
}

export function StockLossView({ transaction, itemId }: StockLossViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <StackScreen title={t('transactions.linked.title.stockLoss')}>
      <ScrollBody>
        <LinkedAmountCard
          transaction={transaction}
          message={t('transactions.linked.stockNotice', {
            date: formatDate(transaction.date),
          })}
          action={{
            label: t('transactions.linked.openItem'),
            onPress: () => navigation.replace('ItemDetail', { id: itemId }),
          }}
        />
        <DeleteTransactionButton
          transaction={transaction}
          onDeleted={navigation.goBack}
        />
      </ScrollBody>
    </StackScreen>
  );
}
