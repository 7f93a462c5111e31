import uniq from 'lodash/uniq';
import { Decimal, type DecimalText, toDecimalText } from '../money/decimal';
import type { Settings } from '../settings';
import type { TransactionType } from './transaction';

const MAX_RECENT_RATE_COUNT = 6;

type TaxRateHistory = Pick<Settings, 'recentTaxRates' | 'lastTaxRates'>;

/** What a transaction's default tax rate depends on. */
export interface TaxSubject {
  businessId: string;
  type: TransactionType;
  categoryId: string | null;
}

export function getRestockTaxSubject(businessId: string): TaxSubject {
  return { businessId, type: 'expense', categoryId: null };
}

function getRateKey(type: TransactionType, ownerId: string) {
  return `${type}/${ownerId}`;
}

function getSubjectKey(
  { businessId, type, categoryId }: TaxSubject,
  itemId?: string,
) {
  return getRateKey(type, itemId ?? categoryId ?? businessId);
}

/** The rate that the item's sale price included when it was last sold alone. */
export function findSaleTaxRate(
  lastTaxRates: TaxRateHistory['lastTaxRates'],
  itemId: string,
): DecimalText | null {
  return lastTaxRates[getRateKey('income', itemId)] ?? null;
}

/** The last rate of `itemId`, or else of the subject's category. */
export function findLastTaxRate(
  lastTaxRates: TaxRateHistory['lastTaxRates'],
  subject: TaxSubject,
  itemId?: string,
): DecimalText | null {
  return (
    lastTaxRates[getSubjectKey(subject, itemId)] ??
    lastTaxRates[getSubjectKey(subject)] ??
    null
  );
}

/** An item takes the rate only when it is alone, since several may differ. */
export function addTaxRate(
  { recentTaxRates, lastTaxRates }: TaxRateHistory,
  subject: TaxSubject,
  itemIds: string[],
  taxPct: DecimalText,
): TaxRateHistory {
  const rate = toDecimalText(Decimal(taxPct));
  const itemId = itemIds.length === 1 ? itemIds[0] : undefined;
  const businessRates = uniq([
    rate,
    ...(recentTaxRates[subject.businessId] ?? []),
  ])
    .filter(recentRate => recentRate !== '0')
    .slice(0, MAX_RECENT_RATE_COUNT);
  return {
    recentTaxRates: { ...recentTaxRates, [subject.businessId]: businessRates },
    lastTaxRates: {
      ...lastTaxRates,
      [getSubjectKey(subject)]: rate,
      [getSubjectKey(subject, itemId)]: rate,
    },
  };
}
