import { addMonths, type DateRange } from '../dates/isoDate';
import { MONTHS_PER_UNIT } from '../dates/period';
import { ValidationError } from '../errors';

const MAX_YEAR_COUNT = 50;

export function assertOrderedRange({ from, to }: DateRange) {
  if (from > to) {
    throw new ValidationError({
      field: 'to',
      key: 'transactions.errors.rangeReversed',
    });
  }
}

export function assertValidRange({ from, to }: DateRange) {
  assertOrderedRange({ from, to });
  if (addMonths(from, MAX_YEAR_COUNT * MONTHS_PER_UNIT.year) <= to) {
    throw new ValidationError({
      field: 'from',
      key: 'reports.errors.rangeTooLong',
      params: { yearCount: MAX_YEAR_COUNT },
    });
  }
}
