import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/ui/Card';
import type { UncreditedContent } from '../../../domain/invoices/creditNote';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import { CreditOutcomeNotice } from './CreditOutcomeNotice';
import type { InvoiceValues } from './invoiceValues';
import { useProratedDiscount } from './useProratedDiscount';

interface CreditFieldsProps {
  /** The invoice that is being credited. */
  details: InvoiceDetails;
  uncredited: UncreditedContent;
}

export function CreditFields({ details, uncredited }: CreditFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<InvoiceValues>();
  useProratedDiscount(uncredited, details.invoice.currency);
  return (
    <Card>
      <CreditOutcomeNotice details={details} />
      {uncredited.lines.some(line => line.itemId !== null) && (
        <SwitchField
          control={control}
          name="isStockReturned"
          label={t('invoices.credit.returnStock')}
          hint={t('invoices.credit.returnStockHint')}
        />
      )}
      <DateField control={control} name="issueDate" label={t('common.date')} />
      <TextField
        control={control}
        name="notes"
        kind="multiline"
        label={t('invoices.credit.reason')}
        hint={t('invoices.editor.notesHint')}
      />
    </Card>
  );
}
