import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Badge } from '../../../components/ui/Badge';
import type { ExpectedPayment } from '../../../domain/receivables/expectedPayments';
import { useFormatters } from '../../../state/services';
import { getAmountTone } from '../../../theme/theme';
import { useOpenRecord } from '../useOpenRecord';

interface ExpectedPaymentRowProps {
  payment: ExpectedPayment;
  currency: string;
}

export function ExpectedPaymentRow({
  payment,
  currency,
}: ExpectedPaymentRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useFormatters();
  const openRecord = useOpenRecord();
  const { kind, isRecurring, amount, delayDays, isLate } = payment;
  const sourceName = isRecurring
    ? t(`receivables.forecast.recurringSources.${kind}`)
    : t(`receivables.forecast.sources.${kind}`);
  const [title = sourceName, detail] = compact([
    payment.contactName,
    payment.reference,
    sourceName,
  ]);
  const recordIcon =
    kind === 'invoice' ? 'file-document-outline' : 'cash-clock';
  const delayBadge = delayDays > 0 && (
    <Badge
      tone="warning"
      label={t('receivables.timing.daysLate', { count: delayDays })}
    />
  );

  return (
    <CardRow
      icon={isRecurring ? 'repeat' : recordIcon}
      iconColor={getAmountTone(amount)}
      title={title}
      subtitle={joinDetails([formatDate(payment.date, 'dayMonth'), detail])}
      badges={
        isLate ? (
          <Badge tone="negative" label={t('invoices.status.overdue')} />
        ) : (
          delayBadge
        )
      }
      value={formatSignedMoney(amount, currency)}
      valueColor={getAmountTone(amount)}
      onPress={() =>
        openRecord(isRecurring ? 'recurrence' : kind, payment.recordId)
      }
    />
  );
}
