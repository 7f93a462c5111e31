import { useTranslation } from 'react-i18next';
import type { LeaveEditor } from '../../../components/forms/useLeaveGuard';
import { ConfirmedDeleteButton } from '../../../components/modals/ConfirmedDeleteButton';
import { showToast } from '../../../components/modals/toast';
import type { Item } from '../../../domain/stock/item';
import { useDeleteItem } from '../../../state/items';
import { useCloseRecordScreens } from '../../common/useCloseRecordScreens';

interface DeleteItemButtonProps {
  item: Item;
  leaveEditor: LeaveEditor;
}

export function DeleteItemButton({ item, leaveEditor }: DeleteItemButtonProps) {
  const { t } = useTranslation();
  const deleteItem = useDeleteItem();
  const closeRecordScreens = useCloseRecordScreens();

  async function handleDelete() {
    const outcome = await deleteItem({ id: item.id });
    showToast(t(`inventory.delete.${outcome}`));
    leaveEditor(() => closeRecordScreens(item.id));
  }

  return (
    <ConfirmedDeleteButton
      title={t('common.deleteRecord.title', { name: item.name })}
      message={t('inventory.delete.message')}
      onDelete={handleDelete}
    />
  );
}
