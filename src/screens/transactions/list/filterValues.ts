import {
  ALL_TIME,
  type DateRange,
  type IsoDate,
} from '../../../domain/dates/isoDate';
import {
  getAdjacentPeriod,
  getPeriod,
  type YearStart,
} from '../../../domain/dates/period';
import type { IncomeStatus } from '../../../domain/transactions/transaction';
import type { TransactionCriteria } from '../../../domain/transactions/transactionFilter';

export const DATE_PRESETS = [
  'any',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisYear',
  'lastYear',
  'custom',
] as const;

/** The filter sheet's fields. Null means that a field does not filter. */
export interface FilterValues {
  datePreset: (typeof DATE_PRESETS)[number];
  from: IsoDate | null;
  to: IsoDate | null;
  /** A business id or `ALL_BUSINESSES`. Null follows the business switcher. */
  businessId: string | null;
  categoryId: string | null;
  contactId: string | null;
  projectId: string | null;
  status: IncomeStatus | null;
  isDeductible: boolean | null;
}

export const EMPTY_FILTER_VALUES: FilterValues = {
  datePreset: 'any',
  from: null,
  to: null,
  businessId: null,
  categoryId: null,
  contactId: null,
  projectId: null,
  status: null,
  isDeductible: null,
};

export function countActiveFilters({
  datePreset,
  from,
  to,
  ...others
}: FilterValues): number {
  const activeCount = Object.values(others).filter(
    value => value !== null,
  ).length;
  return activeCount + (datePreset === 'any' ? 0 : 1);
}

function getDateRange(
  values: FilterValues,
  today: IsoDate,
  yearStart: YearStart,
): DateRange | undefined {
  switch (values.datePreset) {
    case 'any':
      return undefined;
    case 'thisMonth':
      return getPeriod('month', today);
    case 'lastMonth':
      return getAdjacentPeriod(getPeriod('month', today), -1);
    case 'thisQuarter':
      return getPeriod('quarter', today, yearStart);
    case 'thisYear':
      return getPeriod('year', today, yearStart);
    case 'lastYear':
      return getAdjacentPeriod(
        getPeriod('year', today, yearStart),
        -1,
        yearStart,
      );
    case 'custom':
      return {
        from: values.from ?? ALL_TIME.from,
        to: values.to ?? ALL_TIME.to,
      };
  }
}

export function toCriteria(
  values: FilterValues,
  today: IsoDate,
  yearStart: YearStart,
): TransactionCriteria {
  return {
    range: getDateRange(values, today, yearStart),
    categoryId: values.categoryId ?? undefined,
    contactId: values.contactId ?? undefined,
    projectId: values.projectId ?? undefined,
    status: values.status ?? undefined,
    isDeductible: values.isDeductible ?? undefined,
  };
}
