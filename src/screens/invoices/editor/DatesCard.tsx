import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { NotesField } from '../../../components/forms/NotesField';
import { Card } from '../../../components/ui/Card';
import { addDays, countDaysBetween } from '../../../domain/dates/isoDate';
import type { InvoiceValues } from './invoiceValues';

interface DatesCardProps {
  kind: InvoiceValues['kind'];
}

export function DatesCard({ kind }: DatesCardProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<InvoiceValues>();
  const [issueDate, dueDate] = useWatch({
    control,
    name: ['issueDate', 'dueDate'],
  });
  const termDays = countDaysBetween(issueDate, dueDate);
  const isDueAfterIssue = termDays >= 0;

  function moveDueDate(nextIssueDate: string) {
    if (isDueAfterIssue) {
      setValue('dueDate', addDays(nextIssueDate, termDays), {
        shouldDirty: true,
      });
    }
  }

  return (
    <Card>
      <DateField
        control={control}
        name="issueDate"
        label={t('documents.issueDate')}
        onSelect={moveDueDate}
      />
      <DateField
        control={control}
        name="dueDate"
        label={t(`documents.dueDate.${kind}`)}
        hint={
          isDueAfterIssue
            ? t('invoices.editor.term', { count: termDays })
            : undefined
        }
      />
      <NotesField
        control={control}
        name="notes"
        hint={t('invoices.editor.notesHint')}
      />
    </Card>
  );
}
