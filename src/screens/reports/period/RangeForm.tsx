import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Button } from '../../../components/ui/Button';
import type { DateRange } from '../../../domain/dates/isoDate';
import { assertValidRange } from '../../../domain/reports/customRange';

interface RangeFormProps {
  range: DateRange;
  onApply: (range: DateRange) => void;
}

export function RangeForm({ range, onApply }: RangeFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: range });
  const handleApply = useSubmit(form, values => {
    assertValidRange(values);
    onApply(values);
  });
  return (
    <>
      <DateField
        control={form.control}
        name="from"
        label={t('transactions.filters.from')}
      />
      <DateField
        control={form.control}
        name="to"
        label={t('transactions.filters.to')}
      />
      <Button label={t('reports.period.apply')} onPress={handleApply} />
    </>
  );
}
