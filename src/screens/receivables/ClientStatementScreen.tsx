import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Toolbar } from '../../components/layout/Toolbar';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { addMonths } from '../../domain/dates/isoDate';
import { useClientStatement } from '../../state/receivables';
import { useToday } from '../../state/today';
import type { ScreenProps } from '../navigation';
import { GroupedCardList } from './GroupedCardList';
import { StatementActions } from './statement/StatementActions';
import { StatementLineRow } from './statement/StatementLineRow';
import { StatementSummaryCard } from './statement/StatementSummaryCard';

const DEFAULT_MONTH_COUNT = 12;
const MONTH_COUNTS = [3, DEFAULT_MONTH_COUNT];

export function ClientStatementScreen({
  route,
}: ScreenProps<'ClientStatement'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [monthCount, setMonthCount] = useState<number | null>(
    DEFAULT_MONTH_COUNT,
  );
  const selection = {
    contactId: route.params.contactId,
    startDate: monthCount === null ? null : addMonths(today, -monthCount),
  };
  const query = useClientStatement(selection);
  const hasAccounts = Boolean(query.data?.accounts.length);
  const periodOptions = [
    ...MONTH_COUNTS.map(count => ({
      value: count,
      label: t('receivables.statement.months', { count }),
    })),
    { value: null, label: t('receivables.statement.allTime') },
  ];

  return (
    <StackScreen
      title={t('receivables.statement.title')}
      subtitle={query.data?.client.name}
      footer={
        hasAccounts && (
          <StatementActions request={{ kind: 'statement', ...selection }} />
        )
      }
    >
      <Toolbar>
        <ChipGroup
          isScrollable
          label={t('receivables.statement.period')}
          options={periodOptions}
          value={monthCount}
          onChange={setMonthCount}
        />
      </Toolbar>
      <QueryContent query={query}>
        {({ accounts, timing }) => (
          <GroupedCardList
            sections={accounts.map(({ currency, lines }) => ({
              title: t('documents.statement.account', { currency }),
              items: [...lines].reverse(),
            }))}
            scrollResetKey={String(monthCount)}
            renderItem={line => <StatementLineRow line={line} />}
            header={
              hasAccounts ? (
                <StatementSummaryCard accounts={accounts} timing={timing} />
              ) : null
            }
            emptyState={
              <EmptyState
                icon="text-box-outline"
                title={t('receivables.statement.emptyTitle')}
                message={t('receivables.statement.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
