import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import { countDaysBetween } from '../../../domain/dates/isoDate';
import { useFirstInvoices, useInvoiceTotals } from '../../../state/invoices';
import { useScope } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { useAppNavigation } from '../../navigation';
import { PREVIEW_ROW_COUNT } from './cardProps';
import { PreviewRow } from './PreviewRow';

export function OverdueInvoicesCard() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const { businessIds, currencyGroups } = useScope();
  const filter = { businessIds, status: 'overdue' } as const;
  const { data: totals = [] } = useInvoiceTotals(filter);
  const { data: invoices = [] } = useFirstInvoices(filter, PREVIEW_ROW_COUNT);
  if (invoices.length === 0) {
    return null;
  }

  const title = t('dashboard.cards.overdueInvoices.title');
  return (
    <Card title={title} gap="sm">
      {invoices.map(invoice => (
        <PreviewRow
          key={invoice.id}
          title={invoice.clientName ?? t('invoices.noClient')}
          subtitle={joinDetails([
            t('dashboard.daysLate', {
              count: countDaysBetween(invoice.dueDate, today),
            }),
            invoice.number,
          ])}
          icon="file-alert-outline"
          tone="negative"
          onPress={() =>
            navigation.navigate('InvoiceDetail', { id: invoice.id })
          }
        >
          <Text variant="bodyStrong">
            {formatMoney(invoice.balance, invoice.currency)}
          </Text>
        </PreviewRow>
      ))}
      <Column gap="none">
        <Divider />
        {currencyGroups.map(group => {
          const total = totals.find(
            ({ currency }) => currency === group.currency,
          );
          return (
            total && (
              <ValueRow
                key={group.currency}
                label={t('dashboard.overdueCount', {
                  count: total.overdueCount,
                })}
                value={formatMoney(total.overdue, group.currency)}
                color="negative"
                onPress={() =>
                  navigation.navigate('InvoiceResults', {
                    ...filter,
                    title,
                    businessIds: group.businessIds,
                  })
                }
              />
            )
          );
        })}
      </Column>
    </Card>
  );
}
