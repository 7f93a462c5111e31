import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import {
  findMatchingTaxRate,
  type IncludedTax,
  NO_TAX,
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

export interface ItemLine {
  itemId: string;
  quantity: number | null;
}

/** Compares the fields that the owner can type. */
function isSameTax(first: IncludedTax, second: IncludedTax): boolean {
  return first.taxPct === second.taxPct && first.taxAmount === second.taxAmount;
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
    const tax = getValues();
    const isUntouched = isSameTax(tax, NO_TAX)
      ? isBlankForm || appliedSuggestionRef.current !== null
      : isSameTax(tax, appliedSuggestionRef.current ?? suggestion);
    if (isUntouched) {
      appliedSuggestionRef.current = suggestion;
      resetField('taxPct', { defaultValue: suggestion.taxPct });
      setValue('taxAmount', suggestion.taxAmount);
      setValue('taxParts', suggestion.taxParts);
    }
  });
  const suggestionKey = JSON.stringify(suggestion);
  useEffect(() => applySuggestion(), [suggestionKey, subject.businessId]);

  const applyMatchingRate = useEffectEvent(() => {
    const { amount, taxPct, taxAmount, taxParts, currency } = getValues();
    const hasRate = taxPct !== null || taxParts !== null;
    if (!hasRate && amount !== null && taxAmount !== null) {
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
