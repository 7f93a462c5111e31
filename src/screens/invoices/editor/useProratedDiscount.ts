import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { toDiscountInput } from '../../../domain/invoices/copyInvoice';
import {
  prorateDiscount,
  type UncreditedContent,
} from '../../../domain/invoices/creditNote';
import { toPricedLines } from '../../../domain/invoices/liveTotals';
import type { InvoiceValues } from './invoiceValues';

/** Updates a credit note's discount when its lines change, unless the owner has typed another. */
export function useProratedDiscount(
  uncredited: UncreditedContent,
  currency: string,
) {
  const { control, getValues, setValue } = useFormContext<InvoiceValues>();
  const discount = useWatch({
    control,
    name: 'lines',
    compute: lines =>
      toDiscountInput(
        prorateDiscount(uncredited, toPricedLines(lines), currency),
        currency,
      ),
  });

  const appliedDiscountRef = useRef(discount);
  useEffect(() => {
    if (getValues('discount') === appliedDiscountRef.current) {
      appliedDiscountRef.current = discount;
      setValue('discount', discount);
    }
  }, [discount, getValues, setValue]);
}
