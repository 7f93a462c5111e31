import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QuickActions } from '../QuickActions';

export function NoTransactionsCard() {
  const { t } = useTranslation();
  return (
    <Card gap="none">
      <EmptyState
        icon="sprout-outline"
        title={t('transactions.empty.title')}
        message={t('dashboard.emptyMessage')}
      />
      <QuickActions />
    </Card>
  );
}
