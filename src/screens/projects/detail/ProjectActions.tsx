import type { Project } from '../../../domain/project';
import { QuickActionRow } from '../../common/QuickActionRow';
import { useAppNavigation } from '../../navigation';

interface ProjectActionsProps {
  project: Project;
}

/** Each new record starts linked to the project. Income and invoices also take its client. */
export function ProjectActions({ project }: ProjectActionsProps) {
  const navigation = useAppNavigation();
  const link = { businessId: project.businessId, projectId: project.id };
  const clientLink = { ...link, contactId: project.contactId ?? undefined };

  return (
    <QuickActionRow
      onAddIncome={() =>
        navigation.navigate('TransactionEditor', {
          ...clientLink,
          type: 'income',
        })
      }
      onAddExpense={() =>
        navigation.navigate('TransactionEditor', { ...link, type: 'expense' })
      }
      onAddInvoice={() => navigation.navigate('InvoiceEditor', clientLink)}
    />
  );
}
