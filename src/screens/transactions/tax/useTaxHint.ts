import { useTranslation } from 'react-i18next';
import { Decimal } from '../../../domain/money/decimal';
import { calculateIncludedTax } from '../../../domain/transactions/includedTax';
import { useFormatters } from '../../../state/services';
import { useTaxValues } from './useTaxValues';

/** States the tax that the chosen rate gives, if any. */
export function useTaxHint(): string | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { amount, currency, taxPct } = useTaxValues();
  if (amount === null || taxPct === null || Decimal(taxPct).lte(0)) {
    return undefined;
  }
  const tax = calculateIncludedTax(amount, taxPct, currency);
  return t('money.tax.result', { amount: formatMoney(tax, currency) });
}
