import { useState } from 'react';
import type { CurrencyGroup } from '../../domain/business';
import { useScope } from '../../state/scope';

/** One base currency of the current scope, because currencies are never added up. */
export function useCurrencyGroup() {
  const { activeBusiness, currencyGroups } = useScope();
  const [currency, selectCurrency] = useState(activeBusiness.baseCurrency);
  const group: CurrencyGroup = currencyGroups.find(
    candidate => candidate.currency === currency,
  ) ?? {
    currency: activeBusiness.baseCurrency,
    businessIds: [activeBusiness.id],
  };
  return { group, selectCurrency };
}
