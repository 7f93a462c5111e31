import { UserError } from '../errors';
import { Decimal, type DecimalText } from './decimal';

export type DecimalMark = '.' | ',';

export interface NumberSyntax {
  /** The decimal mark of the phone's locale. */
  decimalMark: DecimalMark;
  maxDecimals: number;
  /** In a rate, a single mark is always decimal. */
  isRate?: boolean;
}

// Code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Myanmar
// and full-width digits, which localized keypads produce.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];
const ARABIC_DECIMAL_MARK = '\u066b';
const GROUP_ONLY_SEPARATOR = /[\s'’\u066c]/;
const ANY_SEPARATOR = /[\s'’\u066c.,]/g;
// Western groups of three, or Indian groups of two before the last three.
const GROUPED_INTEGER = /^([1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      candidate => codePoint >= candidate && codePoint <= candidate + 9,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Decides a single mark before exactly three digits, as in `1.085`. */
function isSingleMarkDecimal(
  text: string,
  index: number,
  syntax: NumberSyntax,
) {
  const integerPart = text.slice(0, index);
  const canGroup = /^[1-9]\d{0,2}$/.test(integerPart);
  if (!canGroup || syntax.isRate || text[index] === syntax.decimalMark) {
    return true;
  }
  if (syntax.maxDecimals < 3) {
    return false;
  }
  const lastDigits = text.slice(index + 1);
  throw new UserError('money.errors.ambiguousNumber', {
    grouped: integerPart + lastDigits,
    decimal: integerPart + syntax.decimalMark + lastDigits,
  });
}

function findDecimalMarkIndex(text: string, syntax: NumberSyntax): number {
  if (text.includes(ARABIC_DECIMAL_MARK)) {
    return text.indexOf(ARABIC_DECIMAL_MARK);
  }
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isRepeated = text.indexOf(text.charAt(index)) !== index;
  if (index === -1 || isRepeated) {
    return -1;
  }
  const hasOtherSeparator =
    /[.,]/.test(text.slice(0, index)) || GROUP_ONLY_SEPARATOR.test(text);
  if (hasOtherSeparator || !/^\d{3}$/.test(text.slice(index + 1))) {
    return index;
  }
  return isSingleMarkDecimal(text, index, syntax) ? index : -1;
}

/** Reads one unsigned number with either decimal mark and any digit grouping. */
export function parseNumber(typed: string, syntax: NumberSyntax): Decimal {
  const text = toAsciiDigits(typed.trim());
  const markIndex = findDecimalMarkIndex(text, syntax);
  const fraction = markIndex === -1 ? '' : text.slice(markIndex + 1);
  const integer = (markIndex === -1 ? text : text.slice(0, markIndex)).replace(
    ANY_SEPARATOR,
    '_',
  );

  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || !/^\d*$/.test(fraction) || integer + fraction === '') {
    throw new UserError('money.errors.notANumber');
  }
  return Decimal(`0${integer.replace(/_/g, '')}.${fraction}0`);
}

/** The text for an input field. `parseNumber` reads it back unchanged. */
export function toInputText(value: DecimalText, decimalMark: DecimalMark) {
  return value.replace('.', decimalMark);
}
