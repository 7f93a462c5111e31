import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { Contact } from '../../domain/contact';
import { QuickActionRow } from '../common/QuickActionRow';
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
    <QuickActionRow
      onAddIncome={() =>
        navigation.navigate('TransactionEditor', { ...link, type: 'income' })
      }
      onAddInvoice={() => navigation.navigate('InvoiceEditor', link)}
      onOpenStatement={() =>
        navigation.navigate('ClientStatement', { contactId: contact.id })
      }
    />
  );
}
