import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { getCurrency } from '../domain/money/currencies';
import type { DecimalText } from '../domain/money/decimal';
import { type MinorUnits, toMajorText } from '../domain/money/money';
import type { DecimalMark } from '../domain/money/parseNumber';
import { i18n } from './i18n';

// A double holds any decimal of this many digits.
const EXACT_DIGIT_COUNT = 15;

const COMPACT_STEPS = [
  { name: 'trillion', size: 1e12 },
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
  { name: 'thousand', size: 1e3 },
] as const;

export function createNumberFormatters(languageTag: string) {
  const getFormat = memoize(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(languageTag, options),
    options => JSON.stringify(options),
  );

  /** Writes the ASCII `digits` over those of `layout`, in the locale's numerals. */
  function replaceDigits(layout: string, digits: string): string {
    const numerals = range(10).map(digit => getFormat({}).format(digit));
    const [prefix, ...separators] = layout.split(
      new RegExp(numerals.join('|')),
    );
    if (separators.length !== digits.length) {
      throw new RangeError(`Cannot format a value of ${digits.length} digits.`);
    }
    const parts = separators.map(
      (separator, index) => numerals[Number(digits[index])] + separator,
    );
    return prefix + parts.join('');
  }

  function formatExactly(value: DecimalText, currency?: string): string {
    const [whole = '', typedFraction = ''] = value.split('.');
    const minDecimals = currency ? getCurrency(currency).decimals : 0;
    const fraction = typedFraction.replace(/0+$/, '').padEnd(minDecimals, '0');
    const format = getFormat({
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fraction.length,
      maximumFractionDigits: fraction.length,
    });
    const digits = whole.replace('-', '') + fraction;
    if (digits.length <= EXACT_DIGIT_COUNT) {
      return format.format(Number(value));
    }
    // Hermes formats only doubles, so a longer value takes the layout of a double
    // of its length. Rounding a run of fives cannot change that length.
    const layout = format.format(Number(whole.replace(/\d/g, '5')));
    return replaceDigits(layout, digits);
  }

  function formatMoney(amount: MinorUnits, currency: string): string {
    return formatExactly(toMajorText(amount, currency), currency);
  }

  function formatSignedMoney(amount: MinorUnits, currency: string): string {
    return `${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`;
  }

  /** For chart axes: approximate, and without the currency sign. */
  function formatCompactAmount(amount: MinorUnits, currency: string): string {
    const major = amount / 10 ** getCurrency(currency).decimals;
    const step = COMPACT_STEPS.find(({ size }) => Math.abs(major) >= size);
    const format = getFormat({ maximumSignificantDigits: 3 });
    const value = format.format(major / (step?.size ?? 1));
    return step ? i18n.t(`money.compact.${step.name}`, { value }) : value;
  }

  /** `ratio` 0.125 gives 12.5%. */
  function formatPercent(ratio: number, maximumFractionDigits = 1): string {
    return getFormat({ style: 'percent', maximumFractionDigits }).format(ratio);
  }

  const decimalMark: DecimalMark = formatExactly('1.5').includes(',')
    ? ','
    : '.';

  return {
    decimalMark,
    formatMoney,
    formatSignedMoney,
    formatCompactAmount,
    formatPercent,
    /** Keeps decimals beyond the currency's own: $0.0875. */
    formatUnitPrice: (price: DecimalText, currency: string) =>
      formatExactly(price, currency),
    formatNumber: (value: DecimalText | number) => formatExactly(String(value)),
  };
}
