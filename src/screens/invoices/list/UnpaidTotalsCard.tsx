import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { FigureStrip } from '../../../components/ui/FigureStrip';
import { Notice } from '../../../components/ui/Notice';
import type { InvoiceFilter } from '../../../domain/invoices/invoiceFilter';
import { describeError } from '../../../i18n/describeError';
import { useInvoiceTotals } from '../../../state/invoices';
import { useFormatters } from '../../../state/services';

const FIGURE_STATUSES = ['unpaid', 'overdue'] as const;

interface UnpaidTotalsCardProps {
  filter: InvoiceFilter;
  onPress?: (status: 'unpaid' | 'overdue', baseCurrency: string) => void;
}

/** What is unpaid and overdue among the matching invoices, in each base currency. */
export function UnpaidTotalsCard({ filter, onPress }: UnpaidTotalsCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: totals = [], error } = useInvoiceTotals(filter);
  if (error) {
    return <Notice tone="negative" message={describeError(error)} />;
  }
  return (
    totals.length > 0 && (
      <Card gap="sm">
        {totals.map(total => (
          <FigureStrip
            key={total.currency}
            figures={FIGURE_STATUSES.map(status => ({
              label: t(`invoices.status.${status}`),
              value: formatMoney(total[status], total.currency),
              color:
                status === 'overdue' && total.overdue > 0 ? 'negative' : 'text',
              onPress: onPress && (() => onPress(status, total.currency)),
            }))}
          />
        ))}
      </Card>
    )
  );
}
