import type { CurrencyGroup } from '../../../domain/business';
import type { DateRange } from '../../../domain/dates/isoDate';
import { FIGURE_NAMES, type Figures } from '../../../domain/figures';
import { type MinorUnits, sumAmounts } from '../../../domain/money/money';
import type { Database } from '../schema';
import { assertExactRow, sumColumn, sumColumns } from '../sqlHelpers';
import { IS_PENDING } from './transactionConditions';

export async function getFigures(
  db: Database,
  { businessIds }: CurrencyGroup,
  range: DateRange,
): Promise<Figures> {
  const figures = await db
    .selectFrom('dailyTotals')
    .select(sumColumns(FIGURE_NAMES))
    .where('businessId', 'in', businessIds)
    .where(build => build.between('date', range.from, range.to))
    .executeTakeFirstOrThrow();
  return assertExactRow(figures);
}

export interface Outstanding {
  pendingIncome: MinorUnits;
  unpaidInvoices: MinorUnits;
  total: MinorUnits;
}

/** Everything owed now, whatever period it dates from. */
export async function getOutstanding(
  db: Database,
  { businessIds }: CurrencyGroup,
): Promise<Outstanding> {
  const parts = await db
    .selectNoFrom([
      db
        .selectFrom('transactions')
        .select(sumColumn('pendingIncome').as('amount'))
        .where('businessId', 'in', businessIds)
        .where(IS_PENDING)
        .as('pendingIncome'),
      db
        .selectFrom('invoices')
        .select(sumColumn('baseBalance').as('amount'))
        .where('businessId', 'in', businessIds)
        .where('kind', '=', 'invoice')
        .where('status', '=', 'sent')
        .as('unpaidInvoices'),
    ])
    .$castTo<Omit<Outstanding, 'total'>>()
    .executeTakeFirstOrThrow();
  const total = sumAmounts([parts.pendingIncome, parts.unpaidInvoices]);
  return { ...parts, total };
}
