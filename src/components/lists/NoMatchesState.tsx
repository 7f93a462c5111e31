import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoMatchesStateProps {
  title: string;
  onClearFilters: () => void;
}

export function NoMatchesState({ title, onClearFilters }: NoMatchesStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="magnify"
      title={title}
      message={t('transactions.empty.noMatchMessage')}
    >
      <Button
        variant="soft"
        label={t('transactions.filters.clear')}
        onPress={onClearFilters}
      />
    </EmptyState>
  );
}
