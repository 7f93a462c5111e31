import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessField } from '../../../components/forms/BusinessField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { listTransactionTypeOptions } from '../../../components/forms/recordOptions';
import type { Category } from '../../../domain/category';
import { useBusinesses } from '../../../state/scope';
import {
  getDefaultCategoryValues,
  type TransactionValues,
} from './transactionValues';

interface TypeFieldsProps {
  isNew: boolean;
  recentCategories: Category[];
}

/** The type and the business. Changing either clears the links that depend on it. */
export function TypeFields({ isNew, recentCategories }: TypeFieldsProps) {
  const { t } = useTranslation();
  const businesses = useBusinesses();
  const { control, getValues, setValue } = useFormContext<TransactionValues>();

  function resetCategoryAndContact() {
    const defaults = getDefaultCategoryValues(recentCategories, getValues());
    setValue('categoryId', defaults.categoryId);
    setValue('isDeductible', defaults.isDeductible);
    setValue('contactId', null);
  }

  function handleBusinessSelect(businessId: string) {
    const business =
      businesses.find(({ id }) => id === businessId) ?? businesses[0];
    resetCategoryAndContact();
    setValue('projectId', null);
    setValue('soldItems', []);
    setValue('taxPct', null);
    setValue('taxAmount', null);
    setValue('currency', business.baseCurrency);
    setValue('fxRateToBase', null);
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('transactions.type')}
        isLabelHidden
        options={listTransactionTypeOptions()}
        onSelect={resetCategoryAndContact}
      />
      {isNew && (
        <BusinessField
          control={control}
          name="businessId"
          onSelect={handleBusinessSelect}
        />
      )}
    </>
  );
}
