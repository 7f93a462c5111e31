import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { CardRow } from '../../../components/lists/CardRow';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { IsoDate } from '../../../domain/dates/isoDate';
import {
  getIncomeStatus,
  isMoneyIn,
  isOutsideProfit,
} from '../../../domain/transactions/transaction';
import type { Formatters } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import type { TransactionListRow } from '../../../services/storage/repositories/transactions/transactionListRows';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { getAmountTone } from '../../../theme/theme';
import { useOpenTransaction } from './useOpenTransaction';

interface TransactionRowProps {
  row: TransactionListRow;
  /** Leads with the row's share of a figure, instead of its own amount. */
  isContribution: boolean;
}

function listBadges(row: TransactionListRow, today: IsoDate) {
  const { source, isRefund, treatment } = row;
  const status = getIncomeStatus(row, today);
  const badges = [
    { key: 'status.pending', tone: 'warning', isShown: status === 'pending' },
    { key: 'status.overdue', tone: 'negative', isShown: status === 'overdue' },
    { key: 'row.refund', tone: 'info', isShown: isRefund },
    { key: 'row.writeOff', tone: 'neutral', isShown: source === 'writeOff' },
    {
      key: 'row.creditNote',
      tone: 'neutral',
      isShown: source === 'creditNote',
    },
    {
      key: 'row.noMoneyMoved',
      tone: 'neutral',
      isShown: source === 'stockLoss',
    },
    {
      key: 'row.outsideProfit',
      tone: 'neutral',
      isShown: isOutsideProfit(treatment),
    },
  ] as const;
  return badges.filter(badge => badge.isShown);
}

/** The caption under the amount. Null when it would repeat the amount. */
function getAmountDetail(
  { row, isContribution }: TransactionRowProps,
  baseCurrency: string,
  { formatMoney }: Formatters,
): string | null {
  const isForeign = row.currency !== baseCurrency;
  if (!isContribution) {
    return isForeign ? formatMoney(row.baseAmount, baseCurrency) : null;
  }
  const ownAmountText = formatMoney(row.amount, row.currency);
  if (row.amount > 0 && Math.abs(row.listedAmount) !== row.baseAmount) {
    return i18n.t('transactions.row.partOf', { amount: ownAmountText });
  }
  return isForeign ? ownAmountText : null;
}

export const TransactionRow = memo(function TransactionRow({
  row,
  isContribution,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { baseCurrency } = useBusiness(row.businessId);
  const openTransaction = useOpenTransaction();
  const badges = listBadges(row, useToday());

  const categoryName = row.categoryName ?? t('common.uncategorized');
  const [title, ...otherNames] = compact([
    row.contactName,
    row.ownerName,
    row.notes?.split('\n')[0],
  ]);
  const ownAmount = isMoneyIn(row) ? row.amount : -row.amount;
  const amount = isContribution ? row.listedAmount : ownAmount;
  const isInTotal = isContribution || row.source !== 'stockLoss';
  const tone = isInTotal ? getAmountTone(amount) : 'textSecondary';
  const amountDetail = getAmountDetail(
    { row, isContribution },
    baseCurrency,
    formatters,
  );

  return (
    <CardRow
      icon={row.categoryIcon ?? 'help'}
      iconColor={row.categoryColor ?? 'neutral'}
      title={title ?? categoryName}
      subtitle={
        title
          ? joinDetails([categoryName, ...otherNames])
          : t(`common.${row.type}`)
      }
      badges={
        badges.length > 0 &&
        badges.map(({ key, tone }) => (
          <Badge key={key} label={t(`transactions.${key}`)} tone={tone} />
        ))
      }
      value={formatters.formatSignedMoney(
        amount,
        isContribution ? baseCurrency : row.currency,
      )}
      valueColor={row.status === 'pending' ? 'warning' : tone}
      valueDetail={
        <Row gap="xs">
          {row.hasAttachments && (
            <View role="img" aria-label={t('transactions.row.hasAttachments')}>
              <Icon name="paperclip" size={16} color="textMuted" />
            </View>
          )}
          {amountDetail !== null && (
            <Text variant="caption" color="textSecondary">
              {amountDetail}
            </Text>
          )}
        </Row>
      }
      onPress={() => openTransaction(row)}
    />
  );
});
