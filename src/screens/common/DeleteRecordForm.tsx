import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { useSubmit } from '../../components/forms/useSubmit';
import { QueryContent } from '../../components/layout/QueryContent';
import { Button } from '../../components/ui/Button';
import type { Option } from '../../components/ui/option';
import { Text } from '../../components/ui/Text';
import type {
  LinkColumn,
  LinkTarget,
} from '../../services/storage/repositories/links';
import { useLinkCount } from '../../state/lookups';

export interface DeleteRecordFormProps {
  column: LinkColumn;
  record: LinkTarget & { name: string };
  /** The records that its links may move to. */
  replacements: Option[];
  onDelete: (input: {
    id: string;
    replacementId: string | null;
  }) => Promise<unknown>;
}

export function DeleteRecordForm({
  column,
  record,
  replacements,
  onDelete,
}: DeleteRecordFormProps) {
  const { t } = useTranslation();
  const linkCountQuery = useLinkCount(column, record);
  const form = useForm({
    defaultValues: { id: record.id, replacementId: null as string | null },
  });
  const replacementId = useWatch({
    control: form.control,
    name: 'replacementId',
  });
  const handleDelete = useSubmit(form, onDelete);
  const options = replacements.filter(option => option.value !== record.id);
  const inUseLabel = replacementId
    ? t('common.deleteRecord.reassign')
    : t('common.deleteRecord.unassign');

  return (
    <QueryContent query={linkCountQuery}>
      {count => (
        <>
          <Text color="textSecondary">
            {count > 0
              ? t('common.deleteRecord.inUse', { count })
              : t('common.deleteRecord.unused')}
          </Text>
          {count > 0 && options.length > 0 && (
            <SelectField
              control={form.control}
              name="replacementId"
              label={t('common.deleteRecord.reassignTo')}
              options={options}
              isClearable
            />
          )}
          <Button
            tone="negative"
            label={count > 0 ? inUseLabel : t('common.delete')}
            onPress={handleDelete}
          />
        </>
      )}
    </QueryContent>
  );
}
