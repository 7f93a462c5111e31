import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../views';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/**
 * Uses the imperative API, because the library's component resets the open
 * dialog whenever a callback prop changes identity.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      onValueChange: (_event, instant) =>
        handleConfirm(formatPickerValue(mode, instant)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}
