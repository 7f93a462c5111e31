import { filter, times } from 'lodash';
import type { Random } from '../../../dev/sampleBooks/random';
import { getBaseCurrency, type Model } from '../model/books';
import { shiftDays } from '../model/calendar';
import { DECIMALS, Exact } from '../model/money';
import { PICKED_FILE } from '../support/sandbox';
import { NoTargetError } from './operation';

/** How often a generator returns a value that the app must reject. */
const INVALID_PROBABILITY = 0.02;

export function createRecordId(model: Model, prefix: string): string {
  model.idCount += 1;
  return `${prefix}-${model.idCount}`;
}

/** Favors the newest record, so that one record collects a long history. */
export function pickRecord(random: Random, records) {
  if (records.length === 0) {
    throw new NoTargetError();
  }
  return random.pickBoolean(0.5) ? records.at(-1) : random.pickItem(records);
}

/** Usually a record that matches `predicate`, and sometimes any. */
export function pickLikelyRecord(random: Random, records, predicate) {
  return pickRecord(
    random,
    random.pickBoolean(0.85) ? filter(records, predicate) : records,
  );
}

/** The `id` and `businessId` of an existing record to edit, or of a new one. */
export function pickIdentity(model: Model, random: Random, collection: string) {
  if (model[collection].length > 0 && random.pickBoolean(0.35)) {
    const { id, businessId } = pickRecord(random, model[collection]);
    return { id, businessId };
  }
  const business = pickRecord(random, model.businesses.toReversed());
  return { id: createRecordId(model, collection), businessId: business.id };
}

export function pickLinkId(
  random: Random,
  records,
  { businessId },
  probability = 0.7,
) {
  if (random.pickBoolean(INVALID_PROBABILITY)) {
    const foreign = records.find(record => record.businessId !== businessId);
    return foreign?.id ?? 'deleted-record';
  }
  const candidates = filter(records, { businessId });
  return candidates.length > 0 && random.pickBoolean(probability)
    ? random.pickItem(candidates).id
    : null;
}

export function listAssignableCategories(model: Model, type: string) {
  return filter(model.categories, { type }).filter(
    ({ systemKey }) => systemKey !== 'restock' && systemKey !== 'stockLoss',
  );
}

export function pickCategoryId(
  model: Model,
  random: Random,
  target,
  probability = 0.7,
) {
  const categories = listAssignableCategories(model, target.type);
  return pickLinkId(random, categories, target, probability);
}

export function pickDate({ today }: Model, random: Random): string {
  if (random.pickBoolean(INVALID_PROBABILITY)) {
    return shiftDays(today, random.pickInteger(364, 368));
  }
  return random.pickBoolean(0.4)
    ? today
    : shiftDays(today, random.pickInteger(-30, 5));
}

/** A positive decimal of at most `maximum`. */
export function pickDecimal(
  random: Random,
  maximum: number,
  decimals: number,
): string {
  const scale = 10 ** decimals;
  return Exact(random.pickInteger(1, maximum * scale))
    .div(scale)
    .toFixed();
}

export function pickCurrency(random: Random): string {
  return random.pickItem(Object.keys(DECIMALS));
}

export function pickRate(random: Random): string | null {
  return random.pickBoolean(INVALID_PROBABILITY)
    ? null
    : pickDecimal(random, 3, random.pickItem([6, 10]));
}

function pickConversion(model: Model, random: Random, identity) {
  return {
    currency: random.pickBoolean(0.4)
      ? pickCurrency(random)
      : getBaseCurrency(model, identity),
    fxRateToBase: pickRate(random),
  };
}

export function pickMoney(model: Model, random: Random, identity) {
  const conversion = pickConversion(model, random, identity);
  const decimals = DECIMALS[conversion.currency];
  return {
    ...conversion,
    amount: random.pickBoolean(INVALID_PROBABILITY)
      ? random.pickItem(['0', '-5', '1.0001'])
      : pickDecimal(random, 900, decimals),
    taxPct: pickTaxPct(random, 0.4),
    taxAmount: random.pickBoolean(0.4)
      ? pickDecimal(random, 40, decimals)
      : null,
  };
}

export function pickAttachments(random: Random) {
  return times(random.pickItem([0, 0, 0, 1, 2]), () => PICKED_FILE);
}

function pickTaxPct(random: Random, probability: number) {
  return random.pickBoolean(probability)
    ? random.pickItem(['0', '5', '19', '8.875'])
    : null;
}

function pickLine(model: Model, random: Random, identity) {
  const itemId = pickLinkId(random, model.items, identity);
  const price = pickDecimal(random, 200, random.pickItem([0, 1, 2, 6]));
  return {
    description: 'Line',
    itemId,
    quantity: pickDecimal(random, 5, itemId ? 0 : random.pickItem([0, 1, 4])),
    unitPrice: random.pickBoolean(0.12)
      ? random.pickItem(['0', '-9.5'])
      : price,
    taxPct: pickTaxPct(random, 0.3),
  };
}

export function pickDocumentContent(model: Model, random: Random, identity) {
  const conversion = pickConversion(model, random, identity);
  return {
    ...conversion,
    contactId: pickLinkId(random, model.contacts, identity, 1),
    projectId: pickLinkId(random, model.projects, identity),
    lines: times(random.pickInteger(1, 3), () =>
      pickLine(model, random, identity),
    ),
    taxPct: pickTaxPct(random, 0.6),
    isTaxIncluded: random.pickBoolean(0.3),
    discount: random.pickBoolean(0.3) ? pickDecimal(random, 30, 0) : null,
  };
}
