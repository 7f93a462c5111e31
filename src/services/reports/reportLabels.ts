import type { DateRange } from '../../domain/dates/isoDate';
import { getPeriod, type PeriodUnit } from '../../domain/dates/period';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

function isCalendarUnit({ from, to }: DateRange, unit: PeriodUnit): boolean {
  const period = getPeriod(unit, from);
  return period.from === from && period.to === to;
}

/** The shortest exact name: "2026", "June 2026", "Apr – Jun 2026", or both dates. */
export function describeRange(
  range: DateRange,
  formatters: Formatters,
): string {
  const { formatDate, formatDateRange } = formatters;
  const { from, to } = range;
  if (isCalendarUnit(range, 'month')) {
    return formatDate(from, 'monthYear');
  }
  const hasWholeMonths =
    getPeriod('month', from).from === from && getPeriod('month', to).to === to;
  if (!hasWholeMonths) {
    return formatDateRange(range);
  }
  if (isCalendarUnit(range, 'year')) {
    return formatDate(from, 'year');
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return i18n.t('common.dateRange', {
    from: formatDate(from, isSameYear ? 'shortMonth' : 'shortMonthYear'),
    to: formatDate(to, 'shortMonthYear'),
  });
}
