import { useTranslation } from 'react-i18next';
import { withErrorToast } from '../../components/modals/toast';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { Notice } from '../../components/ui/Notice';
import { useNotificationPermission } from '../../state/notifications';
import { useServices } from '../../state/services';
import { DailyReminderFields } from './DailyReminderFields';
import { InvoiceReminderFields } from './InvoiceReminderFields';
import { WeeklyCheckInFields } from './WeeklyCheckInFields';

export function RemindersCard() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const permission = useNotificationPermission();
  return (
    <Card title={t('settings.reminders.title')} gap="md">
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={t('settings.reminders.denied')}
          action={{
            label: t('settings.reminders.openSystemSettings'),
            onPress: withErrorToast(() => notifier.openSystemSettings()),
          }}
        />
      )}
      <DailyReminderFields />
      <Divider />
      <WeeklyCheckInFields />
      <Divider />
      <InvoiceReminderFields />
    </Card>
  );
}
