import { useTranslation } from 'react-i18next';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import { useConfirm } from '../../../components/modals/useConfirm';
import { DeleteButton } from '../../../components/ui/DeleteButton';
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
  const confirm = useConfirm();
  const deleteTransaction = useDeleteTransaction();

  const handleDelete = withErrorToast(async () => {
    const isConfirmed = await confirm({
      title: t('transactions.editor.deleteTitle'),
      message: t(`transactions.editor.deleteMessage.${transaction.source}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTransaction({ id: transaction.id });
      showToast(t('transactions.editor.deleted'));
      onDeleted();
    }
  });

  return <DeleteButton onPress={handleDelete} />;
}
