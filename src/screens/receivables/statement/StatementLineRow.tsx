import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { Text } from '../../../components/ui/Text';
import type { StatementLine } from '../../../domain/receivables/clientStatement';
import { useFormatters } from '../../../state/services';
import { DueBadge } from '../DueBadge';
import { useOpenRecord } from '../useOpenRecord';

interface StatementLineRowProps {
  line: StatementLine;
}

export function StatementLineRow({ line }: StatementLineRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const openRecord = useOpenRecord();
  const { kind, number, dueDate, amount, balance, currency } = line;
  const isSale = kind === 'sale' || kind === 'salePayment';
  return (
    <CardRow
      title={t(`documents.statement.entries.${kind}`, { number })}
      subtitle={formatDate(line.date)}
      badges={dueDate !== null && <DueBadge dueDate={dueDate} />}
      value={formatMoney(amount, currency)}
      valueColor={amount < 0 ? 'positive' : 'text'}
      valueDetail={
        <Text variant="caption" color="textSecondary">
          {t('receivables.statement.balance', {
            amount: formatMoney(balance, currency),
          })}
        </Text>
      }
      onPress={() => openRecord(isSale ? 'income' : 'invoice', line.recordId)}
    />
  );
}
