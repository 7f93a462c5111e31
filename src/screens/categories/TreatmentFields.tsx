import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/forms/SwitchField';
import { Notice } from '../../components/ui/Notice';
import type { Category } from '../../domain/category';
import { isOutsideProfit } from '../../domain/transactions/transaction';
import type { CategoryValues } from './categoryValues';

interface TreatmentFieldsProps {
  control: Control<CategoryValues>;
  saved: Category | null;
}

export function TreatmentFields({ control, saved }: TreatmentFieldsProps) {
  const { t } = useTranslation();
  const [type, isOutside] = useWatch({
    control,
    name: ['type', 'isOutsideProfit'],
  });
  const hasTreatmentChanged =
    saved !== null && isOutsideProfit(saved.treatment) !== isOutside;

  return (
    <>
      <SwitchField
        control={control}
        name="isOutsideProfit"
        label={t('transactions.row.outsideProfit')}
        hint={t('categories.outsideProfitHint')}
      />
      {hasTreatmentChanged && (
        <Notice tone="warning" message={t('categories.treatmentChanged')} />
      )}
      {type === 'expense' && !isOutside && (
        <SwitchField
          control={control}
          name="isDeductibleByDefault"
          label={t('categories.deductible')}
          hint={t('categories.deductibleHint')}
        />
      )}
    </>
  );
}
