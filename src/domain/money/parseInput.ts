import { UserError } from '../errors';
import {
  type Decimal,
  type DecimalText,
  hasAtMostDecimals,
  MAX_DECIMALS,
  roundDecimal,
  sumDecimals,
  toDecimalText,
} from './decimal';
import { MAX_AMOUNT } from './money';
import { type NumberSyntax, parseNumber } from './parseNumber';

const MAX_INPUT_LENGTH = 500;

function normalizeOperators(text: string): string {
  return text
    .trim()
    .replace(/[×xX]/g, '*')
    .replace(/÷/g, '/')
    .replace(/[−–]/g, '-');
}

export function isArithmetic(text: string): boolean {
  return /.[+\-*/]/.test(normalizeOperators(text));
}

function parseExactNumber(text: string, syntax: NumberSyntax): Decimal {
  const value = parseNumber(text, syntax);
  if (!hasAtMostDecimals(value, syntax.maxDecimals)) {
    throw new UserError('money.errors.tooManyDecimals', {
      count: syntax.maxDecimals,
    });
  }
  return value;
}

function evaluateProduct(text: string, syntax: NumberSyntax): Decimal {
  const [firstFactor = '', ...steps] = text.split(/(?=[*/])/);
  if (steps.length === 0) {
    return parseExactNumber(text, syntax);
  }
  // A factor may be a rate or a unit price, so three decimals are possible.
  const factorSyntax = { ...syntax, maxDecimals: MAX_DECIMALS.exchangeRate };
  let product = parseNumber(firstFactor, factorSyntax);
  for (const step of steps) {
    const operand = parseNumber(step.slice(1), factorSyntax);
    if (step.startsWith('*')) {
      product = product.times(operand);
    } else if (operand.eq(0)) {
      throw new UserError('money.errors.divisionByZero');
    } else {
      product = product.div(operand);
    }
  }
  return product;
}

function evaluateSum(text: string, syntax: NumberSyntax): Decimal {
  const terms = text.split(/(?=[+-])/).map(term => {
    const value = evaluateProduct(term.replace(/^[+-]/, ''), syntax);
    return term.startsWith('-') ? value.neg() : value;
  });
  return sumDecimals(terms);
}

/** Reads a typed number or a sum such as `12.5×3+4`. Throws a `UserError`. */
export function parseDecimalInput(
  text: string,
  syntax: NumberSyntax,
): DecimalText {
  if (text.length > MAX_INPUT_LENGTH) {
    throw new UserError('money.errors.notANumber');
  }
  const exactValue = evaluateSum(normalizeOperators(text), syntax);
  const value = roundDecimal(exactValue, syntax.maxDecimals);
  if (value.abs().gt(MAX_AMOUNT)) {
    throw new UserError('money.errors.amountTooLarge');
  }
  return toDecimalText(value);
}
