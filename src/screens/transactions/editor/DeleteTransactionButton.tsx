import { useTranslation } from 'react-i18next';
import { ConfirmedDeleteButton } from '../../../components/modals/ConfirmedDeleteButton';
import { showToast } from '../../../components/modals/toast';
import type { Transaction } from '../../../domain/transactions/transaction';
import { useDeleteTransaction } from '../../../state/transactions';

interface DeleteTransactionButtonProps {
  transaction: Pick<Transaction, 'id' | 'source'>;
  onDeleted: () => void;
}

export function DeleteTransactionButton({
  transaction,
  onDeleted,
}: DeleteTransactionButtonProps) {
  const { t } = useTranslation();
  const deleteTransaction = useDeleteTransaction();

  async function handleDelete() {
    await deleteTransaction({ id: transaction.id });
    showToast(t('transactions.editor.deleted'));
    onDeleted();
  }

  return (
    <ConfirmedDeleteButton
      title={t('transactions.editor.deleteTitle')}
      message={t(`transactions.editor.deleteMessage.${transaction.source}`)}
      onDelete={handleDelete}
    />
  );
}
