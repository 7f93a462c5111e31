import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import type { Contact } from '../../domain/contact';
import { useAppNavigation } from '../navigation';

interface ContactActionsProps {
  contact: Contact;
}

export function ContactActions({ contact }: ContactActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const link = { businessId: contact.businessId, contactId: contact.id };

  if (contact.kind === 'vendor') {
    return (
      <Button
        variant="soft"
        label={t('transactions.addExpense')}
        onPress={() =>
          navigation.navigate('TransactionEditor', { ...link, type: 'expense' })
        }
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="soft"
        label={t('projects.linked.newInvoice')}
        onPress={() => navigation.navigate('InvoiceEditor', link)}
      />
      <Button
        variant="soft"
        label={t('transactions.addIncome')}
        onPress={() =>
          navigation.navigate('TransactionEditor', { ...link, type: 'income' })
        }
      />
      <Button
        variant="soft"
        label={t('contacts.statement')}
        onPress={() =>
          navigation.navigate('ClientStatement', { contactId: contact.id })
        }
      />
    </ButtonRow>
  );
}
