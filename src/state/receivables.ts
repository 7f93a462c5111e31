import type { CurrencyGroup } from '../domain/business';
import type { ReceivableFilter } from '../domain/receivables/receivable';
import {
  getClientStatement,
  type ClientStatementSelection,
} from '../services/storage/repositories/receivables/clientStatements';
import { getForecast } from '../services/storage/repositories/receivables/forecast';
import { getPaymentTimings } from '../services/storage/repositories/receivables/paymentTimings';
import {
  getAgingReport,
  listOutstandingReceivables,
} from '../services/storage/repositories/receivables/receivables';
import { useToday } from './today';
import { useBooksQuery } from './useBooksQuery';

export function useAgingReport(group: CurrencyGroup) {
  const today = useToday();
  return useBooksQuery(['agingReport', group, today], ({ db }) =>
    getAgingReport(db, group, today),
  );
}

export function useReceivableResults(filter: ReceivableFilter) {
  const today = useToday();
  return useBooksQuery(
    ['receivableResults', filter, today],
    async ({ db }) => ({
      report: await getAgingReport(db, filter, today),
      receivables: await listOutstandingReceivables(db, filter, today),
    }),
  );
}

export function useClientStatement(selection: ClientStatementSelection) {
  return useBooksQuery(['clientStatement', selection], async ({ db }) => {
    const { client, accounts } = await getClientStatement(db, selection);
    const timings = await getPaymentTimings(db, [client.businessId]);
    return { client, accounts, timing: timings.get(client.id) };
  });
}

export function useForecast(group: CurrencyGroup) {
  const today = useToday();
  return useBooksQuery(['forecast', group, today], ({ db }) =>
    getForecast(db, group, today),
  );
}
