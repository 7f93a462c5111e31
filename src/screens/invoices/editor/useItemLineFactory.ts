import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { LineInput } from '../../../domain/invoices/invoiceInput';
import { convertSalePrice } from '../../../domain/invoices/stockLines';
import type { DecimalText } from '../../../domain/money/decimal';
import type { ItemChoice } from '../../../domain/stock/item';
import { findSaleTaxRate } from '../../../domain/transactions/taxRateHistory';
import { useSetting } from '../../../state/settings';
import { BLANK_LINE, type InvoiceValues } from './invoiceValues';

interface ItemPrice {
  item: ItemChoice;
  /** The converted price that was last written to the item's lines. */
  unitPrice: DecimalText | null;
}

/**
 * Returns a function that builds the line for a stock item. Its price follows
 * the currency, rate and `isTaxIncluded`, until the owner types another price.
 */
export function useItemLineFactory(baseCurrency: string) {
  const { control, getValues, setValue } = useFormContext<InvoiceValues>();
  const [currency, fxRateToBase, isTaxIncluded] = useWatch({
    control,
    name: ['currency', 'fxRateToBase', 'isTaxIncluded'],
  });
  const lastTaxRates = useSetting('lastTaxRates');
  const pricesByItemIdRef = useRef(new Map<string, ItemPrice>());

  function updateItemPrice(item: ItemChoice) {
    const unitPrice = convertSalePrice(
      item.salePrice,
      { currency, baseCurrency, fxRateToBase, isTaxIncluded },
      findSaleTaxRate(lastTaxRates, item.id),
    );
    pricesByItemIdRef.current.set(item.id, { item, unitPrice });
    return unitPrice;
  }

  const repriceLines = useEffectEvent(() => {
    for (const [itemId, previous] of pricesByItemIdRef.current) {
      const unitPrice = updateItemPrice(previous.item);
      getValues('lines').forEach((line, index) => {
        if (line.itemId === itemId && line.unitPrice === previous.unitPrice) {
          setValue(`lines.${index}.unitPrice`, unitPrice);
        }
      });
    }
  });
  useEffect(
    () => repriceLines(),
    [currency, baseCurrency, fxRateToBase, isTaxIncluded],
  );

  return (item: ItemChoice): LineInput => {
    const taxPct = findSaleTaxRate(lastTaxRates, item.id);
    return {
      ...BLANK_LINE,
      description: item.name,
      itemId: item.id,
      unitPrice: updateItemPrice(item),
      taxPct: taxPct === getValues('taxPct') ? null : taxPct,
    };
  };
}
