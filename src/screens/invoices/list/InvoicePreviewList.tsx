import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Button } from '../../../components/ui/Button';
import { useFirstInvoices } from '../../../state/invoices';
import { type RouteParams, useAppNavigation } from '../../navigation';
import { InvoiceRow } from './InvoiceRow';

const ROW_COUNT = 3;

type InvoicePreviewListProps = RouteParams['InvoiceResults'] & {
  /** Shown above the rows, unless there are none. */
  header?: ReactNode;
  emptyState?: ReactNode;
};

/** The first few matching invoices. "See all" opens the rest under `title`. */
export function InvoicePreviewList({
  title,
  header,
  emptyState,
  ...filter
}: InvoicePreviewListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The extra row tells whether there are more.
  const query = useFirstInvoices(filter, ROW_COUNT + 1);
  return (
    <QueryContent query={query}>
      {rows =>
        rows.length === 0 ? (
          emptyState
        ) : (
          <Column gap="sm">
            {header}
            <Column gap="none">
              {rows.slice(0, ROW_COUNT).map(row => (
                <InvoiceRow key={row.id} row={row} />
              ))}
              {rows.length > ROW_COUNT && (
                <Button
                  variant="plain"
                  label={t('invoices.list.seeAll')}
                  onPress={() =>
                    navigation.navigate('InvoiceResults', { title, ...filter })
                  }
                />
              )}
            </Column>
          </Column>
        )
      }
    </QueryContent>
  );
}
