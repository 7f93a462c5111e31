import type { CurrencyGroup } from '../domain/business';
import type { Period } from '../domain/dates/period';
import { readDashboard } from '../services/reports/readDashboard';
import { useToday } from './today';
import { useBooksQuery } from './useBooksQuery';

export function useDashboard(groups: CurrencyGroup[], period: Period) {
  const today = useToday();
  return useBooksQuery(['dashboard', groups, period, today], ({ db }) =>
    readDashboard(db, groups, period, today),
  );
}
