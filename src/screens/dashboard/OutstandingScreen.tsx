import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';
import { ValueRow } from '../../components/ui/ValueRow';
import type { Outstanding } from '../../services/storage/repositories/figures';
import { useOutstanding } from '../../state/dashboard';
import { useFormatters } from '../../state/services';
import { InvoicePreviewList } from '../invoices/list/InvoicePreviewList';
import type { ScreenProps } from '../navigation';
import { OutstandingParts } from '../reports/shared/OutstandingParts';
import { TransactionList } from '../transactions/list/TransactionList';

/** The unpaid invoices and the pending income that make up the outstanding figure. */
export function OutstandingScreen({ route }: ScreenProps<'Outstanding'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { group } = route.params;
  const { businessIds, currency } = group;
  const query = useOutstanding(group);
  const invoicesTitle = t('reports.outstanding.unpaidInvoices');

  function renderHeader(outstanding: Outstanding) {
    return (
      <>
        <Card gap="xs">
          <ValueRow
            isTotal
            label={t('reports.total')}
            value={formatMoney(outstanding.total, currency)}
            color="warning"
          />
          <OutstandingParts group={group} outstanding={outstanding} />
        </Card>
        <InvoicePreviewList
          title={invoicesTitle}
          businessIds={businessIds}
          status="unpaid"
          header={
            <Text variant="heading" role="heading">
              {invoicesTitle}
            </Text>
          }
        />
        {outstanding.pendingIncome !== 0 && (
          <Text variant="heading" role="heading">
            {t('money.figures.pendingIncome')}
          </Text>
        )}
      </>
    );
  }

  return (
    <StackScreen
      title={t('reports.outstanding.title')}
      subtitle={t('reports.outstanding.subtitle')}
    >
      <QueryContent query={query}>
        {outstanding =>
          outstanding.total === 0 ? (
            <EmptyState
              icon="check-circle-outline"
              title={t('reports.outstanding.emptyTitle')}
              message={t('reports.outstanding.emptyMessage')}
            />
          ) : (
            <TransactionList
              filter={{
                businessIds,
                status: 'pending',
                figure: 'pendingIncome',
              }}
              header={renderHeader(outstanding)}
              emptyState={<></>}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
