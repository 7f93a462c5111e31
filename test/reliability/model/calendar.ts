function toDate(year: number, monthIndex: number, day: number): string {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

export function shiftDays(date: string, dayCount: number): string {
  const [year, month, day] = date.split('-').map(Number);
  return toDate(year, month - 1, day + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function shiftMonths(date: string, monthCount: number): string {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = toDate(year, month - 1 + monthCount, day);
  const lastDay = toDate(year, month + monthCount, 0);
  return sameDay < lastDay ? sameDay : lastDay;
}

export function isDateAllowed({ today }, date: string): boolean {
  return date <= shiftMonths(today, 12);
}
