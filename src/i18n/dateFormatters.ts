import dayjs from 'dayjs';
import memoize from 'lodash/memoize';
import {
  addDays,
  type DateRange,
  type IsoDate,
  type IsoDateTime,
  isSameYear,
  toIsoDate,
} from '../domain/dates/isoDate';
import { i18n } from './i18n';

const DATE_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  year: { year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof DATE_STYLES;

export type DateStyle = Exclude<FormatName, 'time'>;

export function createDateFormatters(languageTag: string) {
  // Formatting in UTC keeps a calendar day the same in every time zone.
  const getFormat = memoize(
    (name: FormatName) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[name],
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );

  function formatDate(date: IsoDate, style: DateStyle = 'medium'): string {
    return getFormat(style).format(new Date(`${date}T00:00:00Z`));
  }

  /** Omits the year of a date in the current year. */
  function formatShortDate(date: IsoDate, today: IsoDate): string {
    return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'medium');
  }

  /** "Today", "Yesterday", or the date, with its year only when that differs. */
  function formatRelativeDate(date: IsoDate, today: IsoDate): string {
    if (date === today) {
      return i18n.t('common.today');
    }
    if (date === addDays(today, -1)) {
      return i18n.t('common.yesterday');
    }
    return formatDate(
      date,
      isSameYear(date, today) ? 'weekdayDayMonth' : 'medium',
    );
  }

  function formatDateRange({ from, to }: DateRange): string {
    if (from === to) {
      return formatDate(from);
    }
    return i18n.t('common.dateRange', {
      from: formatDate(from, isSameYear(from, to) ? 'dayMonth' : 'medium'),
      to: formatDate(to),
    });
  }

  /** `time` is `HH:mm`. */
  function formatTime(time: string): string {
    return getFormat('time').format(new Date(`1970-01-01T${time}:00Z`));
  }

  /** The date and time of `instant` in the phone's time zone. */
  function formatInstant(instant: IsoDateTime): string {
    return i18n.t('backup.dateTime', {
      date: formatDate(toIsoDate(instant)),
      time: formatTime(dayjs(instant).format('HH:mm')),
    });
  }

  return {
    formatInstant,
    formatDate,
    formatShortDate,
    formatRelativeDate,
    formatDateRange,
    formatTime,
  };
}
