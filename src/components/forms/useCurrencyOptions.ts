import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { CURRENCIES } from '../../domain/money/currencies';
import { useSetting } from '../../state/settings';
import type { Option } from '../ui/option';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

/** Every currency. The order is `firstCode`, previously used codes, common codes, the rest. */
export function useCurrencyOptions(firstCode: string): Option[] {
  const exchangeRates = useSetting('exchangeRates');
  return useMemo(() => {
    const usedCodes = Object.keys(exchangeRates).flatMap(pairKey =>
      pairKey.split('/'),
    );
    const leadingCodes = [firstCode, ...usedCodes, ...COMMON_CURRENCIES];
    const getRank = (code: string) =>
      leadingCodes.includes(code) ? leadingCodes.indexOf(code) : Infinity;
    return sortBy(CURRENCIES, ({ code }) => getRank(code)).map(
      ({ code, name }) => ({
        value: code,
        label: `${code} · ${name}`,
      }),
    );
  }, [exchangeRates, firstCode]);
}
