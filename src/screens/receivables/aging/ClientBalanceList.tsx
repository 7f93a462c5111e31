import partition from 'lodash/partition';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { matchesSearch } from '../../../domain/text';
import type { AgingReport } from '../../../services/storage/repositories/receivables/receivables';
import { useAppNavigation } from '../../navigation';
import { GroupedCardList } from '../GroupedCardList';
import { AgingCard } from './AgingCard';
import { ClientBalanceRow } from './ClientBalanceRow';

interface ClientBalanceListProps {
  report: AgingReport;
  search: string;
}

export function ClientBalanceList({ report, search }: ClientBalanceListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { aging, clients, filter } = report;
  const sections = useMemo(() => {
    const [owing, settled] = partition(
      clients.filter(({ name }) => matchesSearch(name ?? '', search)),
      client => client.total > 0,
    );
    return [
      { title: t('receivables.sections.owing'), items: owing },
      { title: t('receivables.sections.settled'), items: settled },
    ];
  }, [clients, search, t]);

  const summary =
    aging.total > 0 ? (
      <AgingCard report={report} />
    ) : (
      <EmptyState
        icon="check-circle-outline"
        title={t('receivables.empty.title')}
        message={t('receivables.empty.message')}
      >
        <Button
          icon="plus"
          label={t('invoices.new.invoice')}
          onPress={() => navigation.navigate('InvoiceEditor', {})}
        />
      </EmptyState>
    );
  const noMatchState = (
    <EmptyState
      icon="magnify"
      title={t('receivables.empty.noMatchTitle')}
      message={t('common.noMatches')}
    />
  );

  return (
    <GroupedCardList
      sections={sections}
      scrollResetKey={JSON.stringify([filter, search])}
      header={search ? null : summary}
      emptyState={search ? noMatchState : null}
      renderItem={client => (
        <ClientBalanceRow client={client} filter={filter} />
      )}
    />
  );
}
