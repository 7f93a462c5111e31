import maxBy from 'lodash/maxBy';
import { truncateRange } from '../dates/intervals';
import { countDays, type DateRange, type IsoDate } from '../dates/isoDate';
import type { Figures } from '../figures';
import { type MinorUnits, prorateAmount, sumAmounts } from '../money/money';

export interface DailyFigures extends Pick<Figures, 'income' | 'expenses'> {
  date: IsoDate;
}

export interface Insights {
  /** Profit divided by income. Null without income. */
  margin: number | null;
  /** The day with the most income. */
  bestDay: DailyFigures | null;
  /** The days that the averages cover. */
  dayCount: number;
  averageIncome: MinorUnits;
  averageExpenses: MinorUnits;
}

/** The averages of an unfinished period exclude the days after `today`. */
export function calculateInsights(
  { income, profit }: Figures,
  days: DailyFigures[],
  range: DateRange,
  today: IsoDate,
): Insights {
  const averagedRange =
    today < range.from ? range : truncateRange(range, today);
  const averagedDays = days.filter(({ date }) => date <= averagedRange.to);
  const dayCount = countDays(averagedRange);
  const getAverage = (name: 'income' | 'expenses') =>
    prorateAmount(sumAmounts(averagedDays.map(day => day[name])), 1, dayCount);
  return {
    margin: income > 0 ? profit / income : null,
    bestDay:
      maxBy(
        days.filter(day => day.income > 0),
        'income',
      ) ?? null,
    dayCount,
    averageIncome: getAverage('income'),
    averageExpenses: getAverage('expenses'),
  };
}
