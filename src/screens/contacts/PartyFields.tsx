import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import type { PartyDetails } from '../../domain/contact';

/** The details that a contact and a business share. Needs a `FormProvider`. */
export function PartyFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<PartyDetails>();

  return (
    <>
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('contacts.fields.email')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('contacts.fields.phone')}
      />
      <TextField
        control={control}
        name="address"
        kind="multiline"
        label={t('contacts.fields.address')}
      />
      <TextField
        control={control}
        name="taxId"
        kind="code"
        label={t('contacts.fields.taxId')}
      />
    </>
  );
}
