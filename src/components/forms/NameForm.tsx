import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { TextField } from './TextField';
import { useSheetForm } from './useSheetForm';
import { useSubmit } from './useSubmit';

interface NameFormProps {
  onSubmit: (name: string) => Promise<void>;
}

/** Asks only for a name, to create a record without leaving the current form. */
export function NameForm({ onSubmit }: NameFormProps) {
  const { t } = useTranslation();
  const form = useSheetForm({ name: '' });
  const handleSubmit = useSubmit(form, ({ name }) => onSubmit(name));
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('common.name')}
        autoFocus
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('common.add')} onPress={handleSubmit} />
    </>
  );
}
