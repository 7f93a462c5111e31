import type { CurrencyGroup } from '../../../../domain/business';
import type { IsoDate } from '../../../../domain/dates/isoDate';
import { buildForecast } from '../../../../domain/receivables/forecast';
import type { Database } from '../../schema';
import { listRecurrences } from '../recurrences';
import { getPaymentTimings } from './paymentTimings';
import { listAllReceivables } from './receivables';

export async function getForecast(
  db: Database,
  { businessIds, currency }: CurrencyGroup,
  today: IsoDate,
) {
  const sources = {
    receivables: await listAllReceivables(db, businessIds),
    recurrences: await listRecurrences(db, businessIds),
    timings: await getPaymentTimings(db, businessIds),
  };
  return buildForecast(sources, currency, today);
}
