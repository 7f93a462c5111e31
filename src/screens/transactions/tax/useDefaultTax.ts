import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import {
  findMatchingTaxRate,
  type IncludedTax,
  suggestIncludedTax,
} from '../../../domain/transactions/includedTax';
import {
  findLastTaxRate,
  type TaxSubject,
} from '../../../domain/transactions/taxRateHistory';
import { useItemsById } from '../../../state/lookups';
import { useSetting } from '../../../state/settings';
import { useRecentTaxRates } from './useRecentTaxRates';
import { type TaxValues, useTaxValues } from './useTaxValues';

const NO_TAX: IncludedTax = { taxPct: null, taxAmount: null };

export interface ItemLine {
  itemId: string;
  quantity: number | null;
}

function useSuggestedTax(
  subject: TaxSubject,
  itemLines: ItemLine[],
): IncludedTax {
  const lastTaxRates = useSetting('lastTaxRates');
  const { amount, currency } = useTaxValues();
  const { data: items = [] } = useItemsById(itemLines.map(line => line.itemId));
  if (itemLines.length === 0) {
    return { ...NO_TAX, taxPct: findLastTaxRate(lastTaxRates, subject) };
  }
  const lines = itemLines.map(({ itemId, quantity }) => ({
    quantity: String(quantity ?? 0),
    unitPrice: items.find(item => item.id === itemId)?.salePrice ?? '0',
    taxPct: findLastTaxRate(lastTaxRates, subject, itemId),
  }));
  return suggestIncludedTax(lines, amount, currency);
}

/**
 * A blank form follows the last rates of its category and items until the owner
 * sets the tax. A filled form follows them only if they reproduce its stored tax,
 * and otherwise gets the single rate that does.
 */
export function useDefaultTax(subject: TaxSubject, itemLines: ItemLine[]) {
  const { control, getValues, resetField, setValue } =
    useFormContext<TaxValues>();
  const isBlankForm = useFormState({ control }).defaultValues?.amount === null;
  const recentRates = useRecentTaxRates(subject.businessId);
  const suggestion = useSuggestedTax(subject, itemLines);
  const appliedSuggestionRef = useRef<IncludedTax>(null);

  // `resetField` keeps the form pristine, so that leaving it asks nothing.
  const applySuggestion = useEffectEvent(() => {
    const tax = pick(getValues(), 'taxPct', 'taxAmount');
    const isUntouched = isEqual(tax, NO_TAX)
      ? isBlankForm || appliedSuggestionRef.current !== null
      : isEqual(tax, appliedSuggestionRef.current ?? suggestion);
    if (isUntouched) {
      appliedSuggestionRef.current = suggestion;
      resetField('taxPct', { defaultValue: suggestion.taxPct });
      setValue('taxAmount', suggestion.taxAmount);
    }
  });
  useEffect(
    () => applySuggestion(),
    [suggestion.taxPct, suggestion.taxAmount, subject.businessId],
  );

  const applyMatchingRate = useEffectEvent(() => {
    const { amount, taxAmount, currency } = getValues();
    if (amount !== null && taxAmount !== null) {
      resetField('taxPct', {
        defaultValue: findMatchingTaxRate(
          recentRates,
          amount,
          taxAmount,
          currency,
        ),
      });
    }
  });
  useEffect(() => applyMatchingRate(), []);
}
