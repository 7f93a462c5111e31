import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { ContactField } from '../../../components/forms/ContactField';
import { NotesField } from '../../../components/forms/NotesField';
import { ProjectField } from '../../../components/forms/ProjectField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { Card } from '../../../components/ui/Card';
import type { RecurrenceDetails } from '../../../domain/recurrences/recurrence';
import { useSaveInvoiceRecurrence } from '../../../state/recurrences';
import { useBusiness } from '../../../state/scope';
import { dropTrailingBlankLines } from '../../invoices/editor/invoiceValues';
import { LinesCard } from '../../invoices/editor/LinesCard';
import { TotalsCard } from '../../invoices/editor/TotalsCard';
import { RecurrenceFormFrame } from './RecurrenceFormFrame';
import type { InvoiceRecurrenceValues } from './recurrenceValues';

interface InvoiceRecurrenceFormProps {
  initialValues: InvoiceRecurrenceValues;
  saved?: RecurrenceDetails;
}

export function InvoiceRecurrenceForm({
  initialValues,
  saved,
}: InvoiceRecurrenceFormProps) {
  const { t } = useTranslation();
  const saveRecurrence = useSaveInvoiceRecurrence();
  const editor = useEditorForm<InvoiceRecurrenceValues>(
    initialValues,
    values => saveRecurrence(dropTrailingBlankLines(values)),
    t('recurrences.editor.saved'),
  );
  const { control } = editor.form;
  const business = useBusiness(initialValues.businessId);

  return (
    <RecurrenceFormFrame
      editor={editor}
      kind="invoice"
      businessName={business.name}
      saved={saved}
    >
      <Card>
        <ContactField
          control={control}
          name="contactId"
          businessId={business.id}
          kind="client"
        />
        <ProjectField
          control={control}
          name="projectId"
          businessId={business.id}
        />
      </Card>
      <LinesCard business={business} mode={{ name: 'draft', saved: null }} />
      <TotalsCard business={business} />
      <CollapsibleCard
        title={t('common.moreDetails')}
        summary={t('recurrences.editor.detailsSummary.invoice')}
        control={control}
        fieldNames={['notes']}
        isInitiallyOpen={
          Boolean(initialValues.notes) || initialValues.isTaxIncluded
        }
      >
        <NotesField
          control={control}
          name="notes"
          hint={t('invoices.editor.notesHint')}
        />
        <SwitchField
          control={control}
          name="isTaxIncluded"
          label={t('invoices.editor.taxIncluded')}
        />
      </CollapsibleCard>
    </RecurrenceFormFrame>
  );
}
