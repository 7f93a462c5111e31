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
import type { TransactionListRow } from '../../../services/storage/repositories/transactions/transactionPages';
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

export const TransactionRow = memo(function TransactionRow({
  row,
  isContribution,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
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
  const isForeign = row.currency !== baseCurrency;

  let amountDetail = isForeign && formatMoney(row.baseAmount, baseCurrency);
  if (isContribution) {
    const isPartial = row.amount > 0 && Math.abs(amount) !== row.baseAmount;
    const original = formatMoney(row.amount, row.currency);
    amountDetail = isPartial
      ? t('transactions.row.partOf', { amount: original })
      : isForeign && original;
  }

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
      value={formatSignedMoney(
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
          {amountDetail !== false && (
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
