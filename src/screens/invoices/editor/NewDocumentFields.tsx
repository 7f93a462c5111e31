import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessField } from '../../../components/forms/BusinessField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import type { LastTaxTerms } from '../../../domain/invoices/invoice';
import { useBusinesses } from '../../../state/scope';
import { getBusinessDefaults, type InvoiceValues } from './invoiceValues';
import { useClientCurrency } from './useClientCurrency';

const KINDS = ['invoice', 'quote'] as const;

interface NewDocumentFieldsProps {
  lastTaxTerms: LastTaxTerms[];
}

/** The choices that decide the number, and so are fixed by the first save. */
export function NewDocumentFields({ lastTaxTerms }: NewDocumentFieldsProps) {
  const { t } = useTranslation();
  const businesses = useBusinesses();
  const { control, getValues, reset } = useFormContext<InvoiceValues>();
  useClientCurrency();

  function applyBusiness(businessId: string) {
    const business = businesses.find(({ id }) => id === businessId);
    const values = getValues();
    if (business) {
      reset(
        {
          ...values,
          ...getBusinessDefaults(business, lastTaxTerms, values.issueDate),
          lines: values.lines.map(line => ({ ...line, itemId: null })),
        },
        { keepDefaultValues: true },
      );
    }
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('invoices.kindLabel')}
        isLabelHidden
        options={KINDS.map(value => ({
          value,
          label: t(`documents.titles.${value}`),
        }))}
      />
      <BusinessField
        control={control}
        name="businessId"
        onSelect={applyBusiness}
      />
    </>
  );
}
