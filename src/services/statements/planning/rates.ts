import { z } from 'zod';
import {
  Decimal,
  type DecimalText,
  MAX_DECIMALS,
  roundDecimal,
  toDecimalText,
} from '../../../domain/money/decimal';
import { createDecimalSchema, requireValue } from '../../../domain/validation';
import type { LayoutSettings } from '../layoutSettings';
import type { StatementRow } from '../reading/types';

export const ratesInputSchema = z.record(
  z.string(),
  requireValue(
    createDecimalSchema('positive', MAX_DECIMALS.exchangeRate),
    'money.errors.rateRequired',
  ),
);

export type RatesInput = z.input<typeof ratesInputSchema>;

export interface RequiredRate {
  currency: string;
  /** The unsigned amount of the currency's first row. */
  sampleAmount: DecimalText;
  rowCount: number;
}

export function getRowCurrency(
  row: StatementRow,
  settings: LayoutSettings,
  baseCurrency: string,
): string {
  return row.currency ?? settings.currency ?? baseCurrency;
}

/** The rate that a row of Sumleaf's own CSV was saved with, if it leads to `baseCurrency`. */
export function findStatedRate(
  { sumleaf }: StatementRow,
  baseCurrency: string,
): DecimalText | null {
  if (!sumleaf?.exchangeRate || sumleaf.baseCurrency !== baseCurrency) {
    return null;
  }
  const rate = roundDecimal(
    Decimal(sumleaf.exchangeRate),
    MAX_DECIMALS.exchangeRate,
  );
  return rate.gt(0) ? toDecimalText(rate) : null;
}

/** The currencies that the owner must give a rate for. */
export function listRequiredRates(
  rows: StatementRow[],
  settings: LayoutSettings,
  baseCurrency: string,
): RequiredRate[] {
  const requiredRates = new Map<string, RequiredRate>();
  for (const row of rows) {
    const currency = getRowCurrency(row, settings, baseCurrency);
    if (currency !== baseCurrency && !findStatedRate(row, baseCurrency)) {
      const requiredRate = requiredRates.get(currency) ?? {
        currency,
        sampleAmount: toDecimalText(Decimal(row.amount).abs()),
        rowCount: 0,
      };
      requiredRate.rowCount += 1;
      requiredRates.set(currency, requiredRate);
    }
  }
  return [...requiredRates.values()];
}
