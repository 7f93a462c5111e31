import sortBy from 'lodash/sortBy';
import { splitRange } from '../dates/intervals';
import {
  addDays,
  type DateRange,
  isInRange,
  type IsoDate,
} from '../dates/isoDate';
import { type MinorUnits, sumAmounts, sumRecordAmounts } from '../money/money';
import {
  type ExpectedPayment,
  type ForecastSources,
  listExpectedPayments,
} from './expectedPayments';

const FORECAST_DAY_COUNT = 90;

interface CashTotals {
  moneyIn: MinorUnits;
  moneyOut: MinorUnits;
  net: MinorUnits;
}

export interface ForecastWeek extends DateRange, CashTotals {
  payments: ExpectedPayment[];
  /** The net from today through this week. */
  runningNet: MinorUnits;
}

export interface Forecast extends DateRange, CashTotals {
  currency: string;
  weeks: ForecastWeek[];
  /** The part of `moneyIn` whose expected date has passed. */
  lateAmount: MinorUnits;
}

function calculateCashTotals(payments: ExpectedPayment[]): CashTotals {
  const moneyIn = sumRecordAmounts(payments.filter(({ amount }) => amount > 0));
  const net = sumRecordAmounts(payments);
  return { moneyIn, moneyOut: moneyIn - net, net };
}

export function buildForecast(
  sources: ForecastSources,
  currency: string,
  today: IsoDate,
): Forecast {
  const period = { from: today, to: addDays(today, FORECAST_DAY_COUNT - 1) };
  const allPayments = sortBy(listExpectedPayments(sources, period), 'date');
  let runningNet = 0;
  const weeks = splitRange(period, 'week').map(week => {
    const payments = allPayments.filter(({ date }) => isInRange(date, week));
    const totals = calculateCashTotals(payments);
    runningNet = sumAmounts([runningNet, totals.net]);
    return { ...week, ...totals, payments, runningNet };
  });
  return {
    ...period,
    ...calculateCashTotals(allPayments),
    currency,
    weeks,
    lateAmount: sumRecordAmounts(allPayments.filter(({ isLate }) => isLate)),
  };
}
