import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessField } from '../../components/forms/BusinessField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { toNamedOption } from '../../components/forms/recordOptions';
import { TextField } from '../../components/forms/TextField';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { Card } from '../../components/ui/Card';
import {
  type Contact,
  CONTACT_KINDS,
  type ContactKind,
  EMPTY_PARTY_DETAILS,
} from '../../domain/contact';
import { createId } from '../../domain/ids';
import { useDeleteContact, useSaveContact } from '../../state/contacts';
import { useContacts } from '../../state/lookups';
import { useBusiness, useScope } from '../../state/scope';
import { DeleteRecordButton } from '../common/DeleteRecordButton';
import { PartyFields } from './PartyFields';

interface ContactFormProps {
  /** Null for a new contact. */
  saved: Contact | null;
  initialKind: ContactKind;
}

export function ContactForm({ saved, initialKind }: ContactFormProps) {
  const { t } = useTranslation();
  const { activeBusiness } = useScope();
  const { form, leaveEditor, handleSave } = useEditorForm<Contact>(
    saved ?? {
      ...EMPTY_PARTY_DETAILS,
      id: createId(),
      businessId: activeBusiness.id,
      kind: initialKind,
    },
    useSaveContact(),
    t('contacts.saved'),
  );
  const { control } = form;
  const business = useBusiness(useWatch({ control, name: 'businessId' }));
  const { data: contacts = [] } = useContacts([business.id]);
  const deleteContact = useDeleteContact();

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(saved ? 'contacts.edit' : 'contacts.add')}
        subtitle={business.name}
        onSave={handleSave}
      >
        <ChoiceField
          control={control}
          name="kind"
          label={t('contacts.kind')}
          isLabelHidden
          options={CONTACT_KINDS.map(value => ({
            value,
            label: t(`common.${value}`),
          }))}
        />
        <Card>
          {!saved && <BusinessField control={control} name="businessId" />}
          <TextField
            control={control}
            name="name"
            kind="name"
            label={t('common.name')}
            autoFocus={!saved}
          />
          <PartyFields />
        </Card>
        {saved && (
          <DeleteRecordButton
            column="contactId"
            record={saved}
            replacements={contacts
              .filter(contact => contact.kind === saved.kind)
              .map(toNamedOption)}
            onDelete={deleteContact}
            deletedMessage={t('contacts.deleted')}
            leaveEditor={leaveEditor}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
