import dayjs from 'dayjs';
import { type IsoDateTime, toIsoDate } from '../../domain/dates/isoDate';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

/** The date and time of `instant` in the phone's time zone. */
export function formatInstant(
  instant: IsoDateTime,
  { formatDate, formatTime }: Formatters,
): string {
  return i18n.t('backup.dateTime', {
    date: formatDate(toIsoDate(new Date(instant))),
    time: formatTime(dayjs(instant).format('HH:mm')),
  });
}
