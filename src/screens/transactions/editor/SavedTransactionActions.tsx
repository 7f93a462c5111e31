import { useTranslation } from 'react-i18next';
import type { LeaveEditor } from '../../../components/forms/useLeaveGuard';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { Transaction } from '../../../domain/transactions/transaction';
import { useAppNavigation } from '../../navigation';
import { DeleteTransactionButton } from './DeleteTransactionButton';

interface SavedTransactionActionsProps {
  transaction: Transaction;
  leaveEditor: LeaveEditor;
}

export function SavedTransactionActions({
  transaction,
  leaveEditor,
}: SavedTransactionActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = transaction;
  const canRefund = !transaction.isRefund && transaction.status !== 'pending';
  return (
    <ButtonRow>
      <Button
        variant="soft"
        tone="neutral"
        icon="content-copy"
        label={t('transactions.editor.duplicate')}
        onPress={() =>
          navigation.replace('TransactionEditor', { id, isDuplicate: true })
        }
      />
      <Button
        variant="soft"
        tone="neutral"
        icon="repeat"
        label={t('transactions.editor.repeat')}
        onPress={() =>
          navigation.replace('RecurrenceEditor', { transactionId: id })
        }
      />
      {canRefund && (
        <Button
          variant="soft"
          tone="neutral"
          icon="undo-variant"
          label={t('transactions.editor.recordRefund')}
          onPress={() =>
            navigation.replace('TransactionEditor', {
              id,
              isDuplicate: true,
              isRefund: true,
            })
          }
        />
      )}
      <DeleteTransactionButton
        transaction={transaction}
        onDeleted={leaveEditor}
      />
    </ButtonRow>
  );
}
