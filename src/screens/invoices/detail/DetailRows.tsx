import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';

interface DetailRowsProps {
  details: InvoiceDetails;
}

/** The records that a document links to, and its dates. */
export function DetailRows({ details }: DetailRowsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { invoice, clientName, projectName, parent, children } = details;
  const { kind, contactId, projectId } = invoice;
  const linkedDocuments = compact([
    parent,
    ...children.filter(({ status }) => status !== 'void'),
  ]);
  const dates = compact([
    { label: t('documents.issueDate'), date: invoice.issueDate },
    invoice.supplyDate && {
      label: t('documents.supplyDate'),
      date: invoice.supplyDate,
    },
    kind !== 'creditNote' && {
      label: t(`documents.dueDate.${kind}`),
      date: invoice.dueDate,
    },
    invoice.paidDate && {
      label: t('invoices.payment.date'),
      date: invoice.paidDate,
    },
  ]);

  return (
    <Column gap="sm">
      <Column gap="none">
        <ValueRow
          label={t('common.client')}
          value={clientName ?? t('common.none')}
          onPress={
            contactId
              ? () => navigation.navigate('ContactDetail', { id: contactId })
              : undefined
          }
        />
        {projectId !== null && projectName !== null && (
          <ValueRow
            label={t('common.project')}
            value={projectName}
            onPress={() =>
              navigation.navigate('ProjectDetail', { id: projectId })
            }
          />
        )}
        {linkedDocuments.map(linked => (
          <ValueRow
            key={linked.id}
            label={t(`documents.titles.${linked.kind}`)}
            value={linked.number}
            onPress={() => navigation.push('InvoiceDetail', { id: linked.id })}
          />
        ))}
      </Column>
      {dates.map(({ label, date }) => (
        <ValueRow key={label} label={label} value={formatDate(date)} />
      ))}
    </Column>
  );
}
