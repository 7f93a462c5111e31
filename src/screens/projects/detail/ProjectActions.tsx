import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { Project } from '../../../domain/project';
import { useAppNavigation } from '../../navigation';

interface ProjectActionsProps {
  project: Project;
}

/** Each new record starts linked to the project. Income and invoices also take its client. */
export function ProjectActions({ project }: ProjectActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const link = { businessId: project.businessId, projectId: project.id };
  const clientLink = { ...link, contactId: project.contactId ?? undefined };

  return (
    <ButtonRow>
      <Button
        variant="soft"
        label={t('transactions.addIncome')}
        onPress={() =>
          navigation.navigate('TransactionEditor', {
            ...clientLink,
            type: 'income',
          })
        }
      />
      <Button
        variant="soft"
        label={t('transactions.addExpense')}
        onPress={() =>
          navigation.navigate('TransactionEditor', { ...link, type: 'expense' })
        }
      />
      <Button
        variant="soft"
        label={t('projects.linked.newInvoice')}
        onPress={() => navigation.navigate('InvoiceEditor', clientLink)}
      />
    </ButtonRow>
  );
}
