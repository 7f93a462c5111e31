import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { FigureText } from '../../../components/ui/FigureText';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import {
  getSettledAmount,
  isPartlySettled,
} from '../../../domain/invoices/invoice';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { useFormatters } from '../../../state/services';
import { StatusBadge } from '../StatusBadge';
import { DetailRows } from './DetailRows';

interface SummaryCardProps {
  details: InvoiceDetails;
  baseCurrency: string;
}

export function SummaryCard({ details, baseCurrency }: SummaryCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { invoice } = details;
  const { currency, balance, total } = invoice;
  const hasBalance = balance > 0;
  const progressText = t('invoices.detail.progress', {
    settled: formatMoney(getSettledAmount(invoice), currency),
    total: formatMoney(total, currency),
  });
  // Payments are booked at their own rates, so the invoice's rate no longer applies to them.
  const isConversionShown =
    currency !== baseCurrency &&
    (hasBalance || details.settlements.length === 0);

  return (
    <Card gap="md">
      <Column gap="xs" role="group" aria-label={t('invoices.detail.summary')}>
        <Row>
          <Column isFlexible>
            <Text variant="label" color="textSecondary">
              {t(`documents.totals.${hasBalance ? 'balance' : 'total'}`)}
            </Text>
          </Column>
          <StatusBadge invoice={invoice} />
        </Row>
        <FigureText
          variant="display"
          color={invoice.status === 'void' ? 'textMuted' : 'text'}
        >
          {formatMoney(hasBalance ? balance : total, currency)}
        </FigureText>
        {isConversionShown && (
          <Text variant="caption" color="textSecondary">
            {t('invoices.detail.conversion', {
              amount: formatMoney(
                hasBalance ? invoice.baseBalance : invoice.baseTotal,
                baseCurrency,
              ),
              rate: formatNumber(invoice.fxRateToBase),
            })}
          </Text>
        )}
        {isPartlySettled(invoice) && (
          <>
            <ProgressBar
              label={progressText}
              ratio={getSettledAmount(invoice) / total}
            />
            <Text variant="caption" color="textSecondary" aria-hidden>
              {progressText}
            </Text>
          </>
        )}
      </Column>
      <Divider />
      <DetailRows details={details} />
    </Card>
  );
}
