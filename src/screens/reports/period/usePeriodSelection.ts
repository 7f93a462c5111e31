import { useMemo, useState } from 'react';
import {
  type DateRange,
  isInRange,
  type IsoDate,
} from '../../../domain/dates/isoDate';
import {
  getAdjacentPeriod,
  getPeriod,
  type Period,
  type PeriodUnit,
} from '../../../domain/dates/period';
import { useScope } from '../../../state/scope';
import { useToday } from '../../../state/today';

/** Holds a date, not a range, so that the period follows the scope's financial year. */
export function usePeriodSelection() {
  const today = useToday();
  const { yearStart } = useScope();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  // Null follows today, also past midnight.
  const [date, setDate] = useState<IsoDate | null>(null);
  const [customPeriod, setCustomPeriod] = useState<Period | null>(null);
  const period = useMemo(
    () => customPeriod ?? getPeriod(unit, date ?? today, yearStart),
    [customPeriod, unit, date, today, yearStart],
  );

  return {
    period,
    isCurrent: isInRange(today, period),
    selectUnit(nextUnit: PeriodUnit) {
      setUnit(nextUnit);
      setCustomPeriod(null);
    },
    selectRange({ from, to }: DateRange) {
      setCustomPeriod({ unit: 'custom', from, to });
    },
    selectCurrent() {
      setDate(null);
    },
    stepPeriod(direction: -1 | 1) {
      const nextPeriod = getAdjacentPeriod(period, direction, yearStart);
      if (customPeriod) {
        setCustomPeriod(nextPeriod);
      } else {
        setDate(isInRange(today, nextPeriod) ? null : nextPeriod.from);
      }
    },
  };
}

export type PeriodSelection = ReturnType<typeof usePeriodSelection>;
