import size from 'lodash/size';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AttachmentsField } from '../../../components/forms/AttachmentsField';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { ContactField } from '../../../components/forms/ContactField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { ProjectField } from '../../../components/forms/ProjectField';
import { SwitchField } from '../../../components/forms/SwitchField';
import type { TransactionValues } from './initialValues';

function hasDetails(values: TransactionValues): boolean {
  const { contactId, projectId, taxAmount, isRefund, attachments } = values;
  return Boolean(
    contactId || projectId || taxAmount || isRefund || size(attachments),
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
  const [businessId, type, currency] = useWatch({
    control,
    name: ['businessId', 'type', 'currency'],
  });
  return (
    <CollapsibleCard
      title={t('common.moreDetails')}
      summary={summary ?? t(`transactions.editor.detailsSummary.${type}`)}
      control={control}
      fieldNames={['taxAmount', 'attachments']}
      isInitiallyOpen={hasDetails(getValues())}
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
      <MoneyField
        control={control}
        name="taxAmount"
        label={t('money.taxIncluded')}
        hint={t('money.taxIncludedHint')}
        currency={currency}
      />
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
