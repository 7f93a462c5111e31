import { useTranslation } from 'react-i18next';
import { DateTimeBox } from '../../components/forms/DateTimeBox';
import { Column } from '../../components/layout/Column';
import { withErrorToast } from '../../components/modals/toast';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getWeekday, listDays } from '../../domain/dates/isoDate';
import type { Settings } from '../../domain/settings';
import { useFormatters } from '../../state/services';
import { useSetting, useUpdateSettings } from '../../state/settings';

const DEFAULT_CHECK_IN = { weekday: 5, time: '16:00' };

// Any Monday to Sunday gives the weekday names in the phone's language.
const REFERENCE_WEEK = { from: '2024-01-01', to: '2024-01-07' };

export function WeeklyCheckInFields() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const checkIn = useSetting('weeklyCheckIn');
  const updateSettings = withErrorToast(useUpdateSettings());
  const setCheckIn = (weeklyCheckIn: Settings['weeklyCheckIn']) =>
    updateSettings({ weeklyCheckIn });
  return (
    <Column gap="sm">
      <SwitchRow
        label={t('settings.reminders.weekly')}
        description={t('settings.reminders.weeklyHint')}
        value={checkIn !== null}
        onChange={isOn => setCheckIn(isOn ? DEFAULT_CHECK_IN : null)}
      />
      {checkIn !== null && (
        <>
          <ChipGroup
            label={t('settings.reminders.weeklyDay')}
            options={listDays(REFERENCE_WEEK).map(date => ({
              value: getWeekday(date),
              label: formatDate(date, 'shortWeekday'),
            }))}
            value={checkIn.weekday}
            onChange={weekday => setCheckIn({ ...checkIn, weekday })}
          />
          <DateTimeBox
            mode="time"
            label={t('settings.reminders.weeklyTime')}
            value={checkIn.time}
            onChange={time => setCheckIn({ ...checkIn, time })}
          />
        </>
      )}
    </Column>
  );
}
