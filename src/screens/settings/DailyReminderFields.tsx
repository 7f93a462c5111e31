import { useTranslation } from 'react-i18next';
import { DateTimeBox } from '../../components/forms/DateTimeBox';
import { Column } from '../../components/layout/Column';
import { withErrorToast } from '../../components/modals/toast';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSetting, useUpdateSettings } from '../../state/settings';

const DEFAULT_TIME = '18:00';

export function DailyReminderFields() {
  const { t } = useTranslation();
  const time = useSetting('dailyReminderTime');
  const updateSettings = withErrorToast(useUpdateSettings());
  const setTime = (dailyReminderTime: string | null) =>
    updateSettings({ dailyReminderTime });
  return (
    <Column gap="sm">
      <SwitchRow
        label={t('settings.reminders.daily')}
        description={t('settings.reminders.dailyHint')}
        value={time !== null}
        onChange={isOn => setTime(isOn ? DEFAULT_TIME : null)}
      />
      {time !== null && (
        <DateTimeBox
          mode="time"
          label={t('settings.reminders.dailyTime')}
          value={time}
          onChange={setTime}
        />
      )}
    </Column>
  );
}
