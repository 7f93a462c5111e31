import dayjs from 'dayjs';
import { toIsoDate, toLocalInstant } from '../../../../domain/dates/isoDate';
import type { DateTimePickerProps } from '../../views';

type PickerMode = DateTimePickerProps['mode'];

// The pickers take an instant. These fill its unused half, away from the hours
// and days on which daylight saving time changes.
const PLACEHOLDER_TIME = '12:00';
const PLACEHOLDER_DATE = '2025-01-15';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return mode === 'date'
    ? toLocalInstant(value, PLACEHOLDER_TIME)
    : toLocalInstant(PLACEHOLDER_DATE, value);
}

export function formatPickerValue(mode: PickerMode, instant: Date): string {
  return mode === 'date' ? toIsoDate(instant) : dayjs(instant).format('HH:mm');
}
