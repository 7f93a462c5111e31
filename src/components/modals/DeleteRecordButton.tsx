import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../ui/DeleteButton';
import {
  DeleteRecordForm,
  type DeleteRecordFormProps,
} from './DeleteRecordForm';
import { Sheet } from './Sheet';
import { useDisclosure } from './useDisclosure';

/** Deletes a category, contact or project, offering to reassign what uses it. */
export function DeleteRecordButton(props: DeleteRecordFormProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <DeleteButton onPress={sheet.open} />
      <Sheet
        title={t('common.deleteRecord.title', { name: props.record.name })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <DeleteRecordForm {...props} />
      </Sheet>
    </>
  );
}
