import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/lists/joinDetails';
import { withErrorToast } from '../../../components/modals/toast';
import type { SettlementEntry } from '../../../domain/invoices/history';
import type { Invoice } from '../../../domain/invoices/invoice';
import { useUndoSettlement } from '../../../state/invoices';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';
import { HistoryRow } from './HistoryRow';
import { useConfirmedAction } from './useConfirmedAction';

const SETTLEMENT_STYLES = {
  payment: { icon: 'cash-check', tone: 'positive' },
  creditNote: { icon: 'cash-refund', tone: 'info' },
  writeOff: { icon: 'cash-remove', tone: 'negative' },
} as const;

interface SettlementRowProps {
  entry: SettlementEntry;
  invoice: Invoice;
}

export function SettlementRow({ entry, invoice }: SettlementRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const runConfirmed = useConfirmedAction(invoice);
  const undoSettlement = useUndoSettlement();
  const { id, kind, fee, refund, creditNoteId, transactionId } = entry;
  const { currency } = invoice;
  const amount = formatMoney(entry.amount, currency);

  function openRecord() {
    if (creditNoteId) {
      navigation.push('InvoiceDetail', { id: creditNoteId });
    } else if (transactionId) {
      navigation.navigate('TransactionEditor', { id: transactionId });
    }
  }

  const handleRemove = withErrorToast(() =>
    runConfirmed('removePayment', () => undoSettlement({ id }), entry.amount),
  );

  return (
    <HistoryRow
      {...SETTLEMENT_STYLES[kind]}
      title={t(`invoices.history.settlements.${kind}`, { amount })}
      subtitle={joinDetails([
        formatDate(entry.date),
        entry.creditNoteNumber,
        fee > 0 &&
          t('invoices.history.fee', { amount: formatMoney(fee, currency) }),
        refund > 0 &&
          t('invoices.history.refund', {
            amount: formatMoney(refund, currency),
          }),
      ])}
      onPress={creditNoteId || transactionId ? openRecord : undefined}
      action={
        kind === 'payment' && entry.canUndo
          ? {
              icon: 'trash-can-outline',
              label: t('invoices.history.removePayment', { amount }),
              onPress: handleRemove,
            }
          : undefined
      }
    />
  );
}
