import { useTranslation } from 'react-i18next';
import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { StackScreen } from '../../components/layout/StackScreen';
import { useContactSummary } from '../../state/contacts';
import { LinkedRecordList } from '../common/LinkedRecordList';
import { type ScreenProps, useAppNavigation } from '../navigation';
import { ContactActions } from './ContactActions';
import { ContactDetailsCard } from './ContactDetailsCard';
import { ContactFiguresCard } from './ContactFiguresCard';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = route.params;

  return (
    <ScreenLoader query={useContactSummary(id)}>
      {contact => (
        <StackScreen
          title={contact.name}
          subtitle={t(`common.${contact.kind}`)}
          action={{
            icon: 'pencil-outline',
            label: t('contacts.edit'),
            onPress: () => navigation.navigate('ContactEditor', { id }),
          }}
        >
          <LinkedRecordList owner={contact} link={{ contactId: id }}>
            <ContactFiguresCard contact={contact} />
            <ContactActions contact={contact} />
            <ContactDetailsCard contact={contact} />
          </LinkedRecordList>
        </StackScreen>
      )}
    </ScreenLoader>
  );
}
