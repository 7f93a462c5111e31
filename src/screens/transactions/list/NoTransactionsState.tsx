import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppNavigation } from '../../navigation';

export function NoTransactionsState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="sprout-outline"
      title={t('transactions.empty.title')}
      message={t('transactions.empty.message')}
    >
      <ButtonRow>
        <Button
          label={t('transactions.addIncome')}
          onPress={() =>
            navigation.navigate('TransactionEditor', { type: 'income' })
          }
        />
        <Button
          variant="soft"
          label={t('transactions.addExpense')}
          onPress={() =>
            navigation.navigate('TransactionEditor', { type: 'expense' })
          }
        />
      </ButtonRow>
    </EmptyState>
  );
}
