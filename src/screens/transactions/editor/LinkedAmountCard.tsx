import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Notice, type NoticeProps } from '../../../components/ui/Notice';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Transaction } from '../../../domain/transactions/transaction';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';

interface LinkedAmountCardProps extends NoticeProps {
  transaction: Transaction;
}

/** The read-only amounts of a transaction that an invoice or an item owns. */
export function LinkedAmountCard({
  transaction,
  ...noticeProps
}: LinkedAmountCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { baseCurrency } = useBusiness(transaction.businessId);
  const { amount, taxAmount, soldItemsCost, currency, isRefund } = transaction;
  return (
    <Card gap="md">
      <ValueRow
        label={t(isRefund ? 'transactions.row.refund' : 'money.amount')}
        value={formatMoney(amount, currency)}
        isTotal
      />
      {taxAmount !== 0 && (
        <ValueRow
          label={t('money.tax.included', { label: t('documents.tax') })}
          value={formatMoney(taxAmount, currency)}
        />
      )}
      {soldItemsCost !== 0 && (
        <ValueRow
          label={t('money.figures.costOfGoods')}
          value={formatMoney(soldItemsCost, baseCurrency)}
        />
      )}
      <Notice {...noticeProps} />
    </Card>
  );
}
