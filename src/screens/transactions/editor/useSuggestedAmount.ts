import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Decimal } from '../../../domain/money/decimal';
import type { Item } from '../../../domain/stock/item';
import { suggestSaleAmount } from '../../../domain/stock/suggestAmount';
import type { TransactionValues } from './transactionValues';

/**
 * Fills the amount from the sold items' prices. A typed or saved amount is never
 * replaced; the suggestion is then returned for the owner to apply.
 */
export function useSuggestedAmount(items: Item[], baseCurrency: string) {
  const { control, setValue } = useFormContext<TransactionValues>();
  const [soldItems, amount, currency, fxRateToBase] = useWatch({
    control,
    name: ['soldItems', 'amount', 'currency', 'fxRateToBase'],
  });
  const suggestion = suggestSaleAmount(
    soldItems.map(({ itemId, quantity }) => ({
      salePrice: items.find(item => item.id === itemId)?.salePrice ?? '0',
      quantity: quantity ?? 0,
    })),
    currency,
    currency === baseCurrency ? '1' : (fxRateToBase ?? null),
  );

  const appliedSuggestionRef = useRef<string | null>(null);

  function applySuggestion() {
    appliedSuggestionRef.current = suggestion;
    setValue('amount', suggestion, { shouldDirty: true, shouldValidate: true });
  }

  const applyUnlessTyped = useEffectEvent(() => {
    const isUntouched =
      amount === null || amount === appliedSuggestionRef.current;
    if (isUntouched && amount !== suggestion) {
      applySuggestion();
    }
  });
  useEffect(() => applyUnlessTyped(), [suggestion]);

  const isDifferent =
    suggestion !== null && !Decimal(suggestion).eq(amount ?? 0);
  return {
    unappliedSuggestion: isDifferent ? suggestion : null,
    applySuggestion,
  };
}
