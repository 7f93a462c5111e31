import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { spacing } from '../../../theme/scales';
import { QuickActions } from '../QuickActions';

export function NoTransactionsCard() {
  const { t } = useTranslation();
  return (
    <Container gap="none">
      <EmptyState
        icon="sprout-outline"
        title={t('transactions.empty.title')}
        message={t('dashboard.emptyMessage')}
      />
      <QuickActions />
    </Container>
  );
}

// With a card's usual padding the action labels run together on a small phone.
const Container = styled(Card)`
  padding: ${spacing.lg}px ${spacing.xs}px;
`;
