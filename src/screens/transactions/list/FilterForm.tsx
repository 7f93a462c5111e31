import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { PinnedFooter } from '../../../components/layout/PinnedFooter';
import { SheetBody } from '../../../components/modals/SheetBody';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { assertOrderedRange } from '../../../domain/reports/customRange';
import {
  DATE_PRESETS,
  EMPTY_FILTER_VALUES,
  type FilterValues,
} from './filterValues';
import { RecordFilterFields } from './RecordFilterFields';

const STATUSES = ['received', 'pending', 'overdue'] as const;

interface FilterFormProps {
  values: FilterValues;
  onApply: (values: FilterValues) => void;
}

export function FilterForm({ values, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: values });
  const { control } = form;
  const isCustomRange = useWatch({ control, name: 'datePreset' }) === 'custom';
  const anyOption = { value: null, label: t('common.any') };

  const validateAndApply = useSubmit(form, nextValues => {
    const { from, to } = nextValues;
    if (from && to) {
      assertOrderedRange({ from, to });
    }
    onApply(nextValues);
  });
  // Validation re-renders every field, and only a custom range can be invalid.
  const handleApply = isCustomRange
    ? validateAndApply
    : () => onApply(form.getValues());

  return (
    <>
      <SheetBody>
        <ChoiceField
          control={control}
          name="datePreset"
          variant="chips"
          label={t('transactions.filters.dates')}
          options={DATE_PRESETS.map(value => ({
            value,
            label: t(`transactions.filters.presets.${value}`),
          }))}
        />
        {isCustomRange && (
          <>
            <DateField
              control={control}
              name="from"
              label={t('transactions.filters.from')}
              isClearable
            />
            <DateField
              control={control}
              name="to"
              label={t('transactions.filters.to')}
              isClearable
            />
          </>
        )}
        <RecordFilterFields form={form} />
        <ChoiceField<FilterValues, FilterValues['status']>
          control={control}
          name="status"
          variant="chips"
          label={t('transactions.status.label')}
          options={[
            anyOption,
            ...STATUSES.map(value => ({
              value,
              label: t(`transactions.status.${value}`),
            })),
          ]}
        />
        <ChoiceField<FilterValues, FilterValues['isDeductible']>
          control={control}
          name="isDeductible"
          variant="chips"
          label={t('transactions.editor.deductible')}
          options={[
            anyOption,
            { value: true, label: t('transactions.editor.deductible') },
            { value: false, label: t('transactions.filters.notDeductible') },
          ]}
        />
      </SheetBody>
      <PinnedFooter>
        <ButtonRow>
          <Button
            variant="soft"
            tone="neutral"
            label={t('transactions.filters.clear')}
            onPress={() => onApply(EMPTY_FILTER_VALUES)}
          />
          <Button
            label={t('transactions.filters.apply')}
            onPress={handleApply}
          />
        </ButtonRow>
      </PinnedFooter>
    </>
  );
}
