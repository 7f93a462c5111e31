import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { Badge } from '../../../components/ui/Badge';
import type { ClientBalance } from '../../../domain/receivables/aging';
import type { ReceivableFilter } from '../../../domain/receivables/receivable';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';

interface ClientBalanceRowProps {
  client: ClientBalance;
  filter: ReceivableFilter;
}

export const ClientBalanceRow = memo(function ClientBalanceRow({
  client,
  filter,
}: ClientBalanceRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { contactId, total, overdue, timing } = client;
  const title = client.name ?? t('invoices.noClient');
  const isSettled = total === 0;

  function openClient() {
    if (isSettled && contactId !== null) {
      navigation.navigate('ClientStatement', { contactId });
    } else {
      navigation.navigate('ReceivableResults', {
        title,
        filter: { ...filter, contactId },
      });
    }
  }

  return (
    <CardRow
      icon={isSettled ? 'account-check-outline' : 'account-clock-outline'}
      iconColor={isSettled ? 'positive' : 'info'}
      title={title}
      subtitle={
        timing && t('receivables.timing.daysToPay', { count: timing.daysToPay })
      }
      badges={
        overdue > 0 && (
          <Badge
            tone="negative"
            label={t('receivables.overdueAmount', {
              amount: formatMoney(overdue, filter.currency),
            })}
          />
        )
      }
      value={isSettled ? undefined : formatMoney(total, filter.currency)}
      onPress={openClient}
    />
  );
});
