import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { Column } from '../../../components/layout/Column';
import { QueryContent } from '../../../components/layout/QueryContent';
import { CardList } from '../../../components/lists/CardList';
import { Notice } from '../../../components/ui/Notice';
import type { TransactionFilter } from '../../../domain/transactions/transactionFilter';
import { describeError } from '../../../i18n/describeError';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import {
  useFilterTotals,
  useTransactionPages,
} from '../../../state/transactions';
import { groupByDay, type ListItem } from './groupByDay';
import { TotalsHeader } from './TotalsHeader';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  filter: TransactionFilter;
  emptyState: ReactElement;
  /** Scrolls with the list, above its count and total. */
  header?: ReactNode;
  hasFloatingButton?: boolean;
}

/** Every transaction that matches `filter`, grouped by day and loaded page by page. */
export function TransactionList({
  filter,
  emptyState,
  header,
  hasFloatingButton,
}: TransactionListProps) {
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const pagesQuery = useTransactionPages(filter);
  const { data: totals = [], error: totalsError } = useFilterTotals(filter);
  const items = useMemo(
    () => groupByDay(pagesQuery.data ?? []),
    [pagesQuery.data],
  );
  const isNet = filter.figure === undefined;
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>) =>
      item.kind === 'day' ? (
        <TotalsHeader
          title={formatRelativeDate(item.date, today)}
          totals={item.totals}
          isNet={isNet}
        />
      ) : (
        <TransactionRow row={item.row} isContribution={!isNet} />
      ),
    [formatRelativeDate, isNet, today],
  );

  return (
    <QueryContent query={pagesQuery}>
      {() => (
        <CardList
          data={items}
          scrollResetKey={JSON.stringify(filter)}
          keyExtractor={item => item.key}
          getItemType={item => item.kind}
          renderItem={renderItem}
          onEndReached={pagesQuery.loadNextPage}
          onEndReachedThreshold={1}
          hasFloatingButton={hasFloatingButton}
          ListEmptyComponent={emptyState}
          ListHeaderComponent={
            <Column>
              {header}
              {totalsError && (
                <Notice tone="negative" message={describeError(totalsError)} />
              )}
              {!totalsError && totals.length > 0 && (
                <TotalsHeader totals={totals} isNet={isNet} />
              )}
            </Column>
          }
        />
      )}
    </QueryContent>
  );
}
