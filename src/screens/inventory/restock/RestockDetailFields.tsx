import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AttachmentsField } from '../../../components/forms/AttachmentsField';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { ContactField } from '../../../components/forms/ContactField';
import { NotesField } from '../../../components/forms/NotesField';
import { TaxInputFields } from '../../transactions/tax/TaxInputFields';
import { useRecentTaxRates } from '../../transactions/tax/useRecentTaxRates';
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
  const hasTaxChips = useRecentTaxRates(businessId).length > 0;
  const { contactId, taxAmount, notes, attachments } = initialValues;

  return (
    <CollapsibleCard
      title={t('common.moreDetails')}
      summary={t('inventory.restock.detailsSummary')}
      control={control}
      fieldNames={['taxPct', 'taxAmount', 'notes', 'attachments']}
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
      {!hasTaxChips && <TaxInputFields hint={t('inventory.restock.taxHint')} />}
      <NotesField control={control} name="notes" />
    </CollapsibleCard>
  );
}
