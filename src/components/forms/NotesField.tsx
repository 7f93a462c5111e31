import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './fieldProps';
import { TextField } from './TextField';

export function NotesField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  return <TextField kind="multiline" label={t('common.notes')} {...props} />;
}
