import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppNavigation } from '../navigation';

export function NoCardsState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="view-dashboard-edit-outline"
      title={t('dashboard.noCards.title')}
      message={t('dashboard.noCards.message')}
    >
      <Button
        variant="soft"
        label={t('dashboard.noCards.action')}
        onPress={() => navigation.navigate('DashboardEditor')}
      />
    </EmptyState>
  );
}
