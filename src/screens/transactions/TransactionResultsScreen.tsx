import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import type { ScreenProps } from '../navigation';
import { TransactionList } from './list/TransactionList';

export function TransactionResultsScreen({
  route,
}: ScreenProps<'TransactionResults'>) {
  const { t } = useTranslation();
  const { title, subtitle, filter } = route.params;
  return (
    <StackScreen title={title} subtitle={subtitle}>
      <TransactionList
        filter={filter}
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('transactions.empty.noMatchTitle')}
            message={t('transactions.empty.noResultsMessage')}
          />
        }
      />
    </StackScreen>
  );
}
