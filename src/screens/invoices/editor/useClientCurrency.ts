import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLastCurrencies } from '../../../state/invoices';
import { useBusiness } from '../../../state/scope';
import { useLastRates } from '../../../state/settings';
import type { InvoiceValues } from './invoiceValues';

/** Follows the client's last currency, until the owner chooses a currency or types a price. */
export function useClientCurrency() {
  const { control, getValues, setValue } = useFormContext<InvoiceValues>();
  const [businessId, contactId] = useWatch({
    control,
    name: ['businessId', 'contactId'],
  });
  const { baseCurrency } = useBusiness(businessId);
  const { data: lastCurrencies } = useLastCurrencies();
  const getLastRate = useLastRates();
  const clientCurrency = lastCurrencies?.[contactId ?? ''] ?? baseCurrency;
  const appliedCurrencyRef = useRef(baseCurrency);

  const applyClientCurrency = useEffectEvent(() => {
    const { currency, lines } = getValues();
    const isUntouched =
      currency === baseCurrency || currency === appliedCurrencyRef.current;
    if (
      isUntouched &&
      currency !== clientCurrency &&
      lines.every(line => line.unitPrice === null)
    ) {
      appliedCurrencyRef.current = clientCurrency;
      setValue('currency', clientCurrency);
      setValue('fxRateToBase', getLastRate(clientCurrency, baseCurrency));
    }
  });
  useEffect(() => applyClientCurrency(), [clientCurrency]);
}
