import { getRatePairKey } from '../../domain/settings';
import type { Transaction } from '../../domain/transactions/transaction';
import type { CommandContext } from './defineCommand';

type Conversion = Pick<Transaction, 'currency' | 'fxRateToBase'>;

/** Saving an old record with its `previous` rate does not overwrite the stored rate. */
export async function storeLastRate(
  { settings }: CommandContext,
  baseCurrency: string,
  { currency, fxRateToBase }: Conversion,
  previous?: Conversion,
) {
  const isUnchanged =
    currency === previous?.currency && fxRateToBase === previous.fxRateToBase;
  if (currency === baseCurrency || isUnchanged) {
    return;
  }
  const pairKey = getRatePairKey(currency, baseCurrency);
  await settings.updateSettings(({ exchangeRates }) => ({
    exchangeRates: { ...exchangeRates, [pairKey]: fxRateToBase },
  }));
}
