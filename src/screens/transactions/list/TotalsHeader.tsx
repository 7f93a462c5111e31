import sumBy from 'lodash/sumBy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import type { ListTotal } from '../../../services/storage/repositories/transactions/transactionTotals';
import { useFormatters } from '../../../state/services';
import { radii, spacing } from '../../../theme/scales';
import { getAmountTone } from '../../../theme/theme';

interface TotalsHeaderProps {
  /** A day's name. Without it, the header sums up the whole list. */
  title?: string;
  totals: ListTotal[];
  /** Pending income is not in a net amount, so it shows beside it. */
  isNet: boolean;
}

/** A count of transactions with their total in each base currency. */
export const TotalsHeader = memo(function TotalsHeader({
  title,
  totals,
  isNet,
}: TotalsHeaderProps) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const count = sumBy(totals, total => total.transactionCount);
  const countText = t('transactions.count', { count });

  return (
    <Container canWrap $isSummary={title === undefined}>
      <Text
        variant={title ? 'heading' : 'label'}
        role={title ? 'heading' : undefined}
      >
        {title ?? countText}
      </Text>
      <Amounts gap="none">
        {totals.map(({ currency, amount, pendingIncome, stockLoss }) => {
          const hasPending = isNet && pendingIncome !== 0;
          const hasStockLoss = stockLoss !== 0;
          return (
            <Column key={currency} gap="none">
              {(amount !== 0 || !(hasPending || hasStockLoss)) && (
                <Text
                  variant="bodyStrong"
                  align="right"
                  color={title ? getAmountTone(amount) : 'text'}
                >
                  {formatSignedMoney(amount, currency)}
                </Text>
              )}
              {hasPending && (
                <Text variant="caption" align="right" color="textSecondary">
                  {t('transactions.pendingTotal', {
                    amount: formatMoney(pendingIncome, currency),
                  })}
                </Text>
              )}
              {hasStockLoss && (
                <Text variant="caption" align="right" color="textSecondary">
                  {t('transactions.stockLossTotal', {
                    amount: formatMoney(stockLoss, currency),
                  })}
                </Text>
              )}
            </Column>
          );
        })}
      </Amounts>
    </Container>
  );
});

const Container = styled(Row)<{ $isSummary: boolean }>`
  padding: ${spacing.sm}px
    ${({ $isSummary }) => ($isSummary ? spacing.md : 0)}px;
  border-radius: ${radii.control}px;
  background-color: ${({ theme, $isSummary }) => ($isSummary ? theme.tones.neutral.soft : 'transparent')};
`;

const Amounts = styled(Column)`
  flex-grow: 1;
`;
