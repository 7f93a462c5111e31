import type { TotalsTable } from './initial/totalsTables';

/** The query that computes a totals table's rows from `transactions`. */
export function formatTotalsQuery({
  formatKey,
  formatCondition,
  figures,
}: TotalsTable): string {
  const key = formatKey('transactions');
  return `
    SELECT ${key}, count(*), ${figures.map(figure => `sum(${figure})`).join(', ')}
    FROM transactions WHERE ${formatCondition('transactions')} GROUP BY ${key}`;
}
