import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { withErrorToast } from '../../components/modals/toast';
import { Chip } from '../../components/ui/Chip';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { settingsSchema } from '../../domain/settings';
import { MORNING_TIME } from '../../services/reminders/planReminders';
import { useFormatters } from '../../state/services';
import { useSetting, useUpdateSettings } from '../../state/settings';

const DAY_OPTIONS = [1, 2, 3, 5, 7, 10, 14, 21, 30, 45, 60, 90];
const DEFAULT_DAYS = settingsSchema.parse({}).invoiceReminderDays;

export function InvoiceReminderFields() {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatters();
  const selectedDays = useSetting('invoiceReminderDays');
  const updateSettings = withErrorToast(useUpdateSettings());
  const daysLabel = t('settings.reminders.invoiceDays');

  function toggleDay(day: number) {
    updateSettings(({ invoiceReminderDays }) => ({
      invoiceReminderDays: sortBy(xor(invoiceReminderDays, [day])),
    }));
  }

  return (
    <Column gap="sm">
      <SwitchRow
        label={t('settings.reminders.invoices')}
        description={t('settings.reminders.invoicesHint', {
          time: formatTime(MORNING_TIME),
        })}
        value={selectedDays.length > 0}
        onChange={isOn =>
          updateSettings({ invoiceReminderDays: isOn ? DEFAULT_DAYS : [] })
        }
      />
      {selectedDays.length > 0 && (
        <FieldFrame label={daysLabel}>
          <Row role="group" aria-label={daysLabel} canWrap>
            {sortBy(union(DAY_OPTIONS, selectedDays)).map(day => (
              <Chip
                key={day}
                role="checkbox"
                label={formatNumber(day)}
                isSelected={selectedDays.includes(day)}
                onPress={() => toggleDay(day)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </Column>
  );
}
