import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContactKind } from '../../domain/contact';
import { useSaveContact } from '../../state/contacts';
import { useContactChoices } from '../../state/lookups';
import { toNamedOption } from './recordOptions';
import { SelectField, type SelectFieldProps } from './SelectField';

interface ContactFieldProps<Values extends FieldValues> extends Omit<
  SelectFieldProps<Values>,
  'label' | 'options'
> {
  businessId: string;
  kind: ContactKind;
}

export function ContactField<Values extends FieldValues>({
  businessId,
  kind,
  ...props
}: ContactFieldProps<Values>) {
  const { t } = useTranslation();
  const saveContact = useSaveContact();
  const selectedId = useWatch({ control: props.control, name: props.name });
  const { contacts, isLoading, loadContacts } = useContactChoices(
    [businessId],
    selectedId,
  );

  async function createOption(name: string) {
    return (await saveContact({ businessId, kind, name })).id;
  }

  return (
    <SelectField
      label={t(`common.${kind}`)}
      options={contacts
        .filter(contact => contact.kind === kind || contact.id === selectedId)
        .map(toNamedOption)}
      isLoading={isLoading}
      onOpen={loadContacts}
      creation={{
        label: t(kind === 'client' ? 'common.newClient' : 'common.newVendor'),
        createOption,
      }}
      {...props}
    />
  );
}
