import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { QueryContent } from '../../../components/layout/QueryContent';
import { CardList } from '../../../components/lists/CardList';
import type { InvoiceFilter } from '../../../domain/invoices/invoiceFilter';
import type { InvoiceListRow } from '../../../services/storage/repositories/invoices/invoicePages';
import { useInvoicePages } from '../../../state/invoices';
import { InvoiceRow } from './InvoiceRow';

interface InvoiceListProps {
  filter: InvoiceFilter;
  emptyState: ReactElement;
  /** Scrolls with the rows, and hides when there are none. */
  header?: ReactElement;
  hasFloatingButton?: boolean;
}

function renderInvoice({ item }: ListRenderItemInfo<InvoiceListRow>) {
  return <InvoiceRow row={item} />;
}

/** Every document that matches `filter`, loaded page by page. */
export function InvoiceList({
  filter,
  emptyState,
  header,
  hasFloatingButton,
}: InvoiceListProps) {
  const query = useInvoicePages(filter);
  const rows = useMemo(
    () => query.data?.flatMap(page => page.rows) ?? [],
    [query.data],
  );
  return (
    <QueryContent query={query}>
      {() => (
        <CardList
          data={rows}
          scrollResetKey={JSON.stringify(filter)}
          keyExtractor={row => row.id}
          renderItem={renderInvoice}
          onEndReached={query.loadNextPage}
          onEndReachedThreshold={1}
          hasFloatingButton={hasFloatingButton}
          ListEmptyComponent={emptyState}
          ListHeaderComponent={rows.length > 0 ? header : undefined}
        />
      )}
    </QueryContent>
  );
}
