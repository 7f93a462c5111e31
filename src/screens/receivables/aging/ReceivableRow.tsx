import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Text } from '../../../components/ui/Text';
import type { Receivable } from '../../../domain/receivables/receivable';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { DueBadge } from '../DueBadge';
import { useOpenRecord } from '../useOpenRecord';

interface ReceivableRowProps {
  receivable: Receivable;
  baseCurrency: string;
}

export function ReceivableRow({
  receivable,
  baseCurrency,
}: ReceivableRowProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatMoney } = useFormatters();
  const today = useToday();
  const openRecord = useOpenRecord();
  const { kind, id, reference, date, amount, currency } = receivable;
  return (
    <CardRow
      icon={kind === 'invoice' ? 'file-document-outline' : 'cash-clock'}
      iconColor="info"
      title={receivable.clientName ?? t('invoices.noClient')}
      subtitle={joinDetails([reference, formatShortDate(date, today)])}
      badges={<DueBadge dueDate={receivable.dueDate} />}
      value={formatMoney(receivable.baseAmount, baseCurrency)}
      valueDetail={
        currency !== baseCurrency && (
          <Text variant="caption" color="textSecondary">
            {formatMoney(amount, currency)}
          </Text>
        )
      }
      onPress={() => openRecord(kind, id)}
    />
  );
}
