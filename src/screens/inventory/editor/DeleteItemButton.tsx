import { useTranslation } from 'react-i18next';
import type { LeaveEditor } from '../../../components/forms/useLeaveGuard';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import { useConfirm } from '../../../components/modals/useConfirm';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import type { Item } from '../../../domain/stock/item';
import { useDeleteItem } from '../../../state/items';
import { useCloseRecordScreens } from '../../shared/useCloseRecordScreens';

interface DeleteItemButtonProps {
  item: Item;
  leaveEditor: LeaveEditor;
}

export function DeleteItemButton({ item, leaveEditor }: DeleteItemButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteItem = useDeleteItem();
  const closeRecordScreens = useCloseRecordScreens();

  const handleDelete = withErrorToast(async () => {
    const isConfirmed = await confirm({
      title: t('common.deleteRecord.title', { name: item.name }),
      message: t('inventory.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const outcome = await deleteItem({ id: item.id });
      showToast(t(`inventory.delete.${outcome}`));
      leaveEditor(() => closeRecordScreens(item.id));
    }
  });

  return <DeleteButton onPress={handleDelete} />;
}
