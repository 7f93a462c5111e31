import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AttachmentsField } from '../../../components/forms/AttachmentsField';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { ContactField } from '../../../components/forms/ContactField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { TextField } from '../../../components/forms/TextField';
import type { RestockValues } from './restockValues';

interface RestockDetailFieldsProps {
  businessId: string;
  initialValues: RestockValues;
}

export function RestockDetailFields({
  businessId,
  initialValues,
}: RestockDetailFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<RestockValues>();
  const currency = useWatch({ control, name: 'currency' });
  const { contactId, taxAmount, notes, attachments } = initialValues;

  return (
    <CollapsibleCard
      title={t('common.moreDetails')}
      summary={t('inventory.restock.detailsSummary')}
      control={control}
      fieldNames={['taxAmount', 'notes', 'attachments']}
      isInitiallyOpen={Boolean(
        contactId || taxAmount || notes || attachments.length,
      )}
    >
      <ContactField
        control={control}
        name="contactId"
        businessId={businessId}
        kind="vendor"
        isClearable
      />
      <AttachmentsField control={control} name="attachments" />
      <MoneyField
        control={control}
        name="taxAmount"
        label={t('money.taxIncluded')}
        hint={t('inventory.restock.taxHint')}
        currency={currency}
      />
      <TextField
        control={control}
        name="notes"
        kind="multiline"
        label={t('common.notes')}
      />
    </CollapsibleCard>
  );
}
