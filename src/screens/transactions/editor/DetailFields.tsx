import size from 'lodash/size';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AttachmentsField } from '../../../components/forms/AttachmentsField';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { ContactField } from '../../../components/forms/ContactField';
import { ProjectField } from '../../../components/forms/ProjectField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TaxInputFields } from '../tax/TaxInputFields';
import { useRecentTaxRates } from '../tax/useRecentTaxRates';
import type { TransactionValues } from './transactionValues';

function hasDetails(values: TransactionValues, hasTaxChips: boolean): boolean {
  const { contactId, projectId, taxAmount, isRefund, attachments } = values;
  return Boolean(
    contactId ||
    projectId ||
    (taxAmount && !hasTaxChips) ||
    isRefund ||
    size(attachments),
  );
}

interface DetailFieldsProps {
  hasAttachments?: boolean;
  summary?: string;
}

export function DetailFields({
  hasAttachments = true,
  summary,
}: DetailFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<TransactionValues>();
  const [businessId, type] = useWatch({
    control,
    name: ['businessId', 'type'],
  });
  const hasTaxChips = useRecentTaxRates(businessId).length > 0;
  return (
    <CollapsibleCard
      title={t('common.moreDetails')}
      summary={summary ?? t(`transactions.editor.detailsSummary.${type}`)}
      control={control}
      fieldNames={
        hasTaxChips ? ['attachments'] : ['taxPct', 'taxAmount', 'attachments']
      }
      isInitiallyOpen={hasDetails(getValues(), hasTaxChips)}
    >
      <ContactField
        control={control}
        name="contactId"
        businessId={businessId}
        kind={type === 'income' ? 'client' : 'vendor'}
        isClearable
      />
      <ProjectField
        control={control}
        name="projectId"
        businessId={businessId}
      />
      {hasAttachments && (
        <AttachmentsField control={control} name="attachments" />
      )}
      {!hasTaxChips && <TaxInputFields />}
      {type === 'expense' && (
        <SwitchField
          control={control}
          name="isDeductible"
          label={t('transactions.editor.deductible')}
          hint={t('transactions.editor.deductibleHint')}
        />
      )}
      <SwitchField
        control={control}
        name="isRefund"
        label={t('transactions.editor.refund')}
        hint={t(`transactions.editor.refundHint.${type}`)}
      />
    </CollapsibleCard>
  );
}
