import dayjs from 'dayjs';

export function formatInstant(instant: Date | string): string {
  return dayjs(instant).format('ddd D MMM YYYY, HH:mm');
}
