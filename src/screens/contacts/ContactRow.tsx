import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../components/lists/CardRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { useBusinessLabel } from '../../components/lists/useBusinessLabel';
import type { Contact } from '../../domain/contact';
import { useAppNavigation } from '../navigation';

const KIND_ICONS = {
  client: { icon: 'account-outline', iconColor: 'positive' },
  vendor: { icon: 'truck-outline', iconColor: 'info' },
} as const;

interface ContactRowProps {
  contact: Contact;
}

export const ContactRow = memo(function ContactRow({
  contact,
}: ContactRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const businessLabel = useBusinessLabel(contact.businessId);

  return (
    <CardRow
      {...KIND_ICONS[contact.kind]}
      title={contact.name}
      subtitle={joinDetails([
        t(`common.${contact.kind}`),
        businessLabel,
        contact.email ?? contact.phone,
      ])}
      hasChevron
      onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
    />
  );
});
