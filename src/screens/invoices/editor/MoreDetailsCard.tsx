import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../../../components/forms/CollapsibleCard';
import { DateField } from '../../../components/forms/DateField';
import { SwitchField } from '../../../components/forms/SwitchField';
import type { InvoiceValues } from './invoiceValues';

export function MoreDetailsCard() {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<InvoiceValues>();
  return (
    <CollapsibleCard
      title={t('common.moreDetails')}
      summary={t('invoices.editor.detailsSummary')}
      control={control}
      fieldNames={['supplyDate']}
      isInitiallyOpen={getValues(['isTaxIncluded', 'supplyDate']).some(Boolean)}
    >
      <SwitchField
        control={control}
        name="isTaxIncluded"
        label={t('invoices.editor.taxIncluded')}
        hint={t('invoices.editor.taxIncludedHint')}
      />
      <DateField
        control={control}
        name="supplyDate"
        label={t('documents.supplyDate')}
        hint={t('invoices.editor.supplyDateHint')}
        isClearable
      />
    </CollapsibleCard>
  );
}
