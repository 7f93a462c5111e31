import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Text } from '../../../components/ui/Text';
import {
  getInvoiceStatus,
  isPartlySettled,
} from '../../../domain/invoices/invoice';
import type { InvoiceListRow } from '../../../services/storage/repositories/invoices/invoicePages';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { useAppNavigation } from '../../navigation';
import { StatusBadge } from '../StatusBadge';
import { STATUS_STYLES } from '../statusStyles';

interface InvoiceRowProps {
  row: InvoiceListRow;
}

export const InvoiceRow = memo(function InvoiceRow({ row }: InvoiceRowProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const status = getInvoiceStatus(row, today);
  const { icon, tone } = STATUS_STYLES[status];
  const isBalanceShown = isPartlySettled(row);
  const totalText = formatMoney(row.total, row.currency);
  const dateText =
    row.kind === 'invoice' && status === 'sent'
      ? t('invoices.list.due', { date: formatShortDate(row.dueDate, today) })
      : formatShortDate(row.issueDate, today);

  return (
    <CardRow
      icon={icon}
      iconColor={tone}
      title={row.clientName ?? t('invoices.noClient')}
      subtitle={joinDetails([row.number, dateText])}
      badges={<StatusBadge invoice={row} />}
      value={
        isBalanceShown ? formatMoney(row.balance, row.currency) : totalText
      }
      valueColor={status === 'void' ? 'textMuted' : 'text'}
      valueDetail={
        isBalanceShown && (
          <Text variant="caption" color="textSecondary">
            {t('invoices.list.ofTotal', { total: totalText })}
          </Text>
        )
      }
      onPress={() => navigation.navigate('InvoiceDetail', { id: row.id })}
    />
  );
});
