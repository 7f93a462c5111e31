import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Item } from '../../../domain/stock/item';
import { suggestSaleAmount } from '../../../domain/stock/suggestAmount';
import type { TransactionValues } from './initialValues';

/** Fills the amount from the sold items' prices, unless the owner has typed another. */
export function useSuggestedAmount(items: Item[], baseCurrency: string) {
  const { control, getValues, setValue } = useFormContext<TransactionValues>();
  const [soldItems, currency, fxRateToBase] = useWatch({
    control,
    name: ['soldItems', 'currency', 'fxRateToBase'],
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
  useEffect(() => {
    const amount = getValues('amount');
    const isUntouched =
      amount === null || amount === appliedSuggestionRef.current;
    if (isUntouched && amount !== suggestion) {
      appliedSuggestionRef.current = suggestion;
      setValue('amount', suggestion, { shouldValidate: true });
    }
  }, [suggestion, getValues, setValue]);
}
