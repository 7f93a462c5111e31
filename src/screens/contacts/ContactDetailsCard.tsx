import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { Contact } from '../../domain/contact';

const DETAILS = [
  { name: 'email', icon: 'email-outline' },
  { name: 'phone', icon: 'phone-outline' },
  { name: 'address', icon: 'map-marker-outline' },
  { name: 'taxId', icon: 'card-account-details-outline' },
] as const;

interface ContactDetailsCardProps {
  contact: Contact;
}

/** Renders nothing for a contact that has only a name. */
export function ContactDetailsCard({ contact }: ContactDetailsCardProps) {
  const { t } = useTranslation();
  const details = DETAILS.filter(({ name }) => contact[name] !== null);

  return (
    details.length > 0 && (
      <Card gap="md">
        {details.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <Icon name={icon} />
            <Column gap="none" isFlexible>
              <Text variant="caption" color="textSecondary">
                {t(`contacts.fields.${name}`)}
              </Text>
              <Text selectable>{contact[name]}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    )
  );
}
