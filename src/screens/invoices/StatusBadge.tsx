import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { countDaysBetween } from '../../domain/dates/isoDate';
import { getInvoiceStatus, type Invoice } from '../../domain/invoices/invoice';
import { useToday } from '../../state/today';
import { STATUS_STYLES } from './statusStyles';

interface StatusBadgeProps {
  invoice: Pick<Invoice, 'kind' | 'status' | 'dueDate'>;
}

export function StatusBadge({ invoice }: StatusBadgeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const status = getInvoiceStatus(invoice, today);
  const label =
    status === 'overdue'
      ? t('invoices.daysOverdue', {
          count: countDaysBetween(invoice.dueDate, today),
        })
      : t(`invoices.status.${status}`);
  return <Badge label={label} tone={STATUS_STYLES[status].tone} />;
}
