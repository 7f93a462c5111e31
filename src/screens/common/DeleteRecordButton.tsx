import { useTranslation } from 'react-i18next';
import type { LeaveEditor } from '../../components/forms/useLeaveGuard';
import { Sheet } from '../../components/modals/Sheet';
import { showToast } from '../../components/modals/toast';
import { useDisclosure } from '../../components/modals/useDisclosure';
import { DeleteButton } from '../../components/ui/DeleteButton';
import {
  DeleteRecordForm,
  type DeleteRecordFormProps,
} from './DeleteRecordForm';
import { useCloseRecordScreens } from './useCloseRecordScreens';

interface DeleteRecordButtonProps extends DeleteRecordFormProps {
  deletedMessage: string;
  leaveEditor: LeaveEditor;
}

/** Deletes the category, contact or project being edited, and closes its screens. */
export function DeleteRecordButton({
  deletedMessage,
  leaveEditor,
  onDelete,
  ...props
}: DeleteRecordButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const closeRecordScreens = useCloseRecordScreens();

  return (
    <>
      <DeleteButton onPress={sheet.open} />
      <Sheet
        title={t('common.deleteRecord.title', { name: props.record.name })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <DeleteRecordForm
          {...props}
          onDelete={async input => {
            await onDelete(input);
            showToast(deletedMessage);
            leaveEditor(() => closeRecordScreens(input.id));
          }}
        />
      </Sheet>
    </>
  );
}
