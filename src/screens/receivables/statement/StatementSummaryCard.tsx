import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { StatementAccount } from '../../../domain/receivables/clientStatement';
import type { PaymentTiming } from '../../../domain/receivables/paymentTiming';
import { useFormatters } from '../../../state/services';

interface StatementSummaryCardProps {
  accounts: StatementAccount[];
  timing: PaymentTiming | undefined;
}

export function StatementSummaryCard({
  accounts,
  timing,
}: StatementSummaryCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card gap="md">
      {accounts.map(({ currency, openingBalance, balance }) => (
        <Column key={currency} gap="xs">
          {openingBalance !== 0 && (
            <ValueRow
              label={t('documents.statement.labels.openingBalance')}
              value={formatMoney(openingBalance, currency)}
            />
          )}
          <ValueRow
            isTotal
            label={t('receivables.statement.balanceDue', { currency })}
            value={formatMoney(balance, currency)}
          />
        </Column>
      ))}
      {timing && (
        <Row gap="xs" canWrap>
          <Badge
            label={t('receivables.timing.daysToPay', {
              count: timing.daysToPay,
            })}
          />
          {timing.daysLate > 0 && (
            <Badge
              tone="warning"
              label={t('receivables.timing.daysLate', {
                count: timing.daysLate,
              })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
