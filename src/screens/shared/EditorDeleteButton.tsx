import type { LeaveEditor } from '../../components/forms/useLeaveGuard';
import { DeleteRecordButton } from '../../components/modals/DeleteRecordButton';
import type { DeleteRecordFormProps } from '../../components/modals/DeleteRecordForm';
import { showToast } from '../../components/modals/toast';
import { useCloseRecordScreens } from './useCloseRecordScreens';

interface EditorDeleteButtonProps extends DeleteRecordFormProps {
  deletedMessage: string;
  leaveEditor: LeaveEditor;
}

/** Deletes the category, contact or project being edited, and closes its screens. */
export function EditorDeleteButton({
  deletedMessage,
  leaveEditor,
  onDelete,
  ...props
}: EditorDeleteButtonProps) {
  const closeRecordScreens = useCloseRecordScreens();

  return (
    <DeleteRecordButton
      {...props}
      onDelete={async input => {
        await onDelete(input);
        showToast(deletedMessage);
        leaveEditor(() => closeRecordScreens(input.id));
      }}
    />
  );
}
