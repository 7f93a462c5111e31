import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { NumberField } from '../../../components/forms/NumberField';
import { Card } from '../../../components/ui/Card';
import type {
  Recurrence,
  RecurrenceKind,
} from '../../../domain/recurrences/recurrence';
import {
  resolveSchedule,
  type ScheduleInput,
} from '../../../domain/recurrences/recurrenceInput';
import {
  countOccurrences,
  findFirstRepeatDate,
  FREQUENCIES,
  type Frequency,
} from '../../../domain/recurrences/schedule';
import { useToday } from '../../../state/today';

type ScheduleValues = ScheduleInput & { paymentTermsDays: number | null };

interface ScheduleCardProps {
  kind: RecurrenceKind;
  saved?: Recurrence;
}

/** Needs a `FormProvider`. */
export function ScheduleCard({ kind, saved }: ScheduleCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = useFormContext<ScheduleValues>();
  const [frequency, startDate, nextDate, endDate] = useWatch({
    control,
    name: ['frequency', 'startDate', 'nextDate', 'endDate'],
  });
  const dueCount = countOccurrences(
    resolveSchedule({ frequency, startDate, nextDate, endDate }, saved),
    today,
  );

  // The first date follows the repeated record until the owner picks one.
  function updateFirstDate(selected: Frequency) {
    if (!saved && startDate !== null) {
      setValue(
        'nextDate',
        findFirstRepeatDate({ frequency: selected, startDate }, today),
      );
    }
  }

  return (
    <Card
      title={t('recurrences.editor.schedule')}
      subtitle={t(`recurrences.editor.outcome.${kind}`)}
    >
      <ChoiceField
        control={control}
        name="frequency"
        variant="chips"
        label={t('recurrences.editor.frequency')}
        options={FREQUENCIES.map(value => ({
          value,
          label: t(`recurrences.frequency.${value}`),
        }))}
        onSelect={updateFirstDate}
      />
      <DateField
        control={control}
        name="nextDate"
        label={t(`recurrences.editor.${saved ? 'nextDate' : 'firstDate'}`)}
        hint={
          dueCount > 0
            ? t('recurrences.editor.dueOnSave', { count: dueCount })
            : undefined
        }
        onSelect={(date, previousDate) => {
          if (date !== previousDate) {
            setValue('startDate', null);
          }
        }}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('recurrences.editor.endDate')}
        isClearable
      />
      {kind !== 'expense' && (
        <NumberField
          control={control}
          name="paymentTermsDays"
          label={t('recurrences.editor.paymentTerms')}
          suffix={t('recurrences.editor.days')}
        />
      )}
    </Card>
  );
}
