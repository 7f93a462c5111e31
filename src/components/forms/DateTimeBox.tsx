import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDeviceViews, useFormatters } from '../../state/services';
import { useToday } from '../../state/today';
import { useDisclosure } from '../modals/useDisclosure';
import { SelectBox } from './SelectBox';

const DEFAULT_TIME = '09:00';

interface DateTimeBoxProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string | null;
  isInvalid?: boolean;
  onChange: (value: string) => void;
  onClear?: () => void;
}

/** Opens the phone's own date or time picker. */
export function DateTimeBox({
  mode,
  label,
  value,
  onChange,
  ...boxProps
}: DateTimeBoxProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceViews();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const picker = useDisclosure();
  const isDate = mode === 'date';
  const formatValue = isDate ? formatDate : formatTime;

  return (
    <>
      <SelectBox
        label={label}
        valueText={value ? formatValue(value) : undefined}
        placeholder={t('common.none')}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        iconColor="positive"
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
        {...boxProps}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? (isDate ? today : DEFAULT_TIME)}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={picker.close}
          onConfirm={pickedValue => {
            picker.close();
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
