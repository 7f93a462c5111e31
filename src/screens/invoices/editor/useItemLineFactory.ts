import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { LineInput } from '../../../domain/invoices/invoiceInput';
import { convertSalePrice } from '../../../domain/invoices/stockLines';
import type { DecimalText } from '../../../domain/money/decimal';
import type { Item } from '../../../domain/stock/item';
import { BLANK_LINE, type InvoiceValues } from './editorValues';

interface ItemPrice {
  salePrice: DecimalText;
  /** The converted price that was last written to the item's lines. */
  unitPrice: DecimalText | null;
}

/**
 * Returns a function that builds the line for a stock item. The price of such a
 * line follows the currency and rate, until the owner types another price.
 */
export function useItemLineFactory(baseCurrency: string) {
  const { control, getValues, setValue } = useFormContext<InvoiceValues>();
  const [currency, fxRateToBase] = useWatch({
    control,
    name: ['currency', 'fxRateToBase'],
  });
  const pricesByItemIdRef = useRef(new Map<string, ItemPrice>());

  useEffect(() => {
    const pricesByItemId = pricesByItemIdRef.current;
    const conversion = { currency, baseCurrency, fxRateToBase };
    for (const [itemId, previous] of pricesByItemId) {
      const unitPrice = convertSalePrice(previous.salePrice, conversion);
      getValues('lines').forEach((line, index) => {
        if (line.itemId === itemId && line.unitPrice === previous.unitPrice) {
          setValue(`lines.${index}.unitPrice`, unitPrice);
        }
      });
      pricesByItemId.set(itemId, { ...previous, unitPrice });
    }
  }, [currency, baseCurrency, fxRateToBase, getValues, setValue]);

  return ({ id, name, salePrice }: Item): LineInput => {
    const unitPrice = convertSalePrice(salePrice, {
      currency,
      baseCurrency,
      fxRateToBase,
    });
    pricesByItemIdRef.current.set(id, { salePrice, unitPrice });
    return { ...BLANK_LINE, description: name, itemId: id, unitPrice };
  };
}
